import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, LabeledButton, ListGroup, ListRow, WeekPicker } from '@/components';
import { useToday } from '@/hooks/useClock';
import { formatTime } from '@/i18n/format';
import type { EditableParish } from '@/services/api/generated';
import type { ClergyNavigation } from '@/types/routes/clergy';

import { TimeRow } from './TimeRow';

interface IntentionsTabProps {
  content: EditableParish;
  date: string;
  onSelectDate: (date: string) => void;
}

export function IntentionsTab({ content, date, onSelectDate }: IntentionsTabProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation<ClergyNavigation>();
  const today = useToday();
  const parishId = content.parish.id;
  const intentions = content.intentions.filter((intention) => intention.date === date);

  return (
    <>
      <LabeledButton
        icon="clipboard-text"
        label={t('parishEditor.intentions.pasteWeek')}
        onPress={() => navigate('IntentionPaste', { parishId })}
      />
      <WeekPicker
        week={date}
        minWeek={today}
        onWeekChange={onSelectDate}
        selectionColor="accent"
        selectedDate={date}
        onSelectDate={onSelectDate}
      />
      <ListGroup>
        {intentions.length === 0 && (
          <ListRow
            icon="candle"
            title={t('parishes.intentions.emptyTitle')}
            titleVariant="label"
            subtitle={t('parishEditor.intentions.emptyMessage')}
          />
        )}
        {intentions.map(({ id, time, text }) => (
          <TimeRow
            key={id}
            timeLabel={formatTime(time)}
            onEdit={() => navigate('IntentionForm', { parishId, date, intentionId: id })}
          >
            <AppText variant="bodySmall" accessibilityLanguage="pl">
              {text}
            </AppText>
          </TimeRow>
        ))}
      </ListGroup>
      <LabeledButton
        variant="outlined"
        size="small"
        icon="plus"
        label={t('parishEditor.intentions.add')}
        onPress={() => navigate('IntentionForm', { parishId, date })}
      />
    </>
  );
}
