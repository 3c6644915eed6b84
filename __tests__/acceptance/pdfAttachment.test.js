import { screen, waitFor } from '@testing-library/react-native';

import {
  TWO_PAGE_PDF,
  createBrochure,
  createPdfBytes,
  saveFirstChunk,
} from '../support/brochure/brochureFixtures.js';
import { createStaffedProject, saveDocument } from '../support/fixtures.js';
import { renderApp } from '../support/renderApp.js';
import { startProxy } from '../support/startServices.js';
import { isCached } from '../support/storedCache.js';
import { pressButton, pressText } from '../support/userSteps.js';
import { waitUntil } from '../support/waitUntil.js';

let manager;
let prospector;
let brochure;

beforeEach(async () => {
  ({ manager, prospector } = await createStaffedProject());
  brochure = await createBrochure(manager);
});

async function pressBrochure() {
  await pressText('Floor plans');
}

async function openBrochure() {
  await pressBrochure();
  await screen.findByText('Tower A');
}

test('tapping an attachment opens it in the app', async () => {
  await renderApp({ user: prospector });

  await pressBrochure();

  expect(await screen.findByText('Tower A')).toBeOnTheScreen();
  expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
});

test('a failed download shows an error, and Retry opens the brochure', async () => {
  const { portOverrides, setMode } = await startProxy('firestore');
  await renderApp({ user: prospector, portOverrides });
  await screen.findByText('Floor plans');
  setMode('down');
  await pressBrochure();
  await screen.findByText("This brochure didn't open");
  setMode('up');

  await pressButton('Retry');

  expect(await screen.findByText('Tower A')).toBeOnTheScreen();
});

test('a corrupt download shows an error', async () => {
  await saveFirstChunk(brochure, createPdfBytes(TWO_PAGE_PDF.length));
  await renderApp({ user: prospector });

  await pressBrochure();

  expect(await screen.findByText(/The download was damaged/)).toBeOnTheScreen();
});

test('Retry downloads an unreadable stored file again', async () => {
  const { device, services } = await renderApp({ user: prospector });
  const uri = await services.brochureDownloads.fetchFile(brochure);
  await device.files.write(uri, new Uint8Array(brochure.sizeBytes));
  await pressBrochure();
  await screen.findByText(/The file is damaged/);

  await pressButton('Retry');

  expect(await screen.findByText('Tower A')).toBeOnTheScreen();
});

test('an opened brochure is marked and opens after an offline restart', async () => {
  const { device, close } = await renderApp({ user: prospector });
  await openBrochure();
  await waitUntil(() => isCached(device, brochure.id));
  await close();
  device.network.setIsOnline(false);
  await renderApp({ device });
  await screen.findByText('Available offline');

  await pressBrochure();

  expect(await screen.findByText('Tower A')).toBeOnTheScreen();
});

test('shares the file under its title', async () => {
  const { device } = await renderApp({ user: prospector });
  await openBrochure();

  await pressButton('Share');

  expect(device.sharing.getSharedFiles()).toMatchObject([
    { uri: expect.stringMatching(/\/Floor plans\.pdf$/), mimeType: 'application/pdf' },
  ]);
});

test('a removed brochure leaves the viewer and the phone', async () => {
  const { files } = (await renderApp({ user: prospector })).device;
  await openBrochure();

  await saveDocument('attachments', { ...brochure, isComplete: false });

  expect(await screen.findByText('This brochure was removed')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await files.listDirectory(files.getDocumentUri('brochures'))).toEqual([]),
  );
});
