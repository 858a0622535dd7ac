import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '@/i18n/format';
import { spacing } from '@/theme';
import { addMonths, getMonthStart } from '@/utils/dates';
import { capitalizeText } from '@/utils/text';

import { AppText } from '../text/AppText';
import { PeriodHeader } from './PeriodHeader';

export interface MonthHeaderProps {
  /** Any date in the month. */
  month: string;
  /** Receives the first day of the new period. */
  onMonthChange: (month: string) => void;
}

export function MonthHeader({ month, onMonthChange }: MonthHeaderProps) {
  const { t } = useTranslation();
  const firstDay = getMonthStart(month);

  return (
    <View style={styles.header}>
      <PeriodHeader
        buttonVariant="muted"
        previous={{ label: t('common.previousMonth'), date: addMonths(firstDay, -1) }}
        next={{ label: t('common.nextMonth'), date: addMonths(firstDay, 1) }}
        onChange={onMonthChange}
      >
        <AppText role="heading" variant="title" align="center" maxScale={1.34}>
          {capitalizeText(formatDate(month, 'monthYear'))}
        </AppText>
      </PeriodHeader>
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: spacing.sm } });
