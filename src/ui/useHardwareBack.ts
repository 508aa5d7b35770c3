import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Android's back button calls `onBack` instead of closing the screen. Undefined restores the default. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
