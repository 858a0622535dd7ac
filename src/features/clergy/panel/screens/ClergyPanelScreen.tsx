import { useQueryClient } from '@tanstack/react-query';

import { HERO_OVERLAP, HeroScreen, SkeletonGroup, useQueryContent } from '@/components';
import { ObligationReminder, usePendingObligations } from '@/features/clergy/obligations';
import { SignOutButton } from '@/features/clergy/sign-in';
import { PRIVATE_QUERY_KEY } from '@/services/session/sessionStore';
import { useEditableParishId, useProfileQuery } from '@/services/session/useProfileQuery';
import { spacing } from '@/theme';
import type { ClergyScreenProps } from '@/types/routes/clergy';

import { PanelHero } from '../components/PanelHero';
import { PanelTile, PanelTileSkeleton } from '../components/PanelTile';
import { ParishEditorTile } from '../components/ParishEditorTile';
import { TileGrid } from '../components/TileGrid';
import { useTileBadges } from '../hooks/useTileBadges';

export function ClergyPanelScreen({ navigation }: ClergyScreenProps<'ClergyPanel'>) {
  const queryClient = useQueryClient();
  const profileQuery = useProfileQuery();
  const parishId = useEditableParishId();
  const badges = useTileBadges();
  const [urgentObligation] = usePendingObligations();
  const refetchPanel = () => queryClient.invalidateQueries({ queryKey: [PRIVATE_QUERY_KEY] });
  const { data: profile, fallback } = useQueryContent({
    query: { ...profileQuery, refetch: refetchPanel },
    requiresConnection: true,
    skeleton: (
      <SkeletonGroup>
        <TileGrid
          renderTile={(_, isFullWidth) => <PanelTileSkeleton isFullWidth={isFullWidth} />}
        />
      </SkeletonGroup>
    ),
  });
  const hasGreeting = profile !== undefined || profileQuery.isFetching;

  return (
    <HeroScreen
      hero={<PanelHero name={profile?.name} hasGreeting={hasGreeting} />}
      overlap={hasGreeting ? HERO_OVERLAP : -spacing.lg}
      onRefresh={refetchPanel}
    >
      {profile && urgentObligation && (
        <ObligationReminder
          obligation={urgentObligation}
          onPress={() => navigation.navigate('Obligations')}
        />
      )}
      {profile && parishId !== null && (
        <ParishEditorTile
          parishId={parishId}
          onPress={() => navigation.navigate('ParishEditor', { parishId })}
        />
      )}
      {fallback ?? (
        <TileGrid
          renderTile={(tile, isFullWidth) => (
            <PanelTile
              tile={tile}
              badge={badges[tile.route]}
              isFullWidth={isFullWidth}
              onPress={() => navigation.navigate(tile.route)}
            />
          )}
        />
      )}
      <SignOutButton />
    </HeroScreen>
  );
}
