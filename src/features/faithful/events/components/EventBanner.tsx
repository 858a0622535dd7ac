import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ArchTile, GradientSurface, LightRays, type IconName } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import type { EventType } from '@/services/api/generated';
import { motif, radius, spacing, type PaletteName } from '@/theme';

import type { DatedEvent } from '../eventDates';
import { EventStatusLabel } from './EventStatusLabel';

const TYPE_ARTWORK: Record<EventType, { icon: IconName; palette: PaletteName }> = {
  retreat: { icon: 'fire', palette: 'violet' },
  pilgrimage: { icon: 'flag', palette: 'green' },
  formation: { icon: 'book-open', palette: 'navy' },
  recollection: { icon: 'hands-praying', palette: 'red' },
  other: { icon: 'users', palette: 'gold' },
};

export function EventBanner({ event }: { event: DatedEvent }) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const artwork = TYPE_ARTWORK[event.type] ?? TYPE_ARTWORK.other;

  return (
    <GradientSurface style={styles.banner}>
      {!isShort && (
        <View testID="artwork" style={styles.artwork}>
          <LightRays color={motif.palette[artwork.palette].bright} glowRadius={80} />
          <ArchTile width={84} {...artwork} />
        </View>
      )}
      <AppText variant="overline" color="onBrandAccent" align="center">
        {t(`news.events.types.${event.type}`)}
      </AppText>
      <AppText role="heading" variant="headline" color="onBrand" align="center">
        {event.title}
      </AppText>
      <View>
        <EventStatusLabel event={event} />
      </View>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg, borderRadius: radius.card },
  artwork: { marginVertical: spacing.sm },
});
