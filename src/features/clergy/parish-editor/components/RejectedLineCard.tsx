import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ControlRow, LabeledButton, SurfaceCard } from '@/components';
import type { RejectedLine } from '@/services/api/generated';

import { WrappingField } from './WrappingField';

interface RejectedLineCardProps {
  line: RejectedLine;
  onReplace: (text: string) => void;
}

export function RejectedLineCard({ line, onReplace }: RejectedLineCardProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(line.text);
  const label = t('parishEditor.preview.line', { number: line.number });

  return (
    <SurfaceCard>
      <WrappingField
        label={label}
        value={text}
        error={t(`parishEditor.preview.errors.${line.code}`)}
        onChangeText={setText}
      />
      <ControlRow>
        <LabeledButton
          variant="outlined"
          size="small"
          icon="trash"
          label={t('parishEditor.remove')}
          aria-label={`${t('parishEditor.remove')}: ${label}`}
          onPress={() => onReplace('')}
        />
        <LabeledButton
          variant="navy"
          size="small"
          icon="check"
          label={t('parishEditor.preview.apply')}
          aria-label={`${t('parishEditor.preview.apply')}: ${label}`}
          disabled={text === line.text}
          onPress={() => onReplace(text)}
        />
      </ControlRow>
    </SurfaceCard>
  );
}
