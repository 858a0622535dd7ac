import { useTranslation } from 'react-i18next';

import { useIsStale } from '@/components';
import {
  combineQueries,
  findNextMass,
  ParishStreamCard,
  useMyParishId,
  useParishQuery,
  useWeekScheduleQuery,
} from '@/features/faithful/parishes';
import { useNow } from '@/hooks/useClock';
import { formatRelativeDate } from '@/i18n/format';
import type { MassOccurrenceList, Parish } from '@/services/api/generated';
import { capitalizeText } from '@/utils/text';

import { ChooseParishCard } from './ChooseParishCard';
import { MyParishLink, PendingCard } from './MyParishLink';
import { NextMassBanner } from './NextMassBanner';

interface NextMassProps {
  parish: Parish;
  schedule: MassOccurrenceList;
  cachedAt?: number;
}

function NextMass({ parish, schedule, cachedAt }: NextMassProps) {
  const { t } = useTranslation();
  const now = useNow();
  const mass = findNextMass(schedule, parish.id, now);
  const unpublishedDate = schedule.parishDays.find(
    (day) => day.parishId === parish.id && day.status === 'unpublished' && day.date >= now.date,
  )?.date;

  // In both cases an earlier Mass may exist, so `mass` cannot be called the next one.
  if (unpublishedDate && (!mass || unpublishedDate < mass.date)) {
    const day = capitalizeText(formatRelativeDate(unpublishedDate, now.date));
    return (
      <MyParishLink title={parish.name} subtitle={t('parishes.myParish.unpublishedDay', { day })} />
    );
  }
  if (!mass || parish.unparsedSchedules.length > 0)
    return <MyParishLink title={parish.name} subtitle={t('parishes.myParish.seeHours')} />;

  return <NextMassBanner parishName={parish.name} mass={mass} now={now} cachedAt={cachedAt} />;
}

function ChosenParishMass({ parishId }: { parishId: number }) {
  const parishQuery = useParishQuery(parishId);
  const scheduleQuery = useWeekScheduleQuery();
  const cachedAt = useIsStale(scheduleQuery) ? scheduleQuery.dataUpdatedAt : undefined;
  const parish = parishQuery.data;

  if (parish === null) return <ChooseParishCard purpose="nextMass" />;
  if (!parish || !scheduleQuery.data)
    return <PendingCard query={combineQueries([parishQuery, scheduleQuery], undefined)} />;
  return (
    <>
      <NextMass parish={parish} schedule={scheduleQuery.data} cachedAt={cachedAt} />
      {parish.streamUrl ? <ParishStreamCard parishId={parishId} /> : null}
    </>
  );
}

export function NextMassCard() {
  const parishId = useMyParishId();
  if (parishId === undefined) return <ChooseParishCard purpose="nextMass" />;
  return <ChosenParishMass parishId={parishId} />;
}
