import { i18n } from '@/i18n';
import type { LiturgicalDay } from '@/services/api/generated';
import { getWeekday } from '@/utils/dates';

function isSunday(day: LiturgicalDay): boolean {
  return getWeekday(day.date) === 0;
}

/** Names the liturgical colour, preceded by the obligation when `day` is a weekday holy day. */
export function listDayLabels(day: LiturgicalDay): string[] {
  const colorLabel = i18n.t(`common.liturgicalColor.${day.color}`);
  return day.isHolyDayOfObligation && !isSunday(day)
    ? [i18n.t('liturgy.today.obligation'), colorLabel]
    : [colorLabel];
}

/** The weekday cycle does not apply to a Sunday or a solemnity. */
export function formatCycles(day: LiturgicalDay): string {
  return isSunday(day) || day.rank === 'solemnity'
    ? i18n.t('prayer.calendar.year', { sunday: day.sundayCycle })
    : i18n.t('prayer.calendar.cycles', { sunday: day.sundayCycle, weekday: day.weekdayCycle });
}
