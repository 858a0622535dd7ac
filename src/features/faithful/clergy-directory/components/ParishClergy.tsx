import { useTranslation } from 'react-i18next';

import { ListGroup, SectionHeader } from '@/components';
import type { Clergy } from '@/services/api/generated';

import { useClergyQuery } from '../hooks/useClergyQuery';
import { ClergyRow } from './ClergyRow';

function isPastor(person: Clergy): boolean {
  return /proboszcz/i.test(person.title);
}

export function ParishClergy({ parishId }: { parishId: number }) {
  const { t } = useTranslation();
  const clergy = (useClergyQuery().data?.items ?? [])
    .filter((person) => person.parishId === parishId)
    .sort((first, second) => Number(isPastor(second)) - Number(isPastor(first)));
  if (clergy.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('parishes.clergy.parishClergy')} />
      <ListGroup>
        {clergy.map((person) => (
          <ClergyRow key={person.id} person={person} isParishHidden />
        ))}
      </ListGroup>
    </>
  );
}
