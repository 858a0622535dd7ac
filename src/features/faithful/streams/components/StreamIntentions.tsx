import { useTranslation } from 'react-i18next';

import { AppText, SectionHeader, SurfaceCard } from '@/components';
import { formatMassStart, useIntentionsQuery, useParishStream } from '@/features/faithful/parishes';
import { useToday } from '@/hooks/useClock';

/** The intentions of the Mass that is being streamed, or else of the next streamed one. */
export function StreamIntentions({ parishId }: { parishId: number }) {
  const { t } = useTranslation();
  const today = useToday();
  const stream = useParishStream(parishId);
  const mass = stream?.currentMass ?? stream?.nextMass;
  const intentions = useIntentionsQuery(parishId).data?.items.filter(
    ({ date, time }) => date === mass?.date && time === mass.time,
  );
  if (!mass || !intentions?.length) return null;

  return (
    <SurfaceCard>
      <SectionHeader
        variant="overline"
        title={t('parishes.streams.intention')}
        trailing={
          <AppText variant="caption" color="textSecondary">
            {formatMassStart(mass, today)}
          </AppText>
        }
      />
      {intentions.map(({ id, text }) => (
        <AppText key={id} variant="scripture" accessibilityLanguage="pl">
          {text}
        </AppText>
      ))}
    </SurfaceCard>
  );
}
