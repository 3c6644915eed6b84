import { useStore } from 'zustand';

import { useDevice } from '../../context/DeviceContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../app/useAction.js';

/**
 * Returns the `add` action, which picks a file and uploads it, and the running or failed `upload`,
 * which outlasts the screen until `clearUpload` is called.
 */
export function useBrochureUpload() {
  const { store, addBrochure, clearUpload } = useServices().brochureUploads;
  const { files, haptics, pickers } = useDevice();
  const { upload } = useStore(store);

  async function uploadFile(file) {
    // A failure reaches the screen as `upload.error`.
    await addBrochure(file).then(haptics.playSuccess, haptics.playError);
    await files.delete(file.uri);
  }

  const add = useAction(async () => {
    const file = await pickers.pickPdf();
    if (file !== null) await uploadFile(file);
  });

  return { add, upload, clearUpload };
}

/** Returns the action that removes `brochure` from the project and ends with `onRemoved()`. */
export function useBrochureRemoval(brochure, onRemoved) {
  const { removeBrochure } = useServices().brochureUploads;
  return useAction(async () => {
    await removeBrochure(brochure.id);
    onRemoved();
  });
}
