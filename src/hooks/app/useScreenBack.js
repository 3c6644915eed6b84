import { useIsFocused } from '@react-navigation/native';

import { useAndroidBack } from './useAndroidBack.js';

/** `useAndroidBack` for a screen, which releases the button while another screen covers it. */
export function useScreenBack(onBack) {
  useAndroidBack(useIsFocused() ? onBack : null);
}
