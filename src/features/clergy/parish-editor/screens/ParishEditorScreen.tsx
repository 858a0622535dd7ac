import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  HeroScreen,
  HeroSkeleton,
  Screen,
  ScreenHeader,
  ScreenScroll,
  SegmentedControl,
  SurfaceCard,
} from '@/components';
import { getHeroColor, ParishHero } from '@/features/faithful/parishes';
import { useToday } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { useRouteDate } from '@/hooks/useRouteDate';
import { spacing } from '@/theme';
import type { ClergyScreenProps } from '@/types/routes/clergy';
import { getWeekStart } from '@/utils/dates';

import { AnnouncementsTab } from '../components/AnnouncementsTab';
import { HoursTab } from '../components/HoursTab';
import { IntentionsTab } from '../components/IntentionsTab';
import { useEditableParishQuery, useUnconfirmedFeastCount } from '../hooks/useEditableParish';
import { useEditorContent } from '../hooks/useEditorContent';

const TABS = ['announcements', 'intentions', 'hours'] as const;

export function ParishEditorScreen({ navigation, route }: ClergyScreenProps<'ParishEditor'>) {
  const { t } = useTranslation();
  const { parishId } = route.params;
  const { isLargeText } = useLayout();
  const today = useToday();
  const routeDate = useRouteDate(route.params.date);
  const feastCount = useUnconfirmedFeastCount(parishId);
  const query = useEditableParishQuery(parishId);
  const { data: content, fallback } = useEditorContent({
    query,
    requiresConnection: true,
    skeleton: <HeroSkeleton />,
  });
  if (!content)
    return (
      <Screen>
        <ScreenHeader title={t('parishEditor.title')} />
        <ScreenScroll>{fallback}</ScreenScroll>
      </Screen>
    );

  const tab = TABS.find((name) => name === route.params.tab) ?? 'announcements';
  const tabOptions = TABS.map((value) => ({
    value,
    label:
      t(`parishEditor.tabs.${value}`) +
      (value === 'hours' && feastCount > 0 ? ` (${feastCount})` : ''),
  }));

  return (
    <HeroScreen
      hero={
        <ParishHero
          parish={content.parish}
          subtitle={t('parishEditor.subtitle')}
          header={<ScreenHeader />}
        />
      }
      overlap={isLargeText ? -spacing.sm : undefined}
      statusBarColor={getHeroColor(parishId)}
      onRefresh={query.refetch}
    >
      <SurfaceCard isRaised style={styles.tabs}>
        <SegmentedControl
          label={t('parishEditor.title')}
          options={tabOptions}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      </SurfaceCard>
      {tab === 'announcements' && <AnnouncementsTab announcements={content.announcements} />}
      {tab === 'intentions' && (
        <IntentionsTab
          content={content}
          date={routeDate < getWeekStart(today) ? today : routeDate}
          onSelectDate={(date) => navigation.setParams({ date })}
        />
      )}
      {tab === 'hours' && <HoursTab content={content} />}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ tabs: { padding: spacing.xs } });
