import { screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '../../../domain/time.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import { buildErpEvent, postErpEvents } from '../../support/erp/erpClient.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { createTestDevice, renderApp } from '../../support/renderApp.js';
import { pressButton, pressText } from '../../support/userSteps.js';
import { deliverFollowUp } from '../../support/visit/visitFixtures.js';

let project;
let manager;
let prospector;

function createVisitedLead(name, visitedAt = Date.now()) {
  return createLead(prospector, {
    name,
    status: 'visited',
    erpStatus: 'visited',
    erpStatusAt: visitedAt,
    visitedAt,
  });
}

enableCloudFunctions();

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
  await createVisitedLead('Chen Jing');
});

test('a first sign-in shows recent stages and not the history', async () => {
  await createVisitedLead('Wu Lei', Date.now() - 10 * DAY_MS);

  await renderApp({ user: prospector });

  expect(await screen.findByText('Chen Jing')).toBeOnTheScreen();
  expect(screen.queryByText('Wu Lei')).toBeNull();
});

test('shows a signing that the ERP reports a week late', async () => {
  const lead = await createLead(prospector, {
    name: 'Wu Lei',
    createdAt: Date.now() - 20 * DAY_MS,
  });
  await renderApp({ user: prospector });
  await screen.findByText('Chen Jing');
  const updatedAt = new Date(Date.now() - 7 * DAY_MS).toISOString();

  await postErpEvents([buildErpEvent(project, lead, { status: 'signed', updatedAt })]);

  expect(await screen.findByText('Wu Lei')).toBeOnTheScreen();
});

test('an opened stage stays seen after a restart', async () => {
  const { device, close } = await renderApp({ user: prospector });
  await pressText('Chen Jing');
  await screen.findByRole('button', { name: 'Add follow-up' });
  await close();
  await createVisitedLead('Xu Qing');

  await renderApp({ device });

  expect(await screen.findByText('Xu Qing')).toBeOnTheScreen();
  expect(screen.queryByText('Chen Jing')).toBeNull();
});

test('shows unseen stages in Chinese', async () => {
  await renderApp({ user: prospector, device: createTestDevice({ languageCode: 'zh' }) });

  expect(await screen.findByText(/^到访案场 · 今天/)).toBeOnTheScreen();
});

test('Mark all read empties the list', async () => {
  await renderApp({ user: prospector });
  await pressButton('See all');

  await pressButton('Mark all read');

  expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
});

describe("a manager's note", () => {
  const NOTE_PATTERN = /: Call him today$/;
  let device;

  beforeEach(async () => {
    const lead = await createLead(prospector, { name: 'Wu Lei' });
    await deliverFollowUp(lead, manager, { note: 'Call him today' });
    ({ device } = await renderApp({ user: prospector }));
    await screen.findByText(NOTE_PATTERN);
  });

  test('leaves Home once it is read', async () => {
    await pressText('Wu Lei');
    await screen.findByText('Call him today');
    await pressButton('Back');

    await screen.findByText('Chen Jing');
    await waitFor(() => expect(screen.queryByText(NOTE_PATTERN)).not.toBeOnTheScreen());
  });

  test('stays on Home when the timeline could not show it', async () => {
    device.network.setIsOnline(false);

    await pressText('Wu Lei');
    await screen.findByText('Timeline');
    await pressButton('Back');

    expect(await screen.findByText(NOTE_PATTERN)).toBeOnTheScreen();
  });
});
