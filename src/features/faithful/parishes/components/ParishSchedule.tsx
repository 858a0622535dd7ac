import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  ListGroup,
  MessageBanner,
  QuerySection,
  SurfaceCard,
  TextSkeleton,
} from '@/components';
import { useNow, useToday } from '@/hooks/useClock';
import type { MassOccurrenceList, Parish, UnparsedSchedule } from '@/services/api/generated';
import { spacing } from '@/theme';

import { useWeekScheduleQuery } from '../hooks/useScheduleQueries';
import { groupMassDays, hasUnknownDays, isDayListed, resolveNextMass } from '../schedule';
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

interface ParishScheduleProps {
  parish: Parish;
  /** For a screen on which nothing else says that the times are Masses. */
  hasHeading?: boolean;
}

function MassDays({
  parish,
  hasHeading,
  schedule,
}: ParishScheduleProps & { schedule: MassOccurrenceList }) {
  const { t } = useTranslation();
  const now = useNow();
  const nextMass = resolveNextMass(schedule, parish, now).mass;
  const groups = groupMassDays(schedule, parish.id, now.date, nextMass?.date);
  const knownGroups = groups.filter(isDayListed);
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
      {hasHeading && (
        <AppText role="heading" variant="overline" color="textAccent" style={styles.heading}>
          {t('parishes.schedule.title')}
        </AppText>
      )}
      {/* An empty day would contradict the verbatim hours. */}
      {(hasVerbatimHours ? knownGroups : groups).map((group) => (
        <MassDayGroup
          key={group.startDate}
          group={group}
          now={now}
          parish={parish}
          nextMass={nextMass}
        />
      ))}
    </ListGroup>
  );
}

export function ParishSchedule({ parish, hasHeading }: ParishScheduleProps) {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <QuerySection query={useWeekScheduleQuery()} skeleton={<TextSkeleton lineCount={6} />}>
      {(schedule) => (
        <>
          <MassDays parish={parish} hasHeading={hasHeading} schedule={schedule} />
          {parish.unparsedSchedules.map((cell) => (
            <VerbatimHours key={cell.column} {...cell} />
          ))}
          {parish.unparsedSchedules.length > 0 && hasUnknownDays(schedule, parish, today) && (
            <MessageBanner tone="info" title={t('parishes.schedule.askAboutOtherDays')} />
          )}
          <DevotionHours parishId={parish.id} kind="confession" />
          <DevotionHours parishId={parish.id} kind="adoration" />
        </>
      )}
    </QuerySection>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: spacing.md } });
