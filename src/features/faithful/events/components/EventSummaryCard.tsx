import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, DateBadge, SurfaceCard } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';

import { formatEventPeriod, type DatedEvent } from '../eventDates';
import { EventStatusLabel } from './EventStatusLabel';

export function EventSummaryCard({ event }: { event: DatedEvent }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isLargeText } = useLayout();

  return (
    <SurfaceCard
      onPress={() => navigate('EventDetail', { eventId: event.id })}
      style={!isLargeText && styles.row}
    >
      {!isLargeText && <DateBadge date={event.startDate} />}
      <View style={styles.text}>
        <AppText variant="badge" color="textAccent">
          {t(`news.events.types.${event.type}`)}
        </AppText>
        <AppText variant="cardTitle">{event.title}</AppText>
        <AppText variant="bodySmall">
          {formatEventPeriod(event, isLargeText ? 'weekdayDayMonth' : 'weekday')}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {event.place}
        </AppText>
        <EventStatusLabel event={event} />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 14 },
  text: { flexShrink: 1, gap: spacing.xs },
});
