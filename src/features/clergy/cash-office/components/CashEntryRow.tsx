import { StyleSheet, View } from 'react-native';

import { AppText, ArchIcon, ListRow } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { formatDate } from '@/i18n/format';
import type { CashEntry } from '@/services/api/generated';
import { spacing } from '@/theme';

import { formatMoney } from '../money';

export function CashEntryRow({ entry }: { entry: CashEntry }) {
  const { isCompact, isLargeText } = useLayout();
  const isCredit = entry.amount > 0;
  const amount = (
    <AppText variant="label" color={isCredit ? 'success' : 'textPrimary'}>
      {`${isCredit ? '+' : ''}${formatMoney(entry.amount)}`}
    </AppText>
  );

  return (
    <View accessible>
      <ListRow
        leading={
          !isCompact && (
            <ArchIcon
              icon={isCredit ? 'arrow-down' : 'arrow-up'}
              tone={isCredit ? 'success' : 'neutral'}
              isFilled={false}
            />
          )
        }
        title={entry.description}
        subtitle={formatDate(entry.date, 'dayMonth')}
        trailing={!isLargeText && amount}
      />
      {isLargeText && <View style={styles.stackedAmount}>{amount}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  stackedAmount: { marginTop: -spacing.sm, marginBottom: spacing.md },
});
