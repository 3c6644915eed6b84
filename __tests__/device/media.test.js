import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { camera } from '../../src/device/camera.js';
import { files } from '../../src/device/files.js';
import { images } from '../../src/device/images.js';
import PdfView from '../../src/device/PdfView.js';
import { pickers } from '../../src/device/pickers.js';
import { sharing } from '../../src/device/sharing.js';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

describe('camera', () => {
  test('reports the text of a scanned code', () => {
    const onScan = jest.fn();
    render(<camera.QrScanner onScan={onScan} />);

    fireEvent(screen.root, 'barcodeScanned', { nativeEvent: { type: 'qr', data: 'ABCD2345' } });

    expect(onScan).toHaveBeenCalledWith('ABCD2345');
  });

  test('reports a mount failure as an Error', () => {
    const onMountError = jest.fn();
    render(<camera.PhotoCamera onMountError={onMountError} />);

    fireEvent(screen.root, 'mountError', { nativeEvent: { message: 'In use' } });

    expect(onMountError).toHaveBeenCalledWith(new Error('In use'));
  });

  test('takes a photo through its ref', async () => {
    const photo = { uri: 'file:///photo.jpg', width: 3000, height: 4000 };
    jest
      .spyOn(CameraView.prototype, 'takePictureAsync')
      .mockResolvedValue({ ...photo, format: 'jpg' });
    const ref = createRef();
    render(<camera.PhotoCamera ref={ref} />);

    expect(await ref.current.takePhoto()).toEqual(photo);
  });
});

describe('images', () => {
  test.each([
    [4000, 3000, [[{ width: 1280 }]]],
    [3000, 4000, [[{ height: 1280 }]]],
    [640, 480, []],
  ])('limits only the longer side of a %i × %i photo', async (width, height, expectedCalls) => {
    const image = { saveAsync: async () => ({}), release() {} };
    const context = { resize: jest.fn(), renderAsync: async () => image, release() {} };
    ImageManipulator.manipulate.mockReturnValue(context);

    await images.resizeJpeg(
      { uri: 'file:///photo.jpg', width, height },
      { maxDimension: 1280, quality: 0.7 },
    );

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });
});

describe('PDF', () => {
  test('measures a picked file whose provider reports no size', async () => {
    const uri = files.getCacheUri('picked.pdf');
    await files.write(uri, '%PDF-');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: '户型图.pdf' }] });

    expect(await pickers.pickPdf()).toEqual({ uri, name: '户型图.pdf', sizeBytes: 5 });
  });

  test('returns null when the user cancels the picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickers.pickPdf()).toBeNull();
  });

  test('reports the page count of a loaded file', () => {
    const onLoad = jest.fn();
    render(<PdfView uri="file:///a.pdf" onLoad={onLoad} />);

    fireEvent(screen.root, 'loadComplete', 12, '/a.pdf', { width: 595, height: 842 });

    expect(onLoad).toHaveBeenCalledWith(12);
  });
});

describe('sharing', () => {
  test('shares a captured view by file URI', async () => {
    captureRef.mockResolvedValue(
      Platform.select({ android: 'file:///cache/a.png', ios: '/cache/a.png' }),
    );

    await sharing.shareView(createRef(), { dialogTitle: 'Invite' });

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/a.png', {
      mimeType: 'image/png',
      dialogTitle: 'Invite',
    });
  });
});
