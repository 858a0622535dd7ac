import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ChoiceSheet, LabeledButton, SurfaceCard } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { formatDate } from '@/i18n/format';
import type { DayBundle } from '@/services/api/generated';

import { chooseSaint, useChosenSaint } from '../saintChoiceStore';
import { formatInlineName } from '../saintNames';

/** Shows the day's rank, and on a day with optional memorials opens the sheet that lists them. */
export function SaintChooser({ bundle }: { bundle: DayBundle }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chosenSaint = useChosenSaint(bundle);
  const { day } = bundle;
  const { rankLabel, color } = chosenSaint ?? day;
  const optionalSaints = bundle.saints.filter((saint) => saint.isOptional);
  const otherNames = optionalSaints
    .filter((saint) => saint !== chosenSaint)
    .map(formatInlineName)
    .join(', ');

  return (
    <>
      <SurfaceCard isRaised style={!isLargeText && styles.row}>
        <View style={!isLargeText && styles.text}>
          <AppText variant="label">{rankLabel}</AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {otherNames
              ? t('prayer.saint.alternatives', { names: otherNames })
              : t(`common.liturgicalColor.${color}`)}
          </AppText>
        </View>
        {optionalSaints.length > 0 && (
          <LabeledButton
            variant="outlined"
            size="pill"
            label={t('prayer.saint.change')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </SurfaceCard>
      <ChoiceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        label={t('prayer.saint.chooser.title')}
        message={t('prayer.saint.chooser.scope', { date: formatDate(day.date, 'dayMonth') })}
        options={[
          { value: undefined, label: day.rankLabel, description: t('prayer.saint.chooser.none') },
          ...optionalSaints.map(({ id, name, title }) => ({
            value: id,
            label: name,
            description: title ?? undefined,
          })),
        ]}
        value={chosenSaint?.id}
        onChange={(saintId) => chooseSaint(day.date, saintId)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
