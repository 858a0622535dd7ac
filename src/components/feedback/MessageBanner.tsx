import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { radius, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from '../icons/Icon';
import { AppText } from '../text/AppText';
import { TONES } from './tones';

const DEFAULT_ICONS = {
  info: 'info',
  success: 'check-circle',
  warning: 'warning-circle',
  danger: 'warning-circle',
} satisfies Record<string, IconName>;

interface MessageBannerProps {
  tone: keyof typeof DEFAULT_ICONS;
  title: string;
  message?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Shown under the message, such as a button. */
  children?: ReactNode;
}

export function MessageBanner({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  trailing,
  children,
}: MessageBannerProps) {
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const { foreground, background } = TONES[tone];
  // Beside a button, the regular styles would take five lines at large text.
  const isCondensed = isLargeText && trailing !== undefined;

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <View style={[styles.row, trailing ? styles.rowWithTrailing : null]}>
        {!isLargeText && <Icon name={icon} color={foreground} isFilled={tone !== 'warning'} />}
        <View style={styles.text}>
          <AppText variant={isCondensed ? 'badge' : 'label'} color={foreground}>
            {title}
          </AppText>
          {message ? (
            <AppText variant={isCondensed ? 'caption' : 'bodySmall'}>{message}</AppText>
          ) : null}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowWithTrailing: { gap: spacing.sm, marginLeft: -spacing.xs, marginRight: -spacing.sm },
  text: { flex: 1 },
});
