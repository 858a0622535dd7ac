import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';

import { LabeledButton, type LabeledButtonProps } from '../buttons/LabeledButton';
import type { IconName } from '../icons/Icon';
import { AppText } from '../text/AppText';
import { StateArch } from './StateArch';

const SHORT_SCREEN_HEIGHT = 740;

export interface StateViewProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** Fills the arch in place of the rose and the icon. It is an SVG group on a 220×280 grid. */
  artwork?: ReactNode;
  action?: LabeledButtonProps;
  secondaryAction?: LabeledButtonProps;
}

/** An empty or error state. It does not scroll, so put it in a `ScreenScroll` or a list. */
export function StateView({
  title,
  message,
  icon = 'info',
  artwork,
  action,
  secondaryAction,
}: StateViewProps) {
  const { height } = useWindowDimensions();
  const { fontScale, isLargeText, isShort } = useLayout();

  return (
    <View style={styles.state}>
      {!isShort && (
        <StateArch
          width={isLargeText || height / fontScale < SHORT_SCREEN_HEIGHT ? 130 : 240}
          icon={icon}
          artwork={artwork}
        />
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="headline" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      <View style={styles.actions}>
        {action && <LabeledButton {...action} />}
        {secondaryAction && <LabeledButton variant="outlined" {...secondaryAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, paddingVertical: spacing.lg },
  text: { gap: spacing.xs },
  actions: { gap: spacing.cardGap },
});
