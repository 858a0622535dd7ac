import { useTranslation } from 'react-i18next';

import {
  ListSection,
  ListSkeleton,
  QueryList,
  Screen,
  ScreenHeader,
  SkeletonBlock,
  useQueryContent,
} from '@/components';
import { formatDate } from '@/i18n/format';
import { listCashEntries } from '@/services/api/generated';
import { usePagedPrivateQuery } from '@/services/session/privateRequests';
import { groupItems } from '@/utils/collections';
import { getMonthStart } from '@/utils/dates';
import { capitalizeText } from '@/utils/text';

import { BALANCE_CARD_HEIGHT, BalanceCard } from '../components/BalanceCard';
import { CashEntryRow } from '../components/CashEntryRow';

export function CashOfficeScreen() {
  const { t } = useTranslation();
  const { query, loadNextPage } = usePagedPrivateQuery(
    ['cash'],
    (cursor) => (options) => listCashEntries({ cursor }, options),
  );
  const pages = useQueryContent({ query, requiresConnection: true }).data?.pages ?? [];
  const entries = pages.flatMap((page) => page.items);
  const [firstPage] = pages;

  return (
    <Screen>
      <ScreenHeader title={t('clergy.cash.title')} />
      <QueryList
        query={query}
        requiresConnection
        header={
          <>
            {firstPage && (
              <BalanceCard balance={firstPage.balance} updatedAt={firstPage.updatedAt} />
            )}
            {query.isLoading && <SkeletonBlock height={BALANCE_CARD_HEIGHT} />}
          </>
        }
        skeleton={<ListSkeleton thumbnailSize={40} />}
        items={groupItems(entries, (entry) => getMonthStart(entry.date))}
        getKey={([month]) => month}
        renderItem={([month, monthEntries]) => (
          <ListSection title={capitalizeText(formatDate(month, 'monthYear'))}>
            {monthEntries.map((entry) => (
              <CashEntryRow key={entry.id} entry={entry} />
            ))}
          </ListSection>
        )}
        onEndReached={loadNextPage}
        footer={query.isFetchingNextPage && <ListSkeleton rowCount={1} thumbnailSize={40} />}
        empty={{
          icon: 'wallet',
          title: t('clergy.cash.emptyTitle'),
          message: t('clergy.cash.emptyMessage'),
        }}
      />
    </Screen>
  );
}
