import { useTranslation } from 'react-i18next';

import {
  ArchHero,
  CachedBanner,
  HeroScreen,
  LabeledButton,
  MissingItemScreen,
  Paragraphs,
  SectionHeader,
} from '@/components';
import { MyParishContactCard, MyParishSickCallCard } from '@/features/faithful/my-parish';
import { spacing } from '@/theme';
import type { RootScreenProps } from '@/types/navigation';

import { SACRAMENT_ARTWORK } from '../artwork';
import { DocumentChecklist } from '../components/DocumentChecklist';
import { useSacramentsQuery } from '../hooks/useSacramentsQuery';

export function SacramentScreen({ route, navigation }: RootScreenProps<'Sacrament'>) {
  const { t } = useTranslation();
  const sacramentsQuery = useSacramentsQuery();
  const guide = sacramentsQuery.data?.items.find(({ id }) => id === route.params.sacramentId);
  const screenTitle = t('common.more.sacraments');
  if (!guide) return <MissingItemScreen title={screenTitle} query={sacramentsQuery} />;

  const isUrgent = guide.id === 'anointing';
  const contactSection = (
    <>
      <SectionHeader title={t('prayer.sacraments.contact')} />
      <Paragraphs text={guide.contact} selectable />
    </>
  );

  return (
    <HeroScreen
      hero={
        <ArchHero
          screenTitle={screenTitle}
          title={guide.name}
          subtitle={guide.summary}
          {...SACRAMENT_ARTWORK[guide.id]}
        />
      }
      overlap={-spacing.lg}
      onRefresh={sacramentsQuery.refetch}
    >
      <CachedBanner query={sacramentsQuery} />
      {isUrgent && (
        <>
          <MyParishSickCallCard />
          {contactSection}
        </>
      )}
      <SectionHeader title={t('prayer.sacraments.preparation')} />
      <Paragraphs text={guide.preparation} selectable />
      {guide.id === 'penance' && (
        <LabeledButton
          icon="hands-praying"
          label={t('common.more.confession')}
          onPress={() => navigation.navigate('Confession')}
        />
      )}
      <DocumentChecklist guide={guide} />
      {!isUrgent && (
        <>
          {contactSection}
          <MyParishContactCard />
        </>
      )}
    </HeroScreen>
  );
}
