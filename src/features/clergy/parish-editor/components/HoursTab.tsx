import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, ModalSheet, MonthGrid, SectionHeader } from '@/components';
import { useToday } from '@/hooks/useClock';
import type { EditableParish } from '@/services/api/generated';
import type { ClergyNavigation } from '@/types/routes/clergy';

import { DayHoursCard } from './DayHoursCard';

export function HoursTab({ content: { parish, days } }: { content: EditableParish }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation<ClergyNavigation>();
  const today = useToday();
  const [month, setMonth] = useState(today);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const editDay = (date: string) => {
    setIsCalendarOpen(false);
    navigate('DayHours', { parishId: parish.id, date });
  };

  return (
    <>
      <ListGroup>
        <ListRow
          icon="calendar-dots"
          title={t('parishEditor.hours.changeDay')}
          titleVariant="label"
          subtitle={t('parishEditor.hours.changeDayHint')}
          onPress={() => setIsCalendarOpen(true)}
        />
      </ListGroup>
      <SectionHeader title={t('parishEditor.hours.upcoming')} />
      {days.length === 0 && (
        <ListGroup>
          <ListRow
            icon="check-circle"
            title={t('parishEditor.hours.emptyTitle')}
            titleVariant="label"
            subtitle={t('parishEditor.hours.emptyMessage')}
          />
        </ListGroup>
      )}
      {days.map((day) => (
        <DayHoursCard key={day.date} day={day} parish={parish} onEdit={() => editDay(day.date)} />
      ))}
      <ModalSheet
        title={t('parishEditor.hours.pickDay')}
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
      >
        <MonthGrid
          month={month}
          onMonthChange={setMonth}
          minDate={today}
          selectedDate={undefined}
          onSelectDate={editDay}
        />
      </ModalSheet>
    </>
  );
}
