import { useTranslation } from 'react-i18next';

import { useUnconfirmedFeastCount } from '@/features/clergy/parish-editor';

import { PARISH_EDITOR_TILE } from '../tiles';
import { PanelTile } from './PanelTile';

export function ParishEditorTile({ parishId, onPress }: { parishId: number; onPress: () => void }) {
  const { t } = useTranslation();
  const count = useUnconfirmedFeastCount(parishId);

  return (
    <PanelTile
      tile={PARISH_EDITOR_TILE}
      subtitle={t('parishEditor.tileHint')}
      badge={{ count, description: t('parishEditor.unconfirmedFeasts', { total: count }) }}
      isFullWidth
      onPress={onPress}
    />
  );
}
