import { useTranslation } from 'react-i18next';

import { AppText } from '@/components';
import { useToday } from '@/hooks/useClock';
import { formatRelativeDate } from '@/i18n/format';
import type { Obligation } from '@/services/api/generated';

export function DueDateText({ obligation }: { obligation: Obligation }) {
  const { t } = useTranslation();
  const date = formatRelativeDate(obligation.dueDate, useToday());
  const isOverdue = obligation.state === 'overdue';

  return (
    <AppText variant="bodySmall" color={isOverdue ? 'danger' : 'textSecondary'}>
      {t(isOverdue ? 'clergy.obligations.wasDue' : 'clergy.obligations.dueOn', { date })}
    </AppText>
  );
}
