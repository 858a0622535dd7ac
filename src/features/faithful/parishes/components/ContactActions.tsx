import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppPressable,
  AppText,
  callPhone,
  composeEmail,
  Icon,
  openDirections,
  openLink,
  SurfaceCard,
  type IconName,
} from '@/components';
import { useLayout } from '@/hooks/useLayout';
import type { Parish } from '@/services/api/generated';
import { createStyles, radius, sizes, spacing } from '@/theme';

interface ContactActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function ContactAction({ icon, label, onPress }: ContactActionProps) {
  const styles = useStyles();
  const { isLargeText } = useLayout();

  return (
    <AppPressable onPress={onPress} style={[styles.action, isLargeText && styles.wideAction]}>
      <View style={styles.circle}>
        <Icon name={icon} isFilled={icon !== 'globe'} />
      </View>
      <AppText variant="badge" align="center">
        {label}
      </AppText>
    </AppPressable>
  );
}

export function ContactActions({ parish, caption }: { parish: Parish; caption?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { phone, email, website } = parish;

  return (
    <SurfaceCard isRaised style={styles.card}>
      {caption ? (
        <AppText variant="bodySmall" selectable style={styles.caption}>
          {caption}
        </AppText>
      ) : null}
      {phone ? (
        <ContactAction
          icon="phone"
          label={t('parishes.contact.call')}
          onPress={() => callPhone(phone)}
        />
      ) : null}
      {email ? (
        <ContactAction
          icon="envelope-simple"
          label={t('parishes.contact.email')}
          onPress={() => composeEmail(email)}
        />
      ) : null}
      {website ? (
        <ContactAction
          icon="globe"
          label={t('parishes.contact.website')}
          onPress={() => openLink(website)}
        />
      ) : null}
      <ContactAction
        icon="navigation-arrow"
        label={t('parishes.contact.navigate')}
        onPress={() => openDirections(parish)}
      />
    </SurfaceCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  caption: { width: '100%', paddingHorizontal: spacing.sm },
  action: { flexGrow: 1, minWidth: '25%', alignItems: 'center', gap: 6 },
  wideAction: { minWidth: '50%' },
  circle: {
    width: sizes.quickAction,
    height: sizes.quickAction,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accentContainer,
  },
}));
