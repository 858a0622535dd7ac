import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components';
import { formatMassStart, LiveBadge, useParishStream } from '@/features/faithful/parishes';
import { useToday } from '@/hooks/useClock';
import type { Parish } from '@/services/api/generated';
import { spacing } from '@/theme';

export function StreamHeading({ parish }: { parish: Parish }) {
  const { t } = useTranslation();
  const today = useToday();
  const stream = useParishStream(parish.id);
  const nextMass = stream?.streamLiveNow ? undefined : stream?.nextMass;

  return (
    <View style={styles.heading}>
      {stream?.streamLiveNow && <LiveBadge />}
      <AppText role="heading" variant="cardTitle">
        {parish.name}
      </AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {parish.town}
      </AppText>
      {nextMass && (
        <AppText variant="label" color="textAccent">
          {`${t('parishes.streams.next')} · ${formatMassStart(nextMass, today)}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', gap: spacing.xs, marginTop: spacing.sm },
});
