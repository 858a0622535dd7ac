import { useTranslation } from 'react-i18next';

import {
  ArchHero,
  CachedBanner,
  DocumentActions,
  HERO_OVERLAP,
  HeroScreen,
  ScreenFooter,
  type QueryState,
} from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { formatDate } from '@/i18n/format';
import type { DayBundle, Saint } from '@/services/api/generated';

import { useSaintOfDay } from '../saintChoiceStore';
import { SaintChooser } from './SaintChooser';
import { SaintOptionCard } from './SaintOptionCard';
import { SaintText } from './SaintText';

function SaintActions({ saint }: { saint: Saint }) {
  const { t } = useTranslation();
  const sections = [
    { heading: t('prayer.saint.message'), text: saint.message },
    { heading: t('prayer.saint.prayer'), text: saint.prayer },
  ];
  return (
    <DocumentActions
      textDocument={{ title: saint.name, subtitle: saint.title ?? undefined, sections }}
    />
  );
}

export function SaintPage({ bundle, query }: { bundle: DayBundle; query: QueryState<DayBundle> }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const saint = useSaintOfDay(bundle);
  const { day } = bundle;
  const actions = saint?.message ? <SaintActions saint={saint} /> : null;

  return (
    <HeroScreen
      hero={
        <ArchHero
          screenTitle={t('prayer.saint.title')}
          overline={formatDate(day.date, 'dayMonth')}
          title={saint?.name ?? day.name}
          subtitle={saint?.title}
          icon="saint"
          palette="gold"
          overlap={HERO_OVERLAP}
        />
      }
      onRefresh={query.refetch}
      footer={actions && !isLargeText && <ScreenFooter>{actions}</ScreenFooter>}
    >
      <SaintChooser bundle={bundle} />
      <CachedBanner query={query} />
      {saint ? (
        <SaintText saint={saint} />
      ) : (
        bundle.saints.map((option) => (
          <SaintOptionCard key={option.id} date={day.date} saint={option} />
        ))
      )}
      {isLargeText && actions}
    </HeroScreen>
  );
}
