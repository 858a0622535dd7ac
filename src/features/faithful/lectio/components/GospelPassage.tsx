import { useTranslation } from 'react-i18next';

import { AppText, Divider, MessageBanner, SurfaceCard } from '@/components';
import { findGospel, ReadingSection, useSelectedFormulary } from '@/features/faithful/readings';
import type { DayBundle } from '@/services/api/generated';
import { spacing } from '@/theme';

export function GospelPassage({ bundle }: { bundle: DayBundle }) {
  const { t } = useTranslation();
  const formulary = useSelectedFormulary(bundle);
  const gospel = findGospel(formulary);
  if (!formulary || !gospel) {
    return (
      <MessageBanner
        tone="info"
        title={t('liturgy.readings.unpublished.title')}
        message={t('prayer.lectio.noGospel')}
      />
    );
  }

  return (
    <SurfaceCard style={{ gap: spacing.md }}>
      <AppText variant="label">{formulary.celebrationName}</AppText>
      <Divider />
      <ReadingSection key={formulary.id} section={gospel} />
      {formulary.attribution ? (
        <AppText variant="caption" color="textSecondary">
          {formulary.attribution}
        </AppText>
      ) : null}
    </SurfaceCard>
  );
}
