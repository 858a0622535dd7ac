import { useTranslation } from 'react-i18next';

import { formatTime } from '@/i18n/format';
import type { DayHours, DayTime, Parish } from '@/services/api/generated';

import { ConflictSheet, type ConflictSheetProps } from './ConflictSheet';

interface HoursConflictSheetProps extends Omit<ConflictSheetProps, 'publishedText'> {
  day: DayHours;
  parish: Parish;
}

export function HoursConflictSheet({ day, parish, ...sheetProps }: HoursConflictSheetProps) {
  const { t } = useTranslation();
  const describeTime = ({ time, endTime, kind, churchId, note }: DayTime) =>
    [
      endTime ? `${formatTime(time)}–${formatTime(endTime)}` : formatTime(time),
      t(`parishEditor.hours.kind.${kind}`),
      parish.churches.find((church) => church.id === churchId)?.name,
      note,
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <ConflictSheet
      publishedText={day.times.map(describeTime).join('\n') || t('parishEditor.hours.cancelled')}
      {...sheetProps}
    />
  );
}
