import { useTranslation } from 'react-i18next';

import {
  AppText,
  Divider,
  MessageBanner,
  ReadingScaleContext,
  SectionHeader,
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

const LARGE_TYPE_SCALE = 1.25;

export function StreamReadings({ parishId }: { parishId: number }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const today = useToday();
  // A vigil that runs past midnight keeps its readings.
  const date = useParishStream(parishId)?.currentMass?.date ?? today;
  const { data: bundle, isFetching } = useDayBundleQuery(date);
  const formulary = useSelectedFormulary(bundle);

  if (!bundle && isFetching) return <TextSkeleton lineCount={6} />;
  if (!bundle || !formulary?.sections.length)
    return <MessageBanner tone="info" title={t('parishes.streams.noReadings')} />;
  return (
    <>
      <SectionHeader title={t('parishes.streams.readings')} />
      <FormularyPicker bundle={bundle} />
      <SurfaceCard>
        <AppText variant="label" maxScale={1.6}>
          {formulary.celebrationName}
        </AppText>
        <Divider />
        <ReadingScaleContext value={isLargeText ? 1 : LARGE_TYPE_SCALE}>
          <FormularySections formulary={formulary} />
        </ReadingScaleContext>
      </SurfaceCard>
    </>
  );
}
