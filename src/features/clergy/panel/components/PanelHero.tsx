import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, GradientSurface, HERO_OVERLAP, RadiantRose, ScreenHeader } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';

const ROSE_SIZE = 184;
const TEXT_INSET = 20;

export function PanelHero({ name, hasGreeting }: { name?: string; hasGreeting: boolean }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { isCompact } = useLayout();
  const visibleRoseWidth = isCompact ? 44 : 112;

  return (
    <GradientSurface style={{ paddingTop: top }}>
      {hasGreeting && (
        <RadiantRose
          size={ROSE_SIZE}
          style={[styles.rose, { top: top + spacing.xs, right: visibleRoseWidth - ROSE_SIZE }]}
        />
      )}
      <ScreenHeader title={t('clergy.panel.title')} titleColor="onBrand" />
      {hasGreeting ? (
        <View style={[styles.greeting, { paddingRight: visibleRoseWidth + spacing.xs }]}>
          <AppText variant="quote" color="onBrandAccent">
            {t('clergy.panel.greeting')}
          </AppText>
          <AppText variant="headline" color="onBrand">
            {name}
          </AppText>
        </View>
      ) : null}
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  rose: { position: 'absolute' },
  greeting: {
    minHeight: 118,
    paddingLeft: TEXT_INSET,
    paddingTop: spacing.sm,
    paddingBottom: HERO_OVERLAP + TEXT_INSET,
  },
});
