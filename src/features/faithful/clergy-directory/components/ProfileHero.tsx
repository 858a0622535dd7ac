import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  ClergyAvatar,
  GradientSurface,
  HERO_OVERLAP,
  RoseWindow,
  ScreenHeader,
} from '@/components';
import type { Clergy } from '@/services/api/generated';
import { motif, radius, spacing } from '@/theme';
import { capitalizeText } from '@/utils/text';

export function ProfileHero({ person }: { person: Clergy }) {
  const { top } = useSafeAreaInsets();

  return (
    <GradientSurface style={{ paddingTop: top }}>
      <ScreenHeader />
      <View style={styles.portrait}>
        <RoseWindow size={184} palette={person.role === 'bishop' ? 'violet' : 'navy'} />
        <View style={styles.avatar}>
          <ClergyAvatar name={person.name} photoUrl={person.photoUrl} size={96} />
        </View>
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="headline" color="onBrand" align="center">
          {person.name}
        </AppText>
        <AppText variant="quote" color="onBrandAccent" align="center">
          {capitalizeText(person.title)}
        </AppText>
      </View>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  portrait: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -spacing.xxxl,
  },
  avatar: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: motif.stroke,
    borderRadius: radius.full,
  },
  text: {
    paddingHorizontal: spacing.screenPadding,
    paddingTop: spacing.md,
    paddingBottom: HERO_OVERLAP + spacing.lg,
  },
});
