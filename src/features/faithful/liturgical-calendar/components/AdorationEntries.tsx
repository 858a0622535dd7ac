import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  ArchTile,
  GradientSurface,
  LabeledButton,
  LightRays,
  ListGroup,
  ListRow,
  StateView,
  useBottomInset,
} from '@/components';
import { useLayout } from '@/hooks/useLayout';
import type { LiturgicalDay } from '@/services/api/generated';
import { motif, radius, spacing } from '@/theme';

function AdorationBanner() {
  const { t } = useTranslation();

  return (
    <GradientSurface style={styles.banner}>
      <View>
        <LightRays color={motif.accent} glowRadius={100} />
        <ArchTile icon="monstrance" palette="gold" width={108} />
      </View>
      <AppText role="heading" variant="title" color="onBrand" align="center">
        {t('prayer.adoration.heading')}
      </AppText>
    </GradientSurface>
  );
}

export function AdorationEntries({ day }: { day: LiturgicalDay }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isShort } = useLayout();
  const paddingBottom = useBottomInset() + spacing.lg;
  const parishAction = {
    label: t('prayer.adoration.openParish'),
    icon: 'church',
    onPress: () => navigate('Tabs', { screen: 'MyParish' }, { pop: true }),
  } as const;

  return (
    <View style={[styles.content, { paddingBottom }]}>
      {day.adoration ? (
        <>
          {!isShort && <AdorationBanner />}
          <ListGroup>
            {day.adoration.split('\n').map((entry) => (
              <ListRow key={entry} icon="map-pin" title={entry} />
            ))}
          </ListGroup>
          <LabeledButton variant="outlined" {...parishAction} />
        </>
      ) : (
        <StateView
          icon="monstrance"
          title={t('prayer.adoration.empty.title')}
          message={t('prayer.adoration.empty.message')}
          action={parishAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.cardGap, paddingHorizontal: spacing.screenPadding },
  banner: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radius.card,
  },
});
