import { useTranslation } from 'react-i18next';

import { ListSection, ListSkeleton, QueryList, Screen, ScreenHeader } from '@/components';
import { useToday } from '@/hooks/useClock';
import { formatRelativeDate } from '@/i18n/format';
import { groupItems } from '@/utils/collections';
import { capitalizeText } from '@/utils/text';

import { NameDayRow } from '../components/NameDayRow';
import { useNameDaysQuery } from '../hooks/useNameDaysQuery';

export function NameDaysScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const nameDaysQuery = useNameDaysQuery();

  return (
    <Screen>
      <ScreenHeader title={t('clergy.nameDays.title')} />
      <QueryList
        query={nameDaysQuery}
        requiresConnection
        skeleton={<ListSkeleton thumbnailSize={48} />}
        items={groupItems(nameDaysQuery.data?.items ?? [], (nameDay) => nameDay.date)}
        getKey={([date]) => date}
        renderItem={([date, nameDays]) => (
          <ListSection title={capitalizeText(formatRelativeDate(date, today, 'weekdayDayMonth'))}>
            {nameDays.map((nameDay) => (
              <NameDayRow key={nameDay.id} nameDay={nameDay} />
            ))}
          </ListSection>
        )}
        empty={{
          icon: 'gift',
          title: t('clergy.nameDays.emptyTitle'),
          message: t('clergy.nameDays.emptyMessage'),
        }}
      />
    </Screen>
  );
}
