import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';
import { motif, spacing, type PaletteName } from '@/theme';

import type { IconName } from '../icons/Icon';
import { ArchTile } from '../motif/ArchTile';
import { LightRays } from '../motif/LightRays';
import { RoseOutline } from '../motif/RoseWindow';
import { AppText } from '../text/AppText';
import { GradientSurface } from './GradientSurface';
import { ScreenHeader } from './ScreenHeader';

const ARCH_WIDTH = 108;
// A longer title, or one with a longer word, does not fit beside the arch in the large style.
const LONG_TITLE = /.{28}|\S{13}/;

interface ArchHeroProps {
  screenTitle: string;
  overline?: string;
  title: string;
  subtitle?: string | null;
  icon: IconName;
  palette: PaletteName;
  /** How far the next card covers the hero. */
  overlap?: number;
}

/** A navy hero with the screen header and a stained-glass arch, for `HeroScreen`. */
export function ArchHero({
  screenTitle,
  overline,
  title,
  subtitle,
  icon,
  palette,
  overlap = 0,
}: ArchHeroProps) {
  const { top } = useSafeAreaInsets();
  const { isCompact, isLargeText } = useLayout();
  const isTitleSmall = LONG_TITLE.test(title) || isCompact;

  return (
    <GradientSurface style={{ paddingTop: top, paddingBottom: overlap + spacing.xl }}>
      <View style={styles.header}>
        <ScreenHeader title={screenTitle} titleColor="onBrand" />
      </View>
      <View style={styles.row}>
        <View style={styles.text}>
          {overline ? (
            <AppText variant="overline" color="onBrandAccent">
              {overline}
            </AppText>
          ) : null}
          <AppText role="heading" variant={isTitleSmall ? 'title' : 'heroTitle'} color="onBrand">
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant={overline ? 'bodySmall' : 'quote'}
              color={overline ? 'onBrandSecondary' : 'onBrandAccent'}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {!isLargeText && (
          <View style={styles.artwork}>
            <LightRays color={motif.palette[palette].middle} glowRadius={ARCH_WIDTH * 1.2} />
            <View style={styles.outline}>
              <RoseOutline size={ARCH_WIDTH * 1.9} color={motif.stroke} opacity={0.22} />
            </View>
            <ArchTile icon={icon} palette={palette} width={isCompact ? 76 : ARCH_WIDTH} />
          </View>
        )}
      </View>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md, paddingHorizontal: 20 },
  text: { flex: 1, gap: spacing.xs, paddingTop: spacing.sm, zIndex: 1 },
  artwork: {
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -spacing.xl,
    marginRight: spacing.xs,
    pointerEvents: 'none',
  },
  outline: { position: 'absolute' },
});
