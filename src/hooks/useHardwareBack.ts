import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Android's back button calls `onBack`. Without it, the button leaves the screen as usual. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isEnabled = useIsFocused() && onBack !== undefined;
  const handlePress = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, [isEnabled]);
}
