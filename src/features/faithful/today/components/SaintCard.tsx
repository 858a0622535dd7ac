import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ArchIcon, ListGroup, ListRow } from '@/components';
import type { DayBundle } from '@/services/api/generated';

export function SaintCard({ bundle }: { bundle: DayBundle }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [firstSaint] = bundle.saints;
  const names = bundle.saints.map((saint) => saint.name).join(t('liturgy.today.saintSeparator'));

  return (
    <ListGroup>
      <ListRow
        leading={<ArchIcon icon="saint" width={48} />}
        overline={firstSaint?.isOptional ? firstSaint.rankLabel : t('liturgy.today.saint')}
        title={names || t('liturgy.today.noSaint')}
        titleVariant="cardTitle"
        subtitle={
          firstSaint &&
          t(firstSaint.isOptional ? 'liturgy.today.chooseSaint' : 'liturgy.today.saintHint')
        }
        onPress={() => navigate('Saint', { date: bundle.day.date })}
      />
    </ListGroup>
  );
}
