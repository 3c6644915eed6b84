import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button call `onBack` in place of navigating. Pass null to release it. */
export function useAndroidBack(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android' || onBack === null) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
