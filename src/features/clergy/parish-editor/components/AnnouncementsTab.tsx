import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DatedHeading, LabeledButton, StatusLabel, SurfaceCard } from '@/components';
import { getUpcomingSunday } from '@/features/clergy/announcement-helper';
import { useToday } from '@/hooks/useClock';
import { formatDate } from '@/i18n/format';
import type { Announcement } from '@/services/api/generated';
import { spacing } from '@/theme';
import type { ClergyNavigation } from '@/types/routes/clergy';
import { addDays } from '@/utils/dates';

import { AnnouncementCard } from './AnnouncementCard';

function findUnpublishedSunday(announcements: Announcement[], today: string): string {
  const publishedSundays = new Set(announcements.map((item) => item.weekOf));
  let sunday = getUpcomingSunday(today);
  while (publishedSundays.has(sunday)) sunday = addDays(sunday, 7);
  return sunday;
}

export function AnnouncementsTab({ announcements }: { announcements: Announcement[] }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation<ClergyNavigation>();
  const sunday = findUnpublishedSunday(announcements, useToday());

  return (
    <>
      <SurfaceCard style={styles.card}>
        <DatedHeading
          date={sunday}
          title={t('parishEditor.announcements.sunday', { date: formatDate(sunday, 'dayMonth') })}
        >
          <StatusLabel tone="warning" label={t('parishEditor.announcements.unpublished')} />
        </DatedHeading>
        <LabeledButton
          icon="feather"
          label={t('parishEditor.announcements.prepare')}
          onPress={() => navigate('AnnouncementHelper', { sunday })}
        />
      </SurfaceCard>
      {announcements.map((announcement) => (
        <AnnouncementCard
          key={announcement.id}
          announcement={announcement}
          onCorrect={() => navigate('AnnouncementHelper', { sunday: announcement.weekOf })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
