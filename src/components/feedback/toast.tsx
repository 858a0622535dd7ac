import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { createStyles, durations, radius, sizes, spacing } from '@/theme';

import { AppPressable } from '../buttons/AppPressable';
import { Icon } from '../icons/Icon';
import { AppText } from '../text/AppText';

interface ToastAction {
  label: string;
  onPress: () => void;
}

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({ type: 'success', text1: message, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

function Snackbar({
  type,
  text1,
  isVisible,
  hide,
  props,
}: ToastConfigParams<{ action?: ToastAction }>) {
  const styles = useStyles();
  const { action } = props;
  if (!isVisible) return null;

  const handleAction = () => {
    hide();
    action?.onPress();
  };
  return (
    <View style={styles.snackbar}>
      <Icon
        name={type === 'error' ? 'warning-circle' : 'check-circle'}
        color="onBrandAccent"
        isFilled
      />
      <AppText variant="label" color="onBrand" maxScale={1.5} style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <AppPressable onPress={handleAction} style={styles.action}>
          <AppText variant="label" color="onBrandAccent" maxScale={1.5}>
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <Snackbar {...params} />,
  error: (params) => <Snackbar {...params} />,
};

export function ToastHost() {
  // The offset clears the tab bar and screen footers.
  const bottomOffset = useSafeAreaInsets().bottom + sizes.tabBar + spacing.xl;
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottomOffset}
      visibilityTime={durations.toast}
    />
  );
}

const useStyles = createStyles(({ scheme, colors, shadows }) => ({
  snackbar: {
    width: '92%',
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    backgroundColor: scheme === 'dark' ? colors.brandSurfaceRaised : colors.brandSurface,
    boxShadow: shadows.raised,
  },
  message: { flex: 1 },
  action: {
    minHeight: sizes.minTouchTarget,
    minWidth: sizes.minTouchTarget,
    justifyContent: 'center',
  },
}));
