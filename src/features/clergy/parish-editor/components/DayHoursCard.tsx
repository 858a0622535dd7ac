import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  ControlRow,
  DatedHeading,
  LabeledButton,
  MessageBanner,
  StatusLabel,
  SurfaceCard,
} from '@/components';
import { MassTimes } from '@/features/faithful/parishes';
import { useNow } from '@/hooks/useClock';
import { formatDate } from '@/i18n/format';
import {
  confirmDayHours,
  type DayHours,
  type MassOccurrence,
  type Parish,
} from '@/services/api/generated';
import { spacing } from '@/theme';
import { groupItems } from '@/utils/collections';
import { isCelebration } from '@/utils/massOccurrences';
import { capitalizeText, comparePolish } from '@/utils/text';

import { useParishMutation } from '../hooks/useParishMutation';
import { findMissingLiturgy } from '../timeEntries';

/** Returns `[churchName, masses]` pairs. The parish church has the empty name and comes first. */
function groupMassesByChurch(day: DayHours, parish: Parish): [string, MassOccurrence[]][] {
  const masses = day.times.filter(isCelebration).map((item) => ({
    ...item,
    parishId: parish.id,
    date: day.date,
    churchName: parish.churches.find((church) => church.id === item.churchId)?.name ?? null,
    isConfirmed: day.hasOverride,
  }));
  return groupItems(masses, (mass) => mass.churchName ?? '').sort(([first], [second]) =>
    comparePolish(first, second),
  );
}

interface DayHoursCardProps {
  day: DayHours;
  parish: Parish;
  onEdit: () => void;
}

export function DayHoursCard({ day, parish, onEdit }: DayHoursCardProps) {
  const { t } = useTranslation();
  const now = useNow();
  const mutation = useParishMutation();
  const churches = groupMassesByChurch(day, parish);
  const missingLiturgy = findMissingLiturgy(day, day.times);
  const dateLabel = capitalizeText(formatDate(day.date, 'weekdayDayMonth'));
  const needsHours = !day.hasOverride && churches.length === 0;
  const editLabel = t(needsHours ? 'parishEditor.hours.enter' : 'parishEditor.hours.edit');

  const confirmHours = () =>
    mutation.mutate({
      request: (options) =>
        confirmDayHours(parish.id, day.date, { expectedTimes: day.times }, options),
      successMessage: t('parishEditor.hours.confirmed', { date: formatDate(day.date, 'dayMonth') }),
    });

  return (
    <SurfaceCard testID={`day-hours-${day.date}`} style={styles.card}>
      <DatedHeading date={day.date} title={day.feastName ?? dateLabel}>
        <AppText variant="bodySmall" color="textSecondary">
          {day.feastName ? dateLabel : t('parishEditor.hours.changedDay')}
        </AppText>
      </DatedHeading>
      {churches.map(([churchName, masses]) => (
        <Fragment key={churchName}>
          {churchName ? <AppText variant="label">{churchName}</AppText> : null}
          <MassTimes masses={masses} now={now} isFeast={day.feastName !== null} />
        </Fragment>
      ))}
      {churches.length === 0 && (
        <StatusLabel
          tone={needsHours ? 'warning' : 'danger'}
          label={t(needsHours ? 'parishEditor.hours.missing' : 'parishEditor.hours.cancelled')}
        />
      )}
      {missingLiturgy && (
        <MessageBanner
          tone="info"
          icon="star"
          title={t('parishEditor.hours.missingLiturgy', { name: missingLiturgy.name })}
        />
      )}
      <ControlRow>
        <LabeledButton
          variant={needsHours ? 'gold' : 'outlined'}
          size="small"
          icon="pencil-simple"
          label={editLabel}
          aria-label={`${editLabel}: ${dateLabel}`}
          onPress={onEdit}
        />
        {!day.hasOverride && !needsHours && (
          <LabeledButton
            size="small"
            icon="check"
            label={t('parishEditor.hours.confirm')}
            aria-label={`${t('parishEditor.hours.confirm')}: ${dateLabel}`}
            isLoading={mutation.isPending}
            onPress={confirmHours}
          />
        )}
      </ControlRow>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
