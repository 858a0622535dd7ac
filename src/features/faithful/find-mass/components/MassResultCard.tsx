import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable, AppText, Icon, SurfaceCard } from '@/components';
import {
  DayStatusNote,
  formatDistance,
  MassTimes,
  ParishThumbnail,
} from '@/features/faithful/parishes';
import { useLayout } from '@/hooks/useLayout';
import { formatDate } from '@/i18n/format';
import { spacing } from '@/theme';
import { capitalizeText } from '@/utils/text';

import type { MassSearch } from '../hooks/useMassSearch';
import type { MassResult } from '../massSearch';

function Distance({ church, distanceKm }: MassResult) {
  const { t } = useTranslation();
  if (distanceKm === undefined) return null;

  const distance = formatDistance(distanceKm);

  return (
    <View style={styles.iconLabel}>
      <Icon name="navigation-arrow" size={16} color="textAccent" isFilled />
      <AppText testID="distance" variant="label">
        {church.isLocationApproximate
          ? t('parishes.findMass.approximately', { distance })
          : distance}
      </AppText>
    </View>
  );
}

function ChurchHeading(result: MassResult) {
  const { isLargeText } = useLayout();
  const { parish, churchName } = result.church;

  return (
    <View style={styles.heading}>
      {!isLargeText && (
        <ParishThumbnail parishId={parish.id} photoUrl={churchName ? null : parish.photoUrls[0]} />
      )}
      <View style={styles.headingText}>
        <AppText testID="church-name" variant="cardTitle">
          {parish.name}
        </AppText>
        <View style={styles.location}>
          <AppText variant="bodySmall" color="textSecondary" style={styles.wrappingText}>
            {parish.town}
          </AppText>
          {!isLargeText && <Distance {...result} />}
        </View>
        {churchName ? (
          <View style={styles.iconLabel}>
            <Icon name="map-pin" size={18} color="textAccent" isFilled />
            <AppText variant="label" color="textAccent" style={styles.wrappingText}>
              {churchName}
            </AppText>
          </View>
        ) : null}
      </View>
    </View>
  );
}

export function MassResultCard({ result, search }: { result: MassResult; search: MassSearch }) {
  const { navigate } = useNavigation();
  const { isLargeText } = useLayout();
  const { parish } = result.church;
  const massDates = [...new Set(result.masses.map((mass) => mass.date))];
  const findFeast = (date: string) => search.feasts.find((feast) => feast.date === date);
  const renderDate = (date: string) =>
    (search.dates.length > 1 || date !== search.now.date) && (
      <AppText variant="badge" color="textSecondary">
        {capitalizeText(formatDate(date, 'weekdayDayMonth'))}
      </AppText>
    );

  return (
    <SurfaceCard testID="mass-result" style={styles.card}>
      <AppPressable
        onPress={() => navigate('ParishDetail', { parishId: parish.id })}
        style={styles.link}
      >
        <ChurchHeading {...result} />
        {massDates.map((date) => (
          <Fragment key={date}>
            {renderDate(date)}
            <MassTimes
              masses={result.masses.filter((mass) => mass.date === date)}
              now={search.now}
              isFeast={findFeast(date) !== undefined}
            />
          </Fragment>
        ))}
        {isLargeText && <Distance {...result} />}
      </AppPressable>
      {result.unpublishedDates.map((date) => (
        <Fragment key={date}>{renderDate(date)}</Fragment>
      ))}
      {result.unpublishedDates.length > 0 && (
        <DayStatusNote
          status="unpublished"
          phone={parish.phone}
          isLiturgyOnly={result.unpublishedDates.every((date) => findFeast(date)?.note)}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  link: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingText: { flex: 1, gap: 2 },
  location: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrappingText: { flexShrink: 1 },
  iconLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
