// The fake device of one browser tab. Its state is in sessionStorage, so a reload is a restart.

import { browserPasskeys } from '../../device/browserPasskeys.js';
import { createFakeDevice } from '../../device/createFakeDevice.js';
import { DEVICE_KEY_PREFIX } from '../../device/fakeStorage.js';
import { POSITIONS } from '../positions.js';

const tabStorage = {
  getItem: (key) => sessionStorage.getItem(key),
  setItem: (key, value) => sessionStorage.setItem(key, value),
  removeItem: (key) => sessionStorage.removeItem(key),
  getAllKeys: () => Object.keys(sessionStorage),
};

function persistField(store, fieldName) {
  const key = `${DEVICE_KEY_PREFIX}preview/${fieldName}`;
  const storedValue = sessionStorage.getItem(key);
  if (storedValue !== null) store.setState({ [fieldName]: JSON.parse(storedValue) });
  store.subscribe((state) => sessionStorage.setItem(key, JSON.stringify(state[fieldName])));
}

/** Makes requests fail while `network` is offline, as they do in airplane mode. */
function connectFetchToNetwork(network) {
  const browserFetch = window.fetch;
  window.fetch = async (...fetchArguments) => {
    if (!network.store.getState().isOnline) throw new TypeError('Network request failed');
    return browserFetch(...fetchArguments);
  };
}

export function createPreviewDevice() {
  const device = createFakeDevice({
    storage: tabStorage,
    languageCode: navigator.language.startsWith('zh') ? 'zh' : 'en',
    authenticator: browserPasskeys,
  });
  device.location.setPosition(POSITIONS.nearCheckIn.point);
  persistField(device.location.store, 'position');
  persistField(device.location.store, 'requestAnswer');
  persistField(device.localization.store, 'languageCode');
  persistField(device.network.store, 'isOnline');
  connectFetchToNetwork(device.network);
  return device;
}
