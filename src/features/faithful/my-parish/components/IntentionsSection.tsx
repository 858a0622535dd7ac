import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  LabeledButton,
  ListGroup,
  ListRow,
  QuerySection,
  TextSkeleton,
  WeekStrip,
} from '@/components';
import { TimeChip, useIntentionsQuery } from '@/features/faithful/parishes';
import { useNow, useToday } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { formatTime } from '@/i18n/format';
import type { Intention } from '@/services/api/generated';
import { spacing } from '@/theme';
import { addDays, getWeekStart } from '@/utils/dates';
import { isUpcoming } from '@/utils/massOccurrences';

function DayIntentions({ intentions }: { intentions: Intention[] }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const now = useNow();
  const times = [...new Set(intentions.map((intention) => intention.time))];
  const nextTime = intentions.find((item) => item.date === now.date && isUpcoming(item, now))?.time;

  return (
    <ListGroup>
      {times.length === 0 && (
        <ListRow
          icon="candle"
          title={t('parishes.intentions.emptyTitle')}
          titleVariant="label"
          subtitle={t('parishes.intentions.emptyMessage')}
        />
      )}
      {times.map((time) => (
        <View key={time} style={[styles.mass, !isLargeText && styles.row]}>
          <TimeChip label={formatTime(time)} isHighlighted={time === nextTime} />
          <View style={styles.texts}>
            {intentions
              .filter((intention) => intention.time === time)
              .map((intention) => (
                <AppText key={intention.id} variant="bodySmall" accessibilityLanguage="pl">
                  {intention.text}
                </AppText>
              ))}
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

export function IntentionsSection({ parishId }: { parishId: number }) {
  const { t } = useTranslation();
  const today = useToday();
  const query = useIntentionsQuery(parishId);
  const [chosenDate, setChosenDate] = useState<string>();
  const monday = getWeekStart(today);
  const nextMonday = addDays(monday, 7);
  const selectedDate = chosenDate && chosenDate >= monday ? chosenDate : today;
  const isNextWeek = selectedDate >= nextMonday;

  return (
    <QuerySection query={query} skeleton={<TextSkeleton lineCount={5} />}>
      {({ items }) => (
        <>
          <WeekStrip
            week={selectedDate}
            selectionColor="accent"
            selectedDate={selectedDate}
            onSelectDate={setChosenDate}
          />
          <DayIntentions intentions={items.filter((item) => item.date === selectedDate)} />
          <LabeledButton
            variant="outlined"
            size="small"
            icon={isNextWeek ? 'arrow-left' : 'arrow-right'}
            label={t(isNextWeek ? 'parishes.intentions.thisWeek' : 'common.nextWeek')}
            onPress={() => setChosenDate(isNextWeek ? undefined : nextMonday)}
          />
        </>
      )}
    </QuerySection>
  );
}

const styles = StyleSheet.create({
  mass: { alignItems: 'flex-start', gap: spacing.md, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1, maxWidth: '100%', gap: spacing.sm },
});
