import { useTranslation } from 'react-i18next';

import { AppText, DatedHeading, Divider, StatusLabel, SurfaceCard } from '@/components';
import { DocumentRow } from '@/features/clergy/documents';
import { useToday } from '@/hooks/useClock';
import { formatTimestamp } from '@/i18n/format';
import type { FormationItem } from '@/services/api/generated';
import { capitalizeText } from '@/utils/text';
import { toWarsawTime } from '@/utils/warsawTime';

import { isPastMeeting } from '../formationItems';

export function MeetingCard({ meeting, startsAt }: { meeting: FormationItem; startsAt: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const { title, place, description, fileUrl } = meeting;

  return (
    <SurfaceCard>
      <DatedHeading date={toWarsawTime(startsAt).date} title={title}>
        <AppText variant="bodySmall" color="textSecondary">
          {[capitalizeText(formatTimestamp(startsAt, today)), place].filter(Boolean).join('\n')}
        </AppText>
        {isPastMeeting(meeting, today) && (
          <StatusLabel tone="neutral" label={t('clergy.formation.past')} />
        )}
      </DatedHeading>
      {description ? <AppText variant="bodySmall">{description}</AppText> : null}
      {fileUrl ? (
        <>
          <Divider />
          <DocumentRow title={title} fileUrl={fileUrl} label={t('clergy.formation.handout')} />
        </>
      ) : null}
    </SurfaceCard>
  );
}
