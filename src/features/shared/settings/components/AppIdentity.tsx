import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, GradientSurface, RoseWindow } from '@/components';
import { radius, spacing } from '@/theme';

export function AppIdentity() {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <GradientSurface style={styles.icon}>
        <RoseWindow size={38} />
      </GradientSurface>
      <View>
        <AppText variant="cardTitle">Rozeta</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.sm,
  },
  icon: { padding: spacing.xs, borderRadius: radius.md },
});
