import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { formatDate } from '@/i18n/format';
import { spacing } from '@/theme';
import { addDays } from '@/utils/dates';
import { capitalizeText } from '@/utils/text';

import { AppText } from '../text/AppText';
import { PeriodHeader } from './PeriodHeader';

interface DateStepperProps {
  date: string;
  caption?: string;
  stepDayCount?: number;
  previousLabel?: string;
  nextLabel?: string;
  onChange: (date: string) => void;
}

export function DateStepper({
  date,
  caption,
  stepDayCount = 1,
  previousLabel,
  nextLabel,
  onChange,
}: DateStepperProps) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const year = date.slice(0, 4);
  const yearSuffix = useToday().startsWith(year) ? '' : ` ${year}`;

  const captionText = caption ? (
    <AppText variant="caption" color="textSecondary" align="center">
      {caption}
    </AppText>
  ) : null;

  return (
    <View style={isLargeText && { marginTop: spacing.md }}>
      <PeriodHeader
        previous={{
          label: previousLabel ?? t('liturgy.readings.previousDay'),
          date: addDays(date, -stepDayCount),
        }}
        next={{
          label: nextLabel ?? t('liturgy.readings.nextDay'),
          date: addDays(date, stepDayCount),
        }}
        onChange={onChange}
      >
        <AppText variant="cardTitle" align="center" maxScale={1.56}>
          {capitalizeText(formatDate(date, 'weekdayDayMonth')) + yearSuffix}
        </AppText>
        {!isLargeText && captionText}
      </PeriodHeader>
      {isLargeText && captionText}
    </View>
  );
}
