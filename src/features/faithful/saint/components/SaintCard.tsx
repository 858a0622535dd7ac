import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ArchIcon, ListGroup, ListRow } from '@/components';
import type { DayBundle } from '@/services/api/generated';

import { useSaintOfDay } from '../saintChoiceStore';
import { joinSaintNames } from '../saintNames';

function useCardText(bundle: DayBundle) {
  const { t } = useTranslation();
  const saint = useSaintOfDay(bundle);
  const [firstOption] = bundle.saints;
  const overline = t('prayer.saint.title');

  if (saint) return { overline, title: saint.name, subtitle: t('prayer.saint.hint') };
  if (!firstOption) return { overline, title: t('prayer.saint.noneToday') };
  return {
    overline: firstOption.rankLabel,
    title: joinSaintNames(bundle.saints, t('prayer.saint.separator')),
    subtitle: t(bundle.saints.length > 1 ? 'prayer.saint.chooser.title' : 'prayer.saint.hint'),
  };
}

export function SaintCard({ bundle }: { bundle: DayBundle }) {
  const { navigate } = useNavigation();
  const cardText = useCardText(bundle);

  return (
    <ListGroup>
      <ListRow
        {...cardText}
        leading={<ArchIcon icon="saint" width={48} />}
        titleVariant="cardTitle"
        onPress={() => navigate('Saint', { date: bundle.day.date })}
      />
    </ListGroup>
  );
}
