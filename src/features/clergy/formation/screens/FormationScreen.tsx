import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList, Screen, ScreenHeader, SegmentedControl } from '@/components';
import { useToday } from '@/hooks/useClock';
import { listFormationItems, type FormationKind } from '@/services/api/generated';
import { usePrivateQuery } from '@/services/session/privateRequests';

import { MaterialCard } from '../components/MaterialCard';
import { MeetingCard } from '../components/MeetingCard';
import { selectFormationItems } from '../formationItems';

const KINDS: FormationKind[] = ['meeting', 'material'];

export function FormationScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const formationQuery = usePrivateQuery(['formation'], listFormationItems);
  const [kind, setKind] = useState<FormationKind>('meeting');

  return (
    <Screen>
      <ScreenHeader title={t('clergy.formation.title')} />
      <QueryList
        query={formationQuery}
        requiresConnection
        header={
          <SegmentedControl
            label={t('clergy.formation.title')}
            options={KINDS.map((value) => ({ value, label: t(`clergy.formation.${value}.tab`) }))}
            value={kind}
            onChange={setKind}
          />
        }
        items={selectFormationItems(formationQuery.data?.items ?? [], kind, today)}
        getKey={(item) => item.id}
        renderItem={(item) =>
          item.startsAt ? (
            <MeetingCard meeting={item} startsAt={item.startsAt} />
          ) : (
            <MaterialCard material={item} />
          )
        }
        empty={{
          icon: 'graduation-cap',
          title: t(`clergy.formation.${kind}.emptyTitle`),
          message: t('clergy.formation.emptyMessage'),
        }}
      />
    </Screen>
  );
}
