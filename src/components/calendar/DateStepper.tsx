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
  onChange: (date: string) => void;
}

export function DateStepper({ date, caption, onChange }: DateStepperProps) {
  const { t } = useTranslation();
  const year = date.slice(0, 4);
  const yearSuffix = useToday().startsWith(year) ? '' : ` ${year}`;

  return (
    <View style={styles.row}>
      <IconButton
        variant="plain"
        icon="caret-left"
        label={t('liturgy.readings.previousDay')}
        disabled={date <= MIN_DATE}
        onPress={() => onChange(addDays(date, -1))}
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
        label={t('liturgy.readings.nextDay')}
        disabled={date >= MAX_DATE}
        onPress={() => onChange(addDays(date, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
