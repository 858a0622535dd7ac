import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Divider, ListGroup, ListRow, StatusLabel } from '@/components';
import { formatDate, formatTime } from '@/i18n/format';
import type { PreviewDay } from '@/services/api/generated';
import { capitalizeText } from '@/utils/text';

import { TimeRow } from './TimeRow';

export function PreviewDayCard({ day }: { day: PreviewDay }) {
  const { t } = useTranslation();

  return (
    <ListGroup>
      <ListRow
        title={capitalizeText(formatDate(day.date, 'weekdayDayMonth'))}
        titleVariant="cardTitle"
        subtitle={day.caption ?? undefined}
      />
      {day.masses.length === 0 && (
        <ListRow icon="candle" title={t('parishes.intentions.emptyTitle')} />
      )}
      {day.masses.map(({ time, texts, isScheduled }) => (
        <TimeRow key={time} timeLabel={formatTime(time)}>
          {texts.map((text, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <AppText variant="bodySmall" accessibilityLanguage="pl">
                {text}
              </AppText>
            </Fragment>
          ))}
          {!isScheduled && <StatusLabel tone="warning" label={t('parishEditor.preview.noMass')} />}
        </TimeRow>
      ))}
    </ListGroup>
  );
}
