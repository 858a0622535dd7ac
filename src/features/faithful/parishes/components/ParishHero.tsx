import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, getChurchStyle, HERO_OVERLAP, StatusBarScrim, StatusLabel } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import type { Parish } from '@/services/api/generated';
import { motif, sizes, spacing } from '@/theme';

import { ParishImage } from './ParishImage';

const ILLUSTRATION_HEIGHT = 164;
const PHOTO_HEIGHT = 220;
const MAX_SHORT_NAME_LENGTH = 40;

export function getHeroColor(parishId: number): string {
  return motif.palette[getChurchStyle(parishId).palette].base;
}

function PhotoPager({ parish }: { parish: Parish }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const width = useLayout().width - insets.left - insets.right;
  const [photoIndex, setPhotoIndex] = useState(0);
  const total = parish.photoUrls.length;

  return (
    <View style={{ marginBottom: spacing.md }}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={64}
        onScroll={(event) => setPhotoIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {parish.photoUrls.map((photoUrl) => (
          <ParishImage
            key={photoUrl}
            parishId={parish.id}
            photoUrl={photoUrl}
            style={{ width, height: insets.top + PHOTO_HEIGHT }}
          />
        ))}
      </ScrollView>
      <StatusBarScrim />
      {total > 1 && (
        <View style={styles.counter}>
          <StatusLabel
            tone="neutral"
            label={t('parishes.detail.photo', { number: photoIndex + 1, total })}
          />
        </View>
      )}
    </View>
  );
}

function HeroPicture({ parish }: { parish: Parish }) {
  const { top } = useSafeAreaInsets();
  const { isShort } = useLayout();

  if (parish.photoUrls.length > 0) return <PhotoPager parish={parish} />;
  if (isShort) return <View style={{ height: top + sizes.navigationBar + spacing.sm }} />;
  return (
    <ParishImage
      parishId={parish.id}
      photoUrl={null}
      skyHeight={225}
      style={{ height: top + ILLUSTRATION_HEIGHT }}
    />
  );
}

interface ParishHeroProps {
  parish: Parish;
  /** Large text shows only the town, because parish names repeat. */
  subtitle: string;
  /** Floats over the picture. */
  header: ReactNode;
}

export function ParishHero({ parish, subtitle, header }: ParishHeroProps) {
  const { top } = useSafeAreaInsets();
  const { isLargeText } = useLayout();

  return (
    <View style={{ backgroundColor: getHeroColor(parish.id) }}>
      <View style={[styles.header, { top }]}>{header}</View>
      <HeroPicture parish={parish} />
      <View style={[styles.text, !isLargeText && styles.overlapped]}>
        <AppText
          role="heading"
          variant={parish.name.length > MAX_SHORT_NAME_LENGTH ? 'title' : 'headline'}
          color="onBrand"
        >
          {parish.name}
        </AppText>
        <AppText variant="bodySmall" color="onBrandSecondary">
          {isLargeText ? parish.town : subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
  counter: { position: 'absolute', right: spacing.screenPadding, bottom: spacing.md },
  text: { gap: 2, paddingHorizontal: 20, paddingBottom: spacing.md },
  overlapped: { paddingBottom: HERO_OVERLAP + spacing.md },
});
