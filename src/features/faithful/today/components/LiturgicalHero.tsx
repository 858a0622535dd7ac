import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, ColorSwatch, GradientSurface, HERO_OVERLAP, RadiantRose } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { formatDate } from '@/i18n/format';
import { liturgicalColors, spacing, useTheme, type LiturgicalColorName } from '@/theme';

const ROSE_SIZE = 232;
const TEXT_INSET = 20;
const MAX_SHORT_NAME_LENGTH = 40;
// Longer words do not fit beside the rose in the large style.
const LONG_WORD = /\S{13}/;

interface LiturgicalHeroProps {
  date: string;
  name: string;
  color: LiturgicalColorName;
  note?: string;
}

export function LiturgicalHero({ date, name, color, note }: LiturgicalHeroProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { width, fontScale, isLargeText, isShort } = useLayout();
  const { heroGradient, onHero, onHeroAccent } = liturgicalColors[color][useTheme().scheme];
  const hasRose = !(isLargeText && isShort);
  const isLongName = name.length > MAX_SHORT_NAME_LENGTH || LONG_WORD.test(name);
  // The text keeps its width, and the rose moves off the edge on a narrow screen.
  const textWidth = Math.max(204 * fontScale, width - 186);
  const rosePosition = isLargeText
    ? { top: top - 150, right: -30 }
    : { top: top + 4, left: TEXT_INSET + textWidth + 6 };

  return (
    <GradientSurface
      colors={heroGradient}
      style={[
        styles.hero,
        { minHeight: top + 243, paddingTop: top + (isLargeText && hasRose ? 92 : 20) },
      ]}
    >
      {hasRose && (
        <RadiantRose size={ROSE_SIZE} palette={color} style={[styles.rose, rosePosition]} />
      )}
      <View style={[styles.text, !isLargeText && { width: textWidth }]}>
        <AppText variant="overline" style={{ color: onHeroAccent }}>
          {formatDate(date, 'full')}
        </AppText>
        <AppText
          role="heading"
          variant={isLongName ? 'title' : 'heroTitle'}
          style={{ color: onHero }}
        >
          {name}
        </AppText>
        {note ? (
          <AppText variant="badge" style={{ color: onHeroAccent }}>
            {note}
          </AppText>
        ) : null}
        <View style={styles.colorRow}>
          <ColorSwatch color={color} size={18} borderColor={onHero} />
          <AppText variant="label" style={[styles.colorName, { color: onHero }]}>
            {t(`common.liturgicalColor.${color}`)}
          </AppText>
        </View>
      </View>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'center',
    paddingHorizontal: TEXT_INSET,
    paddingBottom: HERO_OVERLAP + 20,
  },
  rose: { position: 'absolute' },
  text: { gap: 10 },
  colorRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  colorName: { flexShrink: 1 },
});
