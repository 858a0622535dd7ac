import { useTranslation } from 'react-i18next';

import { AppText, ListGroup, QuerySection, SurfaceCard, TextSkeleton } from '@/components';
import { useNow } from '@/hooks/useClock';
import type { MassOccurrenceList, Parish, UnparsedSchedule } from '@/services/api/generated';

import { useWeekScheduleQuery } from '../hooks/useScheduleQueries';
import { groupMassDays } from '../schedule';
import { DayStatusNote } from './DayStatusNote';
import { DevotionHours } from './DevotionHours';
import { MassDayGroup } from './MassDayGroup';

function VerbatimHours({ column, text }: UnparsedSchedule) {
  const { t } = useTranslation();

  return (
    <SurfaceCard>
      <AppText role="heading" variant="cardTitle">
        {t(`parishes.schedule.column.${column}`)}
      </AppText>
      <AppText selectable>{text}</AppText>
      <AppText variant="caption" color="textSecondary">
        {t('parishes.schedule.verbatimHint')}
      </AppText>
    </SurfaceCard>
  );
}

function MassDays({ parish, schedule }: { parish: Parish; schedule: MassOccurrenceList }) {
  const { t } = useTranslation();
  const now = useNow();
  const groups = groupMassDays(schedule, parish.id, now.date);
  const knownGroups = groups.filter((group) => group.status || group.occurrences.length > 0);
  const hasVerbatimHours = parish.unparsedSchedules.length > 0;

  if (knownGroups.length === 0)
    return hasVerbatimHours ? null : (
      <SurfaceCard>
        <AppText role="heading" variant="cardTitle">
          {t('parishes.schedule.title')}
        </AppText>
        <DayStatusNote status="unpublished" phone={parish.phone} />
      </SurfaceCard>
    );
  return (
    <ListGroup>
      {/* An empty day would contradict the verbatim hours. */}
      {(hasVerbatimHours ? knownGroups : groups).map((group) => (
        <MassDayGroup key={group.startDate} group={group} now={now} phone={parish.phone} />
      ))}
    </ListGroup>
  );
}

export function ParishSchedule({ parish }: { parish: Parish }) {
  return (
    <QuerySection query={useWeekScheduleQuery()} skeleton={<TextSkeleton lineCount={6} />}>
      {(schedule) => (
        <>
          <MassDays parish={parish} schedule={schedule} />
          {parish.unparsedSchedules.map((cell) => (
            <VerbatimHours key={cell.column} {...cell} />
          ))}
          <DevotionHours parishId={parish.id} kind="confession" />
          <DevotionHours parishId={parish.id} kind="adoration" />
        </>
      )}
    </QuerySection>
  );
}
