import { useTranslation } from 'react-i18next';

import { MessageBanner } from '@/components';
import { useToday } from '@/hooks/useClock';
import { formatDate, formatDateRange, formatTime } from '@/i18n/format';
import type { IntentionPreview, PreviewDay } from '@/services/api/generated';

const MAX_LISTED_START_COUNT = 4;

export function countReplacedIntentions(days: PreviewDay[]): number {
  return days.reduce((total, day) => total + day.replacedCount, 0);
}

function listUnscheduledStarts(days: PreviewDay[]): string[] {
  return days.flatMap(({ date, masses }) =>
    masses
      .filter((mass) => !mass.isScheduled)
      .map((mass) => `${formatDate(date, 'dayMonth')}, ${formatTime(mass.time)}`),
  );
}

/** What a publication will do, and what to check before it. */
export function PreviewSummary({
  preview: { days, intentionCount },
}: {
  preview: IntentionPreview;
}) {
  const { t } = useTranslation();
  const today = useToday();
  const [startDate, endDate] = [days[0]?.date, days.at(-1)?.date];
  if (!startDate || !endDate || intentionCount === 0)
    return (
      <MessageBanner
        tone="warning"
        title={t('parishEditor.preview.emptyTitle')}
        message={t('parishEditor.paste.hint')}
      />
    );

  const starts = listUnscheduledStarts(days);
  const replacedCount = countReplacedIntentions(days);
  const details = [
    `${formatDateRange({ startDate, endDate })} ${endDate.slice(0, 4)}`,
    replacedCount > 0 && t('parishEditor.preview.replaced', { count: replacedCount }),
  ];

  return (
    <>
      <MessageBanner
        tone="success"
        title={t('parishEditor.preview.intentionCount', { count: intentionCount })}
        message={details.filter(Boolean).join('\n')}
      />
      {endDate < today && (
        <MessageBanner
          tone="warning"
          title={t('parishEditor.preview.pastTitle')}
          message={t('parishEditor.preview.pastMessage')}
        />
      )}
      {starts.length > 0 && (
        <MessageBanner
          tone="warning"
          icon="clock"
          title={t('parishEditor.preview.unscheduled', { count: starts.length })}
          message={[
            ...(starts.length <= MAX_LISTED_START_COUNT ? starts : []),
            t('parishEditor.preview.unscheduledMessage'),
          ].join('\n')}
        />
      )}
    </>
  );
}
