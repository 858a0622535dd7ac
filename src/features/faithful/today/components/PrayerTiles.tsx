import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable, AppText, ArchTile } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';

const MIN_GRID_WIDTH = 190;
const TILES = [
  { route: 'Lectio', labelKey: 'liturgy.today.lectio', icon: 'candle', palette: 'navy' },
  { route: 'Reflection', labelKey: 'liturgy.today.reflection', icon: 'feather', palette: 'green' },
  {
    route: 'LiturgyHelper',
    labelKey: 'liturgy.today.prayers',
    icon: 'hands-praying',
    palette: 'red',
  },
  { route: 'Adoration', labelKey: 'liturgy.today.adoration', icon: 'monstrance', palette: 'gold' },
] as const;

export function PrayerTiles({ date }: { date: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { width, fontScale, isCompact } = useLayout();
  const isList = width / fontScale < MIN_GRID_WIDTH;

  return (
    <View style={styles.grid}>
      {TILES.map(({ route, labelKey, icon, palette }) => (
        <AppPressable
          key={route}
          onPress={() => navigate(route, { date })}
          style={[styles.tile, { width: isCompact ? '50%' : '25%' }, isList && styles.row]}
        >
          <ArchTile icon={icon} palette={palette} width={isList ? 56 : undefined} />
          <AppText variant="badge" align={isList ? 'left' : 'center'} style={styles.label}>
            {t(labelKey)}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingVertical: spacing.xs },
  tile: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: 2 },
  row: { width: '100%', flexDirection: 'row', gap: spacing.lg },
  label: { flexShrink: 1 },
});
