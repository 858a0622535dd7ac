import { useTranslation } from 'react-i18next';

import { useIsStale } from '@/components';
import {
  combineQueries,
  ParishStreamCard,
  resolveNextMass,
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
  const { mass, unpublishedDate } = resolveNextMass(schedule, parish, now);

  if (unpublishedDate) {
    const day = capitalizeText(formatRelativeDate(unpublishedDate, now.date));
    const status = t('parishes.myParish.unpublishedDay', { day });
    const note = schedule.feasts.find((feast) => feast.date === unpublishedDate)?.note;
    return <MyParishLink title={parish.name} subtitle={note ? `${status}. ${note}` : status} />;
  }
  if (!mass) return <MyParishLink title={parish.name} subtitle={t('parishes.myParish.seeHours')} />;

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
