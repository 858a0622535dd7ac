import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ProgressBar } from '@/components';
import { spacing } from '@/theme';

export function SeatMeter({ registered, capacity }: { registered: number; capacity: number }) {
  const { t } = useTranslation();
  const label = t('clergy.retreats.seats', { registered, capacity });

  return (
    <View style={styles.meter}>
      <View aria-hidden style={styles.bar}>
        <ProgressBar
          label={label}
          value={registered}
          max={capacity}
          color={registered < capacity ? 'success' : 'warning'}
        />
      </View>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  bar: { flexGrow: 1, minWidth: 64 },
});
