import { useTranslation } from 'react-i18next';

import { AppText, LabeledButton, Paragraphs, SurfaceCard } from '@/components';
import type { Saint } from '@/services/api/generated';

import { chooseSaint } from '../saintChoiceStore';

export function SaintOptionCard({ date, saint }: { date: string; saint: Saint }) {
  const { t } = useTranslation();

  return (
    <SurfaceCard>
      {saint.title ? (
        <AppText variant="badge" color="textAccent">
          {saint.title}
        </AppText>
      ) : null}
      <AppText role="heading" variant="title">
        {saint.name}
      </AppText>
      <Paragraphs text={saint.message} variant="bodySmall" color="textSecondary" />
      <LabeledButton
        size="small"
        label={t('prayer.saint.choose')}
        aria-label={`${t('prayer.saint.choose')}: ${saint.name}`}
        onPress={() => chooseSaint(date, saint.id)}
      />
    </SurfaceCard>
  );
}
