// The fake device with its components, for screen tests and the preview. See docs/device.md.

import { Platform } from 'react-native';

import { createFakeDeviceCore } from './createFakeDeviceCore.js';
import { FakePhotoCamera, FakeQrScanner } from './FakeCameraViews.js';
import FakeDateTimePicker from './FakeDateTimePicker.js';
import FakePdfView from './FakePdfView.js';
import { fakeMap } from './map/fakeMap.js';

function bindDevice(Component, device) {
  return function DeviceComponent(props) {
    return <Component {...props} device={device} />;
  };
}

export function createFakeDevice(options) {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const device = createFakeDeviceCore({ platform, ...options });

  return {
    ...device,
    camera: {
      ...device.camera,
      PhotoCamera: bindDevice(FakePhotoCamera, device),
      QrScanner: bindDevice(FakeQrScanner, device),
    },
    map: fakeMap,
    pdf: { PdfView: bindDevice(FakePdfView, device) },
    pickers: { ...device.pickers, DateTimePicker: bindDevice(FakeDateTimePicker, device) },
  };
}
