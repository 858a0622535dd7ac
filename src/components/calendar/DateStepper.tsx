import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { formatDate } from '@/i18n/format';
import { addDays, MAX_DATE, MIN_DATE } from '@/utils/dates';
import { capitalizeText } from '@/utils/text';

import { IconButton } from '../buttons/IconButton';
import { AppText } from '../text/AppText';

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
  const year = date.slice(0, 4);
  const yearSuffix = useToday().startsWith(year) ? '' : ` ${year}`;
  const previousDate = addDays(date, -stepDayCount);
  const nextDate = addDays(date, stepDayCount);

  return (
    <View style={styles.row}>
      <IconButton
        variant="plain"
        icon="caret-left"
        label={previousLabel ?? t('liturgy.readings.previousDay')}
        disabled={previousDate < MIN_DATE}
        onPress={() => onChange(previousDate)}
      />
      <View aria-live="polite" style={styles.text}>
        <AppText variant="cardTitle" align="center" maxScale={1.4}>
          {capitalizeText(formatDate(date, 'weekdayDayMonth')) + yearSuffix}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="textSecondary" align="center" maxScale={1.4}>
            {caption}
          </AppText>
        ) : null}
      </View>
      <IconButton
        variant="plain"
        icon="caret-right"
        label={nextLabel ?? t('liturgy.readings.nextDay')}
        disabled={nextDate > MAX_DATE}
        onPress={() => onChange(nextDate)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
