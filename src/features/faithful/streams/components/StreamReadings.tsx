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
  useSelectedFormulary,
} from '@/features/faithful/readings';
import { useToday } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { formatDate } from '@/i18n/format';
import { capitalizeText } from '@/utils/text';

import { listReadingDates } from '../readingDates';

const LARGE_TYPE_SCALE = 1.25;

function LargeTypeReadings({ date }: { date: string }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { data: bundle, isFetching } = useDayBundleQuery(date);
  const formulary = useSelectedFormulary(bundle);

  if (!bundle && isFetching) return <TextSkeleton lineCount={6} />;
  if (!bundle || !formulary?.sections.length)
    return <MessageBanner tone="info" title={t('parishes.streams.noReadings')} />;
  return (
    <>
      <FormularyPicker bundle={bundle} />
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

export function StreamReadings({ parishId }: { parishId: number }) {
  const { t } = useTranslation();
  const today = useToday();
  const mass = useParishStream(parishId)?.currentMass;
  // A vigil that runs past midnight keeps its readings.
  const massDate = mass?.date ?? today;
  const bundle = useDayBundleQuery(massDate).data;
  const dates = bundle && mass ? listReadingDates(bundle, mass.time) : [massDate];
  const [chosenDate, setChosenDate] = useState<string>();
  const date = dates.find((candidate) => candidate === chosenDate) ?? dates[0] ?? massDate;
  const options = dates.map((value) => ({
    value,
    label: capitalizeText(formatDate(value, 'weekday')),
  }));

  return (
    <>
      <SectionHeader title={t('liturgy.readings.title')} />
      {options.length > 1 && (
        <SegmentedControl
          label={t('liturgy.readings.title')}
          options={options}
          value={date}
          onChange={setChosenDate}
        />
      )}
      <LargeTypeReadings date={date} />
    </>
  );
}
