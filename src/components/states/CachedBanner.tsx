import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';
import { formatTimestamp } from '@/i18n/format';

import { IconButton } from '../buttons/IconButton';
import { MessageBanner } from '../feedback/MessageBanner';
import { useIsStale, type QueryState } from './queryState';

/** Shows the "last updated" stamp while `query` has cached data and no connection. */
export function CachedBanner({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const today = useToday();
  if (!useIsStale(query) || query.data === undefined) return null;

  return (
    <MessageBanner
      tone="warning"
      icon="cloud-slash"
      title={t('common.noConnection.title')}
      message={t('common.noConnection.lastUpdated', {
        time: formatTimestamp(query.dataUpdatedAt, today),
      })}
      trailing={
        <IconButton
          icon="arrow-clockwise"
          label={t('common.retry')}
          disabled={query.isFetching}
          onPress={query.refetch}
        />
      }
    />
  );
}
