import { useStore } from 'zustand';

import { getDownloadUrl } from '../../../domain/update/minimumVersion.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { updateDeferralStore } from '../../store/updateDeferralStore.js';
import { useAction } from '../app/useAction.js';

/** Returns the minimum that this app is below, or null. It is null while a form defers it. */
export function useUnmetMinimum() {
  const { minimum, isUpdateRequired } = useStore(useServices().minimumVersion.store);
  const isDeferred = useStore(updateDeferralStore, (state) => state.deferralCount > 0);
  return isUpdateRequired && !isDeferred ? minimum : null;
}

/** Returns this phone's `downloadUrl`, which can be null, and the `download` action that opens it. */
export function useUpdateDownload(minimum) {
  const { linking, system } = useDevice();
  const downloadUrl = getDownloadUrl(minimum, system.platform);
  return { downloadUrl, download: useAction(() => linking.openWebPage(downloadUrl)) };
}
