import { screen, waitFor } from '@testing-library/react-native';

import { readDocument } from '../../functions/src/database.js';
import {
  TWO_PAGE_PDF,
  createBrochure,
  createPdfBytes,
  saveFirstChunk,
} from '../support/brochureFixtures.js';
import { createDirector, createStaffedProject, saveDocument } from '../support/fixtures.js';
import { renderApp } from '../support/renderApp.js';
import { startProxy } from '../support/startServices.js';
import { pressButton, pressText } from '../support/userSteps.js';

let project;
let manager;
let prospector;
let brochure;

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
  brochure = await createBrochure(manager);
});

async function pressBrochure() {
  await pressText('Floor plans');
}

async function openBrochure() {
  await pressBrochure();
  await screen.findByText('Tower A');
}

describe('viewer', () => {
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
    await waitFor(async () => expect(await device.storage.getItem('cache')).toContain(brochure.id));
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
});

describe('adding and removing', () => {
  async function openBrochureList(user) {
    const { device } = await renderApp({ user });
    await pressButton('Add or remove');
    await screen.findByText('Floor plans');
    return device;
  }

  test('a director adds a PDF', async () => {
    const device = await openBrochureList(await createDirector(project));
    device.pickers.setNextFile({ name: '价格表.pdf', bytes: TWO_PAGE_PDF });

    await pressButton('Add brochure');

    expect(await screen.findByRole('button', { name: 'Remove 价格表' })).toBeOnTheScreen();
  });

  test('a file that is not a PDF is refused by name', async () => {
    const device = await openBrochureList(manager);
    device.pickers.setNextFile({ name: 'Prices.pdf', bytes: new Uint8Array(100) });

    await pressButton('Add brochure');

    expect(await screen.findByText(/^“Prices.pdf” isn't a PDF/)).toBeOnTheScreen();
  });

  test('adding is disabled offline, with the reason', async () => {
    const device = await openBrochureList(manager);

    device.network.setIsOnline(false);

    expect(await screen.findByText('This needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add brochure' })).toBeDisabled();
  });

  test('the creator removes a brochure after confirming', async () => {
    await openBrochureList(manager);

    await pressButton('Remove Floor plans');
    await pressButton('Remove');

    await waitFor(async () => expect(await readDocument(`attachments/${brochure.id}`)).toBeNull());
  });

  test("a director cannot remove a manager's brochure", async () => {
    await openBrochureList(await createDirector(project));

    expect(screen.queryByRole('button', { name: 'Remove Floor plans' })).toBeNull();
  });

  test("the creator's next launch deletes an abandoned upload", async () => {
    const { id } = await createBrochure(manager, { isComplete: false, createdAt: 0 });

    await renderApp({ user: manager });

    await waitFor(async () => expect(await readDocument(`attachments/${id}`)).toBeNull());
  });
});
