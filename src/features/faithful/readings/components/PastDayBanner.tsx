import { useTranslation } from 'react-i18next';

import { LabeledButton, MessageBanner } from '@/components';
import { useToday } from '@/hooks/useClock';

interface PastDayBannerProps {
  date: string;
  onDateChange: (date: string) => void;
}

/** A screen keeps its date overnight, so that midnight never interrupts a text or a recording. */
export function PastDayBanner({ date, onDateChange }: PastDayBannerProps) {
  const { t } = useTranslation();
  const today = useToday();
  if (date >= today) return null;

  return (
    <MessageBanner tone="info" icon="calendar-dots" title={t('liturgy.readings.pastDay')}>
      <LabeledButton
        variant="surface"
        size="small"
        label={t('liturgy.readings.showToday')}
        onPress={() => onDateChange(today)}
      />
    </MessageBanner>
  );
}
