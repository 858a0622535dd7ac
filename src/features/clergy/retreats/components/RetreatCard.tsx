import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, DatedHeading, MessageBanner, SurfaceCard } from '@/components';
import { useToday } from '@/hooks/useClock';
import { formatDateRange } from '@/i18n/format';
import type { Retreat } from '@/services/api/generated';
import { spacing } from '@/theme';

import { RegistrationButton } from './RegistrationButton';
import { SeatMeter } from './SeatMeter';

export function RetreatCard({ retreat }: { retreat: Retreat }) {
  const { t } = useTranslation();
  const dateRange = formatDateRange({ startDate: retreat.start, endDate: retreat.end });
  const year = retreat.end.slice(0, 4);
  const yearSuffix = useToday().startsWith(year) ? '' : ` ${year}`;
  const isFull = retreat.registered >= retreat.capacity;

  return (
    <SurfaceCard style={styles.card}>
      <DatedHeading date={retreat.start} title={retreat.title}>
        <AppText variant="bodySmall" color="textSecondary">
          {[dateRange + yearSuffix, retreat.place].filter(Boolean).join(' · ')}
        </AppText>
        <SeatMeter registered={retreat.registered} capacity={retreat.capacity} />
      </DatedHeading>
      {retreat.description ? <AppText variant="bodySmall">{retreat.description}</AppText> : null}
      {retreat.myRegistration === 'registered' && (
        <MessageBanner tone="success" title={t('clergy.retreats.registered')} />
      )}
      {retreat.myRegistration === 'waitlist' && (
        <MessageBanner
          tone="warning"
          icon="hourglass"
          title={t('clergy.retreats.waitlist')}
          message={t('clergy.retreats.waitlistPosition', { position: retreat.waitlistPosition })}
        />
      )}
      {retreat.isOpen && isFull && retreat.myRegistration === 'none' && (
        <AppText variant="bodySmall" color="warning">
          {t('clergy.retreats.full')}
        </AppText>
      )}
      {retreat.isOpen && <RegistrationButton retreat={retreat} />}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
