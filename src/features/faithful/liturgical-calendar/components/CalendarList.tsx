import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  ArchFrame,
  ColorSwatch,
  LabeledButton,
  ListGroup,
  ListRow,
  MonthHeader,
  QuerySection,
  SurfaceCard,
  type MonthHeaderProps,
} from '@/components';
import { useToday } from '@/hooks/useClock';
import { formatDate } from '@/i18n/format';
import type { LiturgicalDay } from '@/services/api/generated';
import { capitalizeText } from '@/utils/text';

import { listDayLabels } from '../dayLabels';
import { useMonthQuery } from '../hooks/useMonthQuery';

function DayRow({ day, isToday }: { day: LiturgicalDay; isToday: boolean }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dateLabel = capitalizeText(formatDate(day.date, 'weekdayDayMonth'));

  return (
    <ListRow
      leading={
        <ArchFrame width={48} fill={isToday ? 'accentContainer' : 'surfaceMuted'}>
          <AppText
            aria-hidden
            variant="listLabel"
            color={day.isHolyDayOfObligation ? 'textRubric' : 'textPrimary'}
          >
            {formatDate(day.date, 'day')}
          </AppText>
          <ColorSwatch color={day.color} size={14} />
        </ArchFrame>
      }
      overline={isToday ? `${capitalizeText(t('common.today'))} · ${dateLabel}` : dateLabel}
      title={day.name}
      titleVariant="label"
      subtitle={listDayLabels(day).join('\n')}
      onPress={() => navigate('LiturgicalDay', { date: day.date })}
    />
  );
}

/** Replaces the grid where seven columns do not fit. */
export function CalendarList(headerProps: MonthHeaderProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useToday();
  const monthQuery = useMonthQuery(headerProps.month);

  return (
    <>
      <SurfaceCard style={{ paddingHorizontal: 0 }}>
        <MonthHeader {...headerProps} />
      </SurfaceCard>
      <LabeledButton
        variant="outlined"
        label={t('prayer.calendar.openToday')}
        onPress={() => navigate('LiturgicalDay', { date: today })}
      />
      <QuerySection query={monthQuery}>
        {({ items }) => (
          <ListGroup>
            {items.map((day) => (
              <DayRow key={day.date} day={day} isToday={day.date === today} />
            ))}
          </ListGroup>
        )}
      </QuerySection>
    </>
  );
}
