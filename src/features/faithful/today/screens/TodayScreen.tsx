import { useTranslation } from 'react-i18next';

import {
  CachedBanner,
  HeroScreen,
  Screen,
  ScreenScroll,
  TabHeader,
  useQueryContent,
} from '@/components';
import { useDayBundleQuery } from '@/features/faithful/day-bundles';
import { ResolutionCard } from '@/features/faithful/lectio';
import { NextMassCard } from '@/features/faithful/my-parish';
import { useMyParishId } from '@/features/faithful/parishes';
import { SaintCard, useChosenSaint } from '@/features/faithful/saint';
import { useToday } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { liturgicalColors, useTheme } from '@/theme';
import { getWeekday } from '@/utils/dates';

import { GospelCard } from '../components/GospelCard';
import { HolyDayCard } from '../components/HolyDayCard';
import { LiturgicalHero } from '../components/LiturgicalHero';
import { PrayerTiles } from '../components/PrayerTiles';
import { TodaySkeleton } from '../components/TodaySkeleton';

export function TodayScreen() {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const today = useToday();
  const bundleQuery = useDayBundleQuery(today);
  const { data: bundle, fallback } = useQueryContent({
    query: bundleQuery,
    skeleton: <TodaySkeleton />,
  });
  const chosenSaint = useChosenSaint(bundle);
  const hasFailed = Boolean(bundleQuery.error);
  const hasParish = useMyParishId() !== undefined;
  // Two rows of tiles would push the Mass time far off the screen.
  const isNextMassFirst = useLayout().isCompact && hasParish;
  if (!bundle)
    return (
      <Screen>
        {hasFailed && <TabHeader title={t('common.tabs.today')} />}
        <ScreenScroll>
          {/* Mass times are cached apart from the day, so they can still be known. */}
          {hasFailed && hasParish && <NextMassCard />}
          {fallback}
        </ScreenScroll>
      </Screen>
    );

  const { day } = bundle;
  const { color, rankLabel } = chosenSaint ?? day;
  const { statusBarStyle, heroGradient } = liturgicalColors[color][scheme];
  const isRankInName = !chosenSaint && (day.rank === 'weekday' || day.name.includes(rankLabel));
  const isWeekdayObligation = day.isHolyDayOfObligation && getWeekday(today) !== 0;
  const notes = [!isRankInName && rankLabel, isWeekdayObligation && t('liturgy.today.obligation')];

  return (
    <HeroScreen
      hero={
        <LiturgicalHero
          date={today}
          name={chosenSaint?.celebrationName ?? day.name}
          color={color}
          note={notes.filter(Boolean).join('\n')}
        />
      }
      statusBarStyle={statusBarStyle}
      statusBarColor={heroGradient[0]}
      onRefresh={bundleQuery.refetch}
    >
      <GospelCard bundle={bundle} />
      <CachedBanner query={bundleQuery} />
      {bundle.holyDay && <HolyDayCard holyDay={bundle.holyDay} />}
      {isNextMassFirst && <NextMassCard />}
      <PrayerTiles date={today} />
      <ResolutionCard date={today} />
      <SaintCard bundle={bundle} />
      {!isNextMassFirst && <NextMassCard />}
    </HeroScreen>
  );
}
