import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type ColorName } from '@/theme';

import { IconButton } from '../buttons/IconButton';
import { AppText } from '../text/AppText';

interface HeaderProps {
  title?: string;
  trailing?: ReactNode;
}

interface ScreenHeaderProps extends HeaderProps {
  titleColor?: ColorName;
  /** For a pager, whose footer has a Back button of its own. */
  hasCloseButton?: boolean;
}

/** The header of a stack screen. */
export function ScreenHeader({ title, titleColor, hasCloseButton, trailing }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={hasCloseButton ? 'x' : 'arrow-left'}
        label={t(hasCloseButton ? 'common.close' : 'common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {title ? (
          <AppText role="heading" variant="title" color={titleColor} maxScale={1.34}>
            {title}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

export function TabHeader({ title, trailing }: HeaderProps) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="display" maxScale={1.1} style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.navigationBar + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screenPadding,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
});
