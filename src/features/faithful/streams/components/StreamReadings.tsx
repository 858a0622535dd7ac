import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Divider,
  MessageBanner,
  ReadingScaleContext,
  SectionHeader,
  SegmentedControl,
  SurfaceCard,
  TextSkeleton,
} from '@/components';
import { useDayBundleQuery } from '@/features/faithful/day-bundles';
import { useParishStream } from '@/features/faithful/parishes';
import {
  FormularyPicker,
  FormularySections,
  listReadingDates,
  useSelectedFormulary,
} from '@/features/faithful/readings';
import { useNow } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { formatDate } from '@/i18n/format';
import { capitalizeText } from '@/utils/text';
import type { WarsawTime } from '@/utils/warsawTime';

const LARGE_TYPE_SCALE = 1.25;

function LargeTypeReadings({ date, massTime }: { date: string; massTime?: string }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { data: bundle, isFetching } = useDayBundleQuery(date);
  const formulary = useSelectedFormulary(bundle, massTime);

  if (!bundle && isFetching) return <TextSkeleton lineCount={6} />;
  if (!bundle || !formulary?.sections.length)
    return <MessageBanner tone="info" title={t('parishes.streams.noReadings')} />;
  return (
    <>
      <FormularyPicker bundle={bundle} massTime={massTime} />
      <SurfaceCard>
        <AppText variant="label">{formulary.celebrationName}</AppText>
        <Divider />
        <ReadingScaleContext value={isLargeText ? 1 : LARGE_TYPE_SCALE}>
          <FormularySections formulary={formulary} />
        </ReadingScaleContext>
      </SurfaceCard>
    </>
  );
}

/** The Mass last seen live, which can outlast its schedule; or else today's next one; or else now. */
function useMassStart(parishId: number): WarsawTime {
  const now = useNow();
  const { currentMass, nextMass } = useParishStream(parishId) ?? {};
  const [lastLiveMass, setLastLiveMass] = useState(currentMass);
  if (currentMass && currentMass !== lastLiveMass) setLastLiveMass(currentMass);
  return lastLiveMass ?? (nextMass?.date === now.date ? nextMass : now);
}

export function StreamReadings({ parishId }: { parishId: number }) {
  const { t } = useTranslation();
  const { date: massDate, time: massTime } = useMassStart(parishId);
  const bundle = useDayBundleQuery(massDate).data;
  const dates = bundle ? listReadingDates(bundle, massTime) : [massDate];
  const [chosenDate, setChosenDate] = useState<string>();
  const date = dates.find((candidate) => candidate === chosenDate) ?? dates[0] ?? massDate;
  const options = dates.map((value) => ({
    value,
    label: capitalizeText(formatDate(value, 'weekday')),
  }));

  return (
    <>
      <SectionHeader
        title={t('liturgy.readings.title')}
        trailing={
          <AppText variant="caption" color="textSecondary">
            {formatDate(date, 'weekdayDayMonth')}
          </AppText>
        }
      />
      {options.length > 1 && (
        <SegmentedControl
          label={t('liturgy.readings.title')}
          options={options}
          value={date}
          onChange={setChosenDate}
        />
      )}
      <LargeTypeReadings date={date} massTime={date === massDate ? massTime : undefined} />
    </>
  );
}
