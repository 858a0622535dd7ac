import { useTranslation } from 'react-i18next';

import { HeroScreen, HeroSkeleton, SegmentedControl, useQueryContent } from '@/components';
import {
  ContactActions,
  formatAddress,
  getHeroColor,
  ParishHero,
  ParishOffice,
  ParishSchedule,
  ParishStreamCard,
  useMyParishId,
  useParishQuery,
  useParishRefresh,
} from '@/features/faithful/parishes';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';
import type { TabScreenProps } from '@/types/navigation';

import { AnnouncementsSection } from '../components/AnnouncementsSection';
import { ChangeParishButton } from '../components/ChangeParishButton';
import { IntentionsSection } from '../components/IntentionsSection';
import { NoParishPage } from '../components/NoParishPage';

const SECTIONS = ['masses', 'intentions', 'announcements'] as const;

function ParishPage({
  parishId,
  navigation,
  route,
}: TabScreenProps<'MyParish'> & { parishId: number }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const refreshParish = useParishRefresh();
  const query = useParishQuery(parishId);
  const { data: parish, fallback } = useQueryContent({ query, skeleton: <HeroSkeleton /> });
  if (!parish) return <NoParishPage fallback={fallback} />;

  const section = SECTIONS.find((name) => name === route.params?.section) ?? 'masses';

  return (
    <HeroScreen
      hero={
        <ParishHero
          parish={parish}
          subtitle={formatAddress(parish)}
          header={<ChangeParishButton />}
        />
      }
      overlap={isLargeText ? -spacing.sm : undefined}
      statusBarColor={getHeroColor(parishId)}
      onRefresh={refreshParish}
    >
      {!isLargeText && <ContactActions parish={parish} />}
      <SegmentedControl
        label={t('parishes.myParish.title')}
        options={SECTIONS.map((value) => ({
          value,
          label: t(`parishes.myParish.section.${value}`),
        }))}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
      {section === 'masses' && <ParishSchedule parish={parish} />}
      {section === 'intentions' && <IntentionsSection parishId={parishId} />}
      {section === 'announcements' && <AnnouncementsSection parishId={parishId} />}
      {/* At large text, this card would leave the first screen without a Mass time. */}
      {isLargeText && <ContactActions parish={parish} caption={formatAddress(parish)} />}
      {section === 'masses' && (
        <>
          {parish.streamUrl ? <ParishStreamCard parishId={parishId} /> : null}
          <ParishOffice parish={parish} />
        </>
      )}
    </HeroScreen>
  );
}

export function MyParishScreen(screenProps: TabScreenProps<'MyParish'>) {
  const parishId = useMyParishId();
  if (parishId === undefined) return <NoParishPage />;
  return <ParishPage key={parishId} parishId={parishId} {...screenProps} />;
}
