import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';

import { createFakeDevice } from '../../dev/device/createFakeDevice.js';
import { createMemoryStorage } from '../../dev/device/fakeStorage.js';

const PDF_SOURCE = `%PDF-1.4
1 0 obj << /Type /Pages /Kids [2 0 R] >> endobj
2 0 obj << /Type /Page /Contents 3 0 R >> endobj
3 0 obj << >> stream BT /F1 24 Tf (Floor plans \\(2027\\)) Tj ET endstream endobj
%%EOF`;

async function renderPdf(content) {
  const { files, pdf } = createFakeDevice();
  const callbacks = { onLoad: jest.fn(), onError: jest.fn() };
  const uri = await files.writeTemporaryFile('pdf', content);
  render(<pdf.PdfView uri={uri} {...callbacks} />);
  return callbacks;
}

test('fails only the next storage write', async () => {
  const { storage } = createFakeDevice();
  storage.failNextWrite();

  await expect(storage.setItem('key', 'a')).rejects.toThrow('disk is full');
  await expect(storage.setItem('key', 'b')).resolves.toBeUndefined();
});

test('writes a row over 2 MB but cannot read it', async () => {
  const { storage } = createFakeDevice();
  await storage.setItem('key', 'a'.repeat(2_100_000));

  await expect(storage.getItem('key')).rejects.toThrow('Row too big');
});

test('keeps permissions and small files for a new device on the same storage', async () => {
  const storage = createMemoryStorage();
  const device = createFakeDevice({ storage });
  const uri = device.files.getDocumentUri('photo.jpg');
  await device.files.write(uri, 'abc');
  await device.location.requestForegroundPermission();

  const reloadedDevice = createFakeDevice({ storage });

  expect(await reloadedDevice.files.getSize(uri)).toBe(3);
  expect(await reloadedDevice.location.getPermission()).toMatchObject({ level: 'foreground' });
});

test('reads no location for a watcher while the app is in the background', async () => {
  const { appState, location } = createFakeDevice();
  location.setPermission({ level: 'foreground' });
  await location.watchFixes(jest.fn());

  await location.emitFix();
  appState.setIsActive(false);
  await location.emitFix();

  expect(location.getReadCount()).toBe(1);
});

test('delivers fixes in batches while the app is in the background', async () => {
  const { appState, location } = createFakeDevice();
  const handleFixes = jest.fn();
  location.defineBackgroundTask(handleFixes);
  location.setPermission({ level: 'background' });
  await location.startBackgroundUpdates({});
  appState.setIsActive(false);

  for (const recordedAt of [0, 15_000, 30_000, 45_000]) await location.emitFix({ recordedAt });

  expect(handleFixes.mock.calls).toMatchObject([
    [[{ recordedAt: 0 }, { recordedAt: 15_000 }, { recordedAt: 30_000 }]],
  ]);
});

test('delivers a scanned code to the mounted scanner', async () => {
  const { camera } = createFakeDevice();
  camera.setPermission('granted');
  const onScan = jest.fn();
  render(<camera.QrScanner onScan={onScan} />);

  await camera.scanCode('ABCD2345');

  expect(onScan).toHaveBeenCalledWith('ABCD2345');
});

test('takes a photo whose thumbnail is under 10 KB', async () => {
  const { camera, files, images } = createFakeDevice();
  camera.setPermission('granted');
  const ref = createRef();
  render(<camera.PhotoCamera ref={ref} />);

  const thumbnail = await images.resizeJpeg(await ref.current.takePhoto(), { maxDimension: 160 });

  expect((await files.readBytes(thumbnail.uri)).length).toBeLessThan(10_000);
});

test('draws the text of a PDF page', async () => {
  await renderPdf(PDF_SOURCE);

  expect(await screen.findByText('Floor plans (2027)')).toBeOnTheScreen();
});

test('reports a truncated PDF', async () => {
  const { onError } = await renderPdf(PDF_SOURCE.slice(0, -10));

  await waitFor(() => expect(onError).toHaveBeenCalledWith(expect.any(Error)));
});

test('confirms the hour picked in the date picker', () => {
  const { pickers } = createFakeDevice();
  const onConfirm = jest.fn();
  render(
    <pickers.DateTimePicker
      mode="datetime"
      value={Date.parse('2027-01-09T09:00+08:00')}
      utcOffsetMinutes={480}
      languageCode="en"
      colors={{}}
      confirmLabel="Done"
      onConfirm={onConfirm}
    />,
  );

  fireEvent.press(screen.getByLabelText('hour 11'));
  fireEvent.press(screen.getByText('Done'));

  expect(onConfirm).toHaveBeenCalledWith(Date.parse('2027-01-09T11:00+08:00'));
});
