import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppPressable,
  AppText,
  ArchTile,
  ChurchIllustration,
  GradientSurface,
  LightRays,
  ListGroup,
  ListRow,
} from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { createStyles, motif, radius, spacing } from '@/theme';

const { navy, red } = motif.palette;

interface PictureCardProps {
  label: string;
  colors: readonly [string, string];
  onPress: () => void;
  children: ReactNode;
}

function PictureCard({ label, colors, onPress, children }: PictureCardProps) {
  const styles = useStyles();
  const { isLargeText } = useLayout();

  return (
    <AppPressable onPress={onPress} style={[styles.card, !isLargeText && styles.column]}>
      <GradientSurface colors={colors} style={styles.surface}>
        <View testID="artwork" style={[styles.picture, isLargeText && styles.tallPicture]}>
          {children}
        </View>
        <AppText variant="label" color="onBrand" align="center" style={styles.label}>
          {label}
        </AppText>
      </GradientSurface>
    </AppPressable>
  );
}

export function PictureCards() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const styles = useStyles();
  const { isLargeText, isShort } = useLayout();
  const openParishes = () => navigate('ParishCatalogue');
  const openStreams = () => navigate('Streams');

  if (isShort) {
    return (
      <ListGroup>
        <ListRow icon="church" title={t('common.more.parishes')} onPress={openParishes} />
        <ListRow icon="play" title={t('common.more.streams')} onPress={openStreams} />
      </ListGroup>
    );
  }
  return (
    <View style={[styles.cards, !isLargeText && styles.row]}>
      <PictureCard
        label={t('common.more.parishes')}
        colors={[navy.base, navy.base]}
        onPress={openParishes}
      >
        <ChurchIllustration groundHeight={4} />
      </PictureCard>
      <PictureCard
        label={t('common.more.streams')}
        colors={[red.deep, red.base]}
        onPress={openStreams}
      >
        <LightRays color={red.middle} glowRadius={90} />
        <ArchTile palette="red" icon="play" width={70} />
      </PictureCard>
    </View>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  cards: { gap: spacing.cardGap },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  card: { borderRadius: radius.card, boxShadow: shadows.card },
  surface: { flexGrow: 1, borderRadius: radius.card },
  picture: { height: 100, alignItems: 'center', justifyContent: 'flex-end' },
  tallPicture: { height: 116 },
  label: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: 10 },
}));
