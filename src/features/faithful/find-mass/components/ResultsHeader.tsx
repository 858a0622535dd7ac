import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ChipGroup, ChoiceChip, MessageBanner } from '@/components';
import { useNearMe } from '@/features/faithful/parishes';
import { useLayout } from '@/hooks/useLayout';
import { formatDate, formatRelativeDate, formatTime } from '@/i18n/format';
import { spacing } from '@/theme';
import { capitalizeText } from '@/utils/text';

import type { EveSection } from '../hooks/useHolyDaySearch';
import type { MassSearch } from '../hooks/useMassSearch';
import { isSameWindow, WHOLE_DAY, type MassFilter } from '../massFilter';
import { countMasses, type MassResult } from '../massSearch';
import { FeastBanners } from './FeastBanners';
import { HolyDaySections } from './HolyDaySections';
import { LocationBanner } from './LocationBanner';

interface ResultsHeaderProps {
  filter: MassFilter;
  search: MassSearch;
  eveSection?: EveSection;
  onOpenFilters: () => void;
}

function FilterChip({ filter, search: { dates, now }, onOpenFilters }: ResultsHeaderProps) {
  const { t } = useTranslation();
  const parts = dates.map((date) =>
    dates.length > 1 ? formatDate(date, 'weekdayShort') : formatRelativeDate(date, now.date),
  );
  if (!isSameWindow(filter, WHOLE_DAY))
    parts.push(`${formatTime(filter.fromTime)}–${formatTime(filter.toTime)}`);
  else if (dates.every((date) => date === now.date)) parts.push(t('parishes.findMass.fromNow'));
  const summary = capitalizeText(parts.join(', '));

  return (
    <ChoiceChip
      role="button"
      icon="sliders-horizontal"
      label={summary}
      aria-label={t('parishes.findMass.filters', { summary })}
      onPress={onOpenFilters}
    />
  );
}

function ResultSummary({ results }: { results: MassResult[] }) {
  const { t } = useTranslation();
  const { position, isLocating } = useNearMe();
  const { isLargeText } = useLayout();
  const { massCount, churchCount } = countMasses(results);
  if (massCount === 0) return null;

  const order = position ? 'distance' : 'alphabetical';
  const masses = t('parishes.findMass.massCount', { count: massCount });
  const churches = t('parishes.findMass.churchCount', { count: churchCount });

  return (
    <View aria-live="polite" style={styles.summary}>
      <AppText variant="label" style={styles.summaryText}>
        {isLargeText ? masses : `${masses} ${churches}`}
      </AppText>
      {(!isLargeText || isLocating) && (
        <AppText variant="caption" color="textSecondary" style={styles.summaryText}>
          {t(`parishes.findMass.order.${isLocating ? 'locating' : order}`)}
        </AppText>
      )}
    </View>
  );
}

export function ResultsHeader(props: ResultsHeaderProps) {
  const { t } = useTranslation();
  const nearMe = useNearMe();
  const { feasts, missingDates, results } = props.search;

  return (
    <>
      <ChipGroup>
        <ChoiceChip
          role="checkbox"
          icon={nearMe.isEnabled ? 'check' : 'navigation-arrow'}
          label={t('parishes.findMass.nearMe')}
          isSelected={nearMe.isEnabled}
          onPress={() => nearMe.setIsEnabled(!nearMe.isEnabled)}
        />
        <FilterChip {...props} />
      </ChipGroup>
      <LocationBanner />
      {props.eveSection && <HolyDaySections {...props.eveSection} />}
      {missingDates.length > 0 && (
        <MessageBanner
          tone="warning"
          title={t('parishes.findMass.notDownloaded', {
            dates: missingDates.map((date) => formatDate(date, 'dayMonth')).join(', '),
          })}
          message={t('common.noConnection.shortMessage')}
        />
      )}
      <FeastBanners feasts={feasts} />
      <ResultSummary results={results} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  summaryText: { flexShrink: 1 },
});
