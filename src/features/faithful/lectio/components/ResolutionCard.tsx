import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, SurfaceCard } from '@/components';

import { useResolution } from '../resolutionStore';

/** Renders nothing while `date` has no resolution. */
export function ResolutionCard({ date }: { date: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const resolution = useResolution(date).trim();
  if (resolution === '') return null;

  return (
    <SurfaceCard onPress={() => navigate('Lectio', { date, step: 'resolution' })}>
      <AppText variant="badge" color="textAccent">
        {t('prayer.lectio.resolution.today')}
      </AppText>
      <AppText variant="quote">{resolution}</AppText>
    </SurfaceCard>
  );
}
