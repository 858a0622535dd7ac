import { useTranslation } from 'react-i18next';

import {
  ArchHero,
  CachedBanner,
  HERO_OVERLAP,
  HeroScreen,
  MissingItemScreen,
  Paragraphs,
  SurfaceCard,
} from '@/components';
import type { RootScreenProps } from '@/types/navigation';

import { getExplanationPalette } from '../components/ExplanationRow';
import { useExplanationsQuery } from '../hooks/useExplanationsQuery';

export function ExplanationScreen({ route }: RootScreenProps<'Explanation'>) {
  const { t } = useTranslation();
  const explanationsQuery = useExplanationsQuery();
  const explanation = explanationsQuery.data?.items.find(
    ({ id }) => id === route.params.explanationId,
  );
  const screenTitle = t('prayer.explanations.detailTitle');
  if (!explanation) return <MissingItemScreen title={screenTitle} query={explanationsQuery} />;

  return (
    <HeroScreen
      hero={
        <ArchHero
          screenTitle={screenTitle}
          title={explanation.title}
          subtitle={explanation.passageRef}
          icon="book-open"
          palette={getExplanationPalette(explanation)}
          overlap={HERO_OVERLAP}
        />
      }
    >
      <CachedBanner query={explanationsQuery} />
      <SurfaceCard isRaised>
        <Paragraphs text={explanation.body} isReading selectable />
      </SurfaceCard>
    </HeroScreen>
  );
}
