import { useTranslation } from 'react-i18next';

import {
  HeroScreen,
  LabeledButton,
  MessageBanner,
  MissingItemScreen,
  ScreenFooter,
  ScreenHeader,
} from '@/components';
import { ParishClergy } from '@/features/faithful/clergy-directory';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';
import type { RootScreenProps } from '@/types/navigation';

import { AddressCard } from '../components/AddressCard';
import { ContactActions } from '../components/ContactActions';
import { getHeroColor, ParishHero } from '../components/ParishHero';
import { ParishOffice } from '../components/ParishOffice';
import { ParishSchedule } from '../components/ParishSchedule';
import { ParishStreamCard } from '../components/ParishStreamCard';
import { useParishQuery } from '../hooks/useParishQueries';
import { useParishRefresh } from '../hooks/useParishRefresh';
import { setMyParishId, useMyParishId } from '../myParishStore';

function MyParishAction({ parishId }: { parishId: number }) {
  const { t } = useTranslation();
  const isMyParish = useMyParishId() === parishId;

  if (isMyParish) return <MessageBanner tone="success" title={t('parishes.detail.isMyParish')} />;
  return (
    <LabeledButton
      icon="church"
      isIconFilled
      label={t('parishes.detail.setMyParish')}
      onPress={() => setMyParishId(parishId)}
    />
  );
}

export function ParishDetailScreen({ route }: RootScreenProps<'ParishDetail'>) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const refreshParish = useParishRefresh();
  const query = useParishQuery(route.params.parishId);
  const parish = query.data;
  if (!parish) return <MissingItemScreen title={t('parishes.detail.title')} query={query} />;

  const deanery = parish.deanery && t('parishes.detail.deanery', { name: parish.deanery });
  const subtitle = [parish.town !== parish.deanery && parish.town, deanery]
    .filter(Boolean)
    .join(' · ');
  const myParishAction = <MyParishAction parishId={parish.id} />;

  return (
    <HeroScreen
      hero={<ParishHero parish={parish} subtitle={subtitle} header={<ScreenHeader />} />}
      overlap={isLargeText ? -spacing.sm : undefined}
      statusBarColor={getHeroColor(parish.id)}
      onRefresh={refreshParish}
      footer={!isLargeText && <ScreenFooter>{myParishAction}</ScreenFooter>}
    >
      {!isLargeText && <ContactActions parish={parish} />}
      <ParishSchedule parish={parish} hasHeading />
      {/* At large text, these would leave the first screen without a Mass time. */}
      {isLargeText && (
        <>
          <ContactActions parish={parish} caption={subtitle} />
          {myParishAction}
        </>
      )}
      {parish.streamUrl ? <ParishStreamCard parishId={parish.id} /> : null}
      <AddressCard parish={parish} />
      <ParishOffice parish={parish} />
      <ParishClergy parishId={parish.id} />
    </HeroScreen>
  );
}
