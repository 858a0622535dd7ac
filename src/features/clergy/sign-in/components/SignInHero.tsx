import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, GradientSurface, HERO_OVERLAP, RadiantRose, ScreenHeader } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';

export function SignInHero() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { isCompact } = useLayout();

  return (
    <GradientSurface style={[styles.hero, { paddingTop: top + spacing.lg }]}>
      <RadiantRose size={isCompact ? 96 : 158} style={styles.rose} />
      <AppText role="heading" variant="headline" color="onBrand" align="center">
        {t('clergy.panel.title')}
      </AppText>
      <AppText variant="bodySmall" color="onBrandSecondary" align="center">
        {t('clergy.signIn.subtitle')}
      </AppText>
      <View style={[styles.header, { top }]}>
        <ScreenHeader />
      </View>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    paddingHorizontal: spacing.screenPadding,
    paddingBottom: HERO_OVERLAP + spacing.lg,
  },
  rose: { marginBottom: spacing.md },
  header: { position: 'absolute', left: 0 },
});
