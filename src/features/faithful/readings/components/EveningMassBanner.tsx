import { useTranslation } from 'react-i18next';

import { LabeledButton, MessageBanner } from '@/components';
import { useNow } from '@/hooks/useClock';
import type { DayBundle } from '@/services/api/generated';

import { selectFormulary, useSelectedFormulary } from '../hooks/useSelectedFormulary';
import { findTimedFormulary, listReadingDates } from '../massReadings';

interface EveningMassBannerProps {
  bundle: DayBundle;
  onDateChange: (date: string) => void;
}

/** Offers the Sunday's, vigil's or night Mass's readings to someone who is at Mass now. */
export function EveningMassBanner({ bundle, onDateChange }: EveningMassBannerProps) {
  const { t } = useTranslation();
  const { date, time } = useNow();
  const selectedId = useSelectedFormulary(bundle)?.id;
  if (bundle.day.date !== date) return null;

  const formulary = findTimedFormulary(bundle, time);
  const [likelyDate = date] = listReadingDates(bundle, time);
  if (formulary ? formulary.id === selectedId : likelyDate === date) return null;

  return (
    <MessageBanner tone="info" icon="clock" title={t('liturgy.readings.eveningMass')}>
      <LabeledButton
        variant="surface"
        size="small"
        label={formulary?.title ?? t('liturgy.readings.showSunday')}
        onPress={() => (formulary ? selectFormulary(date, formulary.id) : onDateChange(likelyDate))}
      />
    </MessageBanner>
  );
}
