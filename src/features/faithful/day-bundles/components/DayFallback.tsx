import { useTranslation } from 'react-i18next';

import { StateView, TextSkeleton, type QueryState } from '@/components';

/** Replaces a day's content while its bundle is loading or unavailable. */
export function DayFallback({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  if (!query.error || query.isFetching) return <TextSkeleton lineCount={18} />;

  return (
    <StateView
      icon="download-simple"
      title={t('liturgy.readings.notDownloaded.title')}
      message={t('liturgy.readings.notDownloaded.message')}
      action={{ label: t('common.retry'), icon: 'arrow-clockwise', onPress: query.refetch }}
    />
  );
}
