import { useTranslation } from 'react-i18next';

import { AppText, DatedHeading, StatusLabel, SurfaceCard } from '@/components';
import type { Obligation } from '@/services/api/generated';

import { DueDateText } from './DueDateText';

const STATE_STYLES = {
  due: { tone: 'warning', icon: 'clock' },
  overdue: { tone: 'danger', icon: 'alarm' },
  done: { tone: 'success', icon: 'check-circle' },
} as const;

export function ObligationCard({ obligation }: { obligation: Obligation }) {
  const { t } = useTranslation();
  const { title, description, dueDate, state } = obligation;

  return (
    <SurfaceCard>
      <DatedHeading date={dueDate} title={title}>
        <DueDateText obligation={obligation} />
        <StatusLabel label={t(`clergy.obligations.states.${state}`)} {...STATE_STYLES[state]} />
      </DatedHeading>
      {description ? <AppText variant="bodySmall">{description}</AppText> : null}
    </SurfaceCard>
  );
}
