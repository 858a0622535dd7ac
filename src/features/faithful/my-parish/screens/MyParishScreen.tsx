import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroScreen, LabeledButton, SegmentedControl, useQueryContent } from '@/components';
import {
  ContactActions,
  formatAddress,
  getHeroColor,
  ParishHero,
  ParishOffice,
  ParishSchedule,
  ParishSkeleton,
  ParishStreamCard,
  useMyParishId,
  useParishQuery,
  useParishRefresh,
} from '@/features/faithful/parishes';
import { spacing } from '@/theme';
import type { TabScreenProps } from '@/types/navigation';

import { AnnouncementsSection } from '../components/AnnouncementsSection';
import { IntentionsSection } from '../components/IntentionsSection';
import { NoParishPage } from '../components/NoParishPage';

const SECTIONS = ['masses', 'intentions', 'announcements'] as const;

function ParishPage({
  parishId,
  navigation,
  route,
}: TabScreenProps<'MyParish'> & { parishId: number }) {
  const { t } = useTranslation();
  const refreshParish = useParishRefresh();
  const query = useParishQuery(parishId);
  const { data: parish, fallback } = useQueryContent({ query, skeleton: <ParishSkeleton /> });
  if (!parish) return <NoParishPage fallback={fallback} />;

  const section = SECTIONS.find((name) => name === route.params?.section) ?? 'masses';
  const changeButton = (
    <View style={styles.header}>
      <LabeledButton
        variant="surface"
        size="pill"
        icon="arrows-left-right"
        label={t('parishes.myParish.change')}
        aria-label={t('parishes.myParish.changeParish')}
        onPress={() => navigation.navigate('ParishCatalogue', { mode: 'pick' })}
      />
    </View>
  );

  return (
    <HeroScreen
      hero={<ParishHero parish={parish} subtitle={formatAddress(parish)} header={changeButton} />}
      statusBarColor={getHeroColor(parishId)}
      onRefresh={refreshParish}
    >
      <ContactActions parish={parish} />
      <SegmentedControl
        label={t('parishes.myParish.title')}
        options={SECTIONS.map((value) => ({
          value,
          label: t(`parishes.myParish.section.${value}`),
        }))}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
      {section === 'masses' && (
        <>
          <ParishSchedule parish={parish} />
          {parish.streamUrl ? <ParishStreamCard parishId={parishId} /> : null}
          <ParishOffice parish={parish} />
        </>
      )}
      {section === 'intentions' && <IntentionsSection parishId={parishId} />}
      {section === 'announcements' && <AnnouncementsSection parishId={parishId} />}
    </HeroScreen>
  );
}

export function MyParishScreen(screenProps: TabScreenProps<'MyParish'>) {
  const parishId = useMyParishId();
  if (parishId === undefined) return <NoParishPage />;
  return <ParishPage key={parishId} parishId={parishId} {...screenProps} />;
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'flex-end',
    paddingHorizontal: spacing.screenPadding,
    paddingTop: spacing.sm,
  },
});
