import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button call `onBack` in place of navigating. Pass null to release it. */
export function useAndroidBack(onBack) {
  const isEnabled = Platform.OS === 'android' && onBack !== null;
  // The newest subscription wins, so a render must not renew it above that of an open sheet.
  const handleBack = useEffectEvent(() => onBack());

  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
