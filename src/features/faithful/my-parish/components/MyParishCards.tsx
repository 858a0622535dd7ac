import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components';
import {
  DevotionHours,
  PhoneRow,
  SickCallRow,
  useMyParishId,
  useParishQuery,
} from '@/features/faithful/parishes';
import type { Parish } from '@/services/api/generated';

import { ChooseParishCard } from './ChooseParishCard';
import { MyParishLink, PendingCard } from './MyParishLink';

type Purpose = 'contact' | 'sickCall' | 'confession';

function CallCard({ parish, title }: { parish: Parish; title: string }) {
  if (!parish.phone) return <MyParishLink title={title} subtitle={parish.name} />;

  return (
    <ListGroup>
      <PhoneRow icon="church" title={title} subtitle={parish.name} phone={parish.phone} />
    </ListGroup>
  );
}

function SickCallCard({ parish }: { parish: Parish }) {
  const { t } = useTranslation();
  const phone = parish.sickCallPhone ?? parish.phone;
  if (!phone) return <MyParishLink title={t('parishes.contact.sickCall')} subtitle={parish.name} />;

  return (
    <ListGroup>
      <SickCallRow phone={phone} />
    </ListGroup>
  );
}

function ChosenParishCard({ parishId, purpose }: { parishId: number; purpose: Purpose }) {
  const { t } = useTranslation();
  const query = useParishQuery(parishId);
  const parish = query.data;

  if (parish === undefined) return <PendingCard query={query} />;
  if (parish === null) return <ChooseParishCard purpose={purpose} />;
  if (purpose === 'sickCall') return <SickCallCard parish={parish} />;
  if (purpose === 'contact')
    return <CallCard parish={parish} title={t('parishes.myParish.office')} />;
  return (
    <DevotionHours
      parishId={parishId}
      kind="confession"
      subtitle={parish.name}
      fallback={<CallCard parish={parish} title={t('parishes.myParish.askAboutConfession')} />}
    />
  );
}

function MyParishCard({ purpose }: { purpose: Purpose }) {
  const parishId = useMyParishId();
  if (parishId === undefined) return <ChooseParishCard purpose={purpose} />;
  return <ChosenParishCard parishId={parishId} purpose={purpose} />;
}

export function MyParishContactCard() {
  return <MyParishCard purpose="contact" />;
}

export function MyParishSickCallCard() {
  return <MyParishCard purpose="sickCall" />;
}

export function MyParishConfessionHours() {
  return <MyParishCard purpose="confession" />;
}
