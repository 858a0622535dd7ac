import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, GradientSurface, RadiantRose } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { formatDate } from '@/i18n/format';
import { radius, spacing } from '@/theme';
import { toWarsawTime } from '@/utils/warsawTime';

import { formatMoney } from '../money';

export const BALANCE_CARD_HEIGHT = 148;
const ROSE_SIZE = 180;

export function BalanceCard({ balance, updatedAt }: { balance: number; updatedAt: string }) {
  const { t } = useTranslation();
  const { isCompact, isLargeText } = useLayout();
  const visibleRoseWidth = isCompact ? 60 : 108;

  return (
    <GradientSurface style={[styles.card, !isLargeText && { paddingRight: visibleRoseWidth }]}>
      {!isLargeText && (
        <RadiantRose
          size={ROSE_SIZE}
          style={[styles.rose, { right: visibleRoseWidth - ROSE_SIZE }]}
        />
      )}
      <View accessible style={styles.text}>
        <AppText variant="overline" color="onBrandAccent">
          {t('clergy.cash.balance')}
        </AppText>
        <AppText variant="display" color="onBrand" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(balance)}
        </AppText>
        <AppText variant="bodySmall" color="onBrandSecondary">
          {t('clergy.cash.asOf', { date: formatDate(toWarsawTime(updatedAt).date, 'full') })}
        </AppText>
      </View>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: BALANCE_CARD_HEIGHT,
    justifyContent: 'center',
    padding: 20,
    borderRadius: radius.card,
  },
  rose: { position: 'absolute', top: (BALANCE_CARD_HEIGHT - ROSE_SIZE) / 2 },
  text: { gap: spacing.xs },
});
