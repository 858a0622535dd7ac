import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, LabeledButton, SurfaceCard } from '@/components';
import { LiveBadge, ParishImage } from '@/features/faithful/parishes';
import { formatTime } from '@/i18n/format';
import type { Stream } from '@/services/api/generated';
import { radius, spacing } from '@/theme';

interface LiveStreamCardProps {
  stream: Stream;
  hasPicture: boolean;
  onWatch: () => void;
}

export function LiveStreamCard({ stream, hasPicture, onWatch }: LiveStreamCardProps) {
  const { t } = useTranslation();
  const start =
    stream.currentMass &&
    t('parishes.streams.startsAt', { time: formatTime(stream.currentMass.time) });

  return (
    <SurfaceCard isRaised style={styles.card}>
      {hasPicture && (
        <ParishImage parishId={stream.parishId} photoUrl={stream.photoUrl} style={styles.image} />
      )}
      <View style={hasPicture ? styles.overlaidBadge : styles.badge}>
        <LiveBadge />
      </View>
      <View style={styles.content}>
        <View>
          <AppText role="heading" variant="title">
            {stream.parishName}
          </AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {[stream.town, start].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <LabeledButton
          icon="play"
          isIconFilled
          label={t('parishes.streams.watch')}
          onPress={onWatch}
        />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  image: { height: 190, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  badge: {
    alignItems: 'flex-start',
    paddingTop: spacing.cardPadding,
    paddingHorizontal: spacing.cardPadding,
    marginBottom: -spacing.sm,
  },
  overlaidBadge: { position: 'absolute', top: spacing.md, left: spacing.md },
  content: { gap: spacing.md, padding: spacing.cardPadding },
});
