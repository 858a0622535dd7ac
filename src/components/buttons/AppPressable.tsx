import { selectionAsync } from 'expo-haptics';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const SELECTION_ROLES = new Set<PressableProps['role']>(['checkbox', 'radio', 'switch']);

interface AppPressableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A button by default, with pressed and disabled feedback, and a haptic tick for selections. */
export function AppPressable({
  role = 'button',
  disabled,
  onPress,
  style,
  ...pressableProps
}: AppPressableProps) {
  const handlePress = () => {
    // A phone without a vibration motor rejects the call.
    if (SELECTION_ROLES.has(role)) selectionAsync().catch(() => undefined);
    onPress();
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.85 }, disabled: { opacity: 0.45 } });
