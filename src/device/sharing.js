import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export const sharing = {
  shareFile: (uri, { mimeType, dialogTitle }) => shareAsync(uri, { mimeType, dialogTitle }),

  async shareView(viewRef, { dialogTitle }) {
    const capture = await captureRef(viewRef, { format: 'png' });
    // The capture is a path on iOS and a file URI on Android.
    const uri = Platform.OS === 'ios' ? `file://${capture}` : capture;
    await shareAsync(uri, { mimeType: 'image/png', dialogTitle });
  },
};
