import { getDocumentAsync } from 'expo-document-picker';

import DateTimePicker from './DateTimePicker.js';
import { files } from './files.js';

export const pickers = {
  DateTimePicker,

  async pickPdf() {
    const result = await getDocumentAsync({ type: 'application/pdf', copyToCacheDirectory: true });
    if (result.canceled) {
      return null;
    }
    const [{ uri, name }] = result.assets;
    // A document provider may omit the size, so it is read from the copy.
    return { uri, name, sizeBytes: await files.getSize(uri) };
  },
};
