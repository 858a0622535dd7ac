import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CachedBanner, DateStepper, useRefreshControl, type QueryState } from '@/components';
import { DayFallback } from '@/features/faithful/day-bundles';
import { useLayout } from '@/hooks/useLayout';
import type { DayBundle } from '@/services/api/generated';
import { spacing } from '@/theme';

import { EveningMassBanner } from './EveningMassBanner';
import { FormularyPicker } from './FormularyPicker';
import { PastDayBanner } from './PastDayBanner';

interface DayScrollProps {
  date: string;
  query: QueryState<DayBundle>;
  onDateChange: (date: string) => void;
  hasFormularyPicker?: boolean;
  children: ReactNode;
}

/** The scrolling body of a screen about one day: date arrows, query states, then the content. */
export function DayScroll({
  date,
  query,
  onDateChange,
  hasFormularyPicker,
  children,
}: DayScrollProps) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(query.refetch);
  const bundle = query.data;
  const isPickerShown = hasFormularyPicker && bundle && bundle.formularies.length > 1;
  // At large text the picker is a row with its own label.
  const pickerHint = useLayout().isLargeText ? undefined : t('liturgy.readings.chooseFormulary');

  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      <View style={styles.controls}>
        <DateStepper
          date={date}
          caption={isPickerShown ? pickerHint : bundle?.day.rankLabel}
          onChange={onDateChange}
        />
        <PastDayBanner date={date} onDateChange={onDateChange} />
        {hasFormularyPicker && bundle && (
          <EveningMassBanner bundle={bundle} onDateChange={onDateChange} />
        )}
        <CachedBanner query={query} />
        {isPickerShown && <FormularyPicker bundle={bundle} />}
        {!bundle && <DayFallback query={query} />}
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screenPadding,
    paddingBottom: spacing.lg,
  },
});
