import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '@/i18n/format';
import { spacing } from '@/theme';
import { addMonths, getMonthStart, MAX_DATE, MIN_DATE } from '@/utils/dates';
import { capitalizeText } from '@/utils/text';

import { IconButton } from '../buttons/IconButton';
import { AppText } from '../text/AppText';

export interface MonthHeaderProps {
  /** Any date in the month. */
  month: string;
  /** Receives the first day of the new month. */
  onMonthChange: (month: string) => void;
}

export function MonthHeader({ month, onMonthChange }: MonthHeaderProps) {
  const { t } = useTranslation();
  const previousMonth = addMonths(getMonthStart(month), -1);
  const nextMonth = addMonths(getMonthStart(month), 1);

  return (
    <View style={styles.header}>
      <IconButton
        variant="muted"
        icon="caret-left"
        label={t('common.previousMonth')}
        disabled={previousMonth < MIN_DATE}
        onPress={() => onMonthChange(previousMonth)}
      />
      <AppText
        role="heading"
        aria-live="polite"
        variant="title"
        align="center"
        maxScale={1.3}
        style={styles.title}
      >
        {capitalizeText(formatDate(month, 'monthYear'))}
      </AppText>
      <IconButton
        variant="muted"
        icon="caret-right"
        label={t('common.nextMonth')}
        disabled={nextMonth > MAX_DATE}
        onPress={() => onMonthChange(nextMonth)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  title: { flex: 1 },
});
