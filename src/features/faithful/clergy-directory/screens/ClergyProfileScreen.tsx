import { useTranslation } from 'react-i18next';

import {
  AppText,
  CachedBanner,
  HeroScreen,
  ListGroup,
  ListRow,
  MissingItemScreen,
  SectionHeader,
  SurfaceCard,
} from '@/components';
import { formatDate } from '@/i18n/format';
import type { RootScreenProps } from '@/types/navigation';

import { ProfileHero } from '../components/ProfileHero';
import { useClergyQuery } from '../hooks/useClergyQuery';

// A leap year, so that a name day on 29 February formats.
const NAME_DAY_YEAR = 2028;

export function ClergyProfileScreen({ navigation, route }: RootScreenProps<'ClergyProfile'>) {
  const { t } = useTranslation();
  const query = useClergyQuery();
  const person = query.data?.items.find((item) => item.id === route.params.clergyId);
  if (!person) return <MissingItemScreen title={t('common.more.clergy')} query={query} />;

  const { parishId } = person;

  return (
    <HeroScreen hero={<ProfileHero person={person} />} onRefresh={query.refetch}>
      <ListGroup>
        {parishId !== null && (
          <ListRow
            icon="church"
            title={person.parishName ?? ''}
            titleVariant="label"
            subtitle={person.parishTown ?? undefined}
            onPress={() => navigation.navigate('ParishDetail', { parishId })}
          />
        )}
        <ListRow
          icon="gift"
          title={t('parishes.clergy.nameDay')}
          titleVariant="label"
          subtitle={formatDate(`${NAME_DAY_YEAR}-${person.nameDay}`, 'dayMonth')}
        />
      </ListGroup>
      <CachedBanner query={query} />
      {person.bio ? (
        <SurfaceCard>
          <SectionHeader variant="overline" title={t('parishes.clergy.biography')} />
          <AppText selectable accessibilityLanguage="pl">
            {person.bio}
          </AppText>
        </SurfaceCard>
      ) : null}
    </HeroScreen>
  );
}
