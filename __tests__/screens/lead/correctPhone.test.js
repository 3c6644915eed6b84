import { screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '../../../domain/time.js';
import { changeLead, readLead } from '../../support/erp/erpFixtures.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { fillLeadForm, openAddLead, openLeadLink } from '../../support/lead/leadSteps.js';
import {
  addLead,
  getQueueItems,
  uploadQueue,
  waitForEmptyQueue,
} from '../../support/queue/queueSteps.js';
import { renderApp } from '../../support/renderApp.js';
import { createTask } from '../../support/task/taskFixtures.js';
import { fillField, pressButton, pressControl } from '../../support/userSteps.js';

let manager, prospector, lead;

beforeEach(async () => {
  ({ manager, prospector } = await createStaffedProject());
  lead = await createLead(prospector, { phone: '13800138000' });
});

async function openMenu() {
  const app = await renderApp({ user: prospector });
  await openLeadLink(app.device, lead.id);
  await pressButton('More actions');
  return app;
}

describe('Correct number', () => {
  test('saves the number and shows both on the timeline', async () => {
    const { services } = await openMenu();
    await pressButton(/Correct number/);
    await fillField('Phone', '13900139000');

    await pressButton('Save number');

    expect(await screen.findByText('138 0013 8000 → 139 0013 9000')).toBeOnTheScreen();
    await waitForEmptyQueue(services);
    expect(await readLead(lead)).toMatchObject({ phone: '13900139000' });
  });

  test("shows a colleague's lead in place of saving its number", async () => {
    const { phone } = await createLead(manager, { name: 'Zhou Yan' });
    await openMenu();
    await pressButton(/Correct number/);

    await fillField('Phone', phone);

    expect(await screen.findByText('Zhou Yan')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save number' })).toBeDisabled();
  });

  test('is locked after a visit', async () => {
    await changeLead(lead, { status: 'visited', erpStatus: 'visited', erpStatusAt: Date.now() });

    await openMenu();

    expect(await screen.findByRole('button', { name: /Correct number/ })).toBeDisabled();
  });
});

test("the source task can be changed to one of the lead's own day", async () => {
  const createdAt = Date.now() - 3 * DAY_MS;
  await changeLead(lead, { createdAt });
  const values = { title: 'Metro exit 2', startAt: createdAt, endAt: createdAt + 1 };
  const task = await createTask(manager, [prospector], values);
  const { services } = await openMenu();
  await pressButton(/Edit lead/);
  await pressButton(/Source task/);
  await pressControl('radio', 'Metro exit 2');

  await pressButton('Save changes');

  await screen.findByText('Timeline');
  await waitForEmptyQueue(services);
  expect(await readLead(lead)).toMatchObject({
    sourceTaskId: task.id,
    sourceTaskTitle: task.title,
  });
});

describe('the duplicate check', () => {
  test('frees the number of a duplicate that is deleted from within Add lead', async () => {
    const { services } = await renderApp({ user: prospector });
    await openAddLead();
    await fillLeadForm({ phone: lead.phone, name: 'Zhou Yan' });
    await pressButton('Open existing lead');
    await pressButton('More actions');
    await pressButton(/Delete lead/);
    await pressButton('Delete');
    await screen.findByText('Not yet a lead on this project');
    await waitForEmptyQueue(services);

    await services.queue.prune(getQueueItems(services));

    await waitFor(() => expect(getQueueItems(services)).toEqual([]));
    expect(await screen.findByRole('button', { name: 'Save lead' })).toBeOnTheScreen();
    expect(screen.queryByText('Already a lead on this project')).toBeNull();
  });

  test("shows the colleague's registration, not the user's rejected copy", async () => {
    const { phone } = await createLead(manager, { name: 'Sun Hao' });
    const { services } = await renderApp({ user: prospector });
    await addLead(services, { phone });
    await uploadQueue(services);
    await openAddLead();

    await fillField('Phone', phone);

    expect(
      await screen.findByText(new RegExp(`^${manager.displayName} · Added`)),
    ).toBeOnTheScreen();
  });
});
