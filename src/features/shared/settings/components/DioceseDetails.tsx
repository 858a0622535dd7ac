import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  callPhone,
  composeEmail,
  GradientSurface,
  ListGroup,
  ListRow,
  openDirections,
  openLink,
  RadiantRose,
  StateView,
} from '@/components';
import { useLayout } from '@/hooks/useLayout';
import type { DioceseProfile } from '@/services/api/generated';
import { radius, spacing } from '@/theme';

const CONTACT_ROWS = [
  { field: 'address', icon: 'map-pin', openValue: openDirections },
  { field: 'officeHours', icon: 'clock', openValue: undefined },
  { field: 'phone', icon: 'phone', openValue: callPhone },
  { field: 'email', icon: 'envelope-simple', openValue: composeEmail },
  { field: 'website', icon: 'globe', openValue: openLink },
] as const;

export function DioceseDetails({ diocese }: { diocese: DioceseProfile }) {
  const { t } = useTranslation();
  const { isShort } = useLayout();

  if (!diocese.name) {
    return (
      <StateView
        icon="church"
        title={t('settings.diocese.emptyTitle')}
        message={t('settings.diocese.emptyMessage')}
      />
    );
  }
  return (
    <>
      <GradientSurface style={styles.banner}>
        {!isShort && (
          <View testID="artwork">
            <RadiantRose size={132} />
          </View>
        )}
        <AppText role="heading" variant="headline" color="onBrand" align="center">
          {diocese.name}
        </AppText>
      </GradientSurface>
      <ListGroup>
        {CONTACT_ROWS.map(({ field, icon, openValue }) => {
          const value = diocese[field];
          if (!value) return null;
          return (
            <ListRow
              key={field}
              icon={icon}
              overline={t(`settings.diocese.${field}`)}
              title={value.replace(/^https?:\/\//, '')}
              onPress={openValue && (() => openValue(value))}
            />
          );
        })}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: 20,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
});
