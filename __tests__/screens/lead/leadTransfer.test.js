import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { updateFields } from '../../support/auth/accountFixtures.js';
import { readLead } from '../../support/erp/erpFixtures.js';
import { createMember, createStaffedProject } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { getListedNames, openLeadLink, openLeadList } from '../../support/lead/leadSteps.js';
import { uploadQueue } from '../../support/queue/queueSteps.js';
import { renderApp } from '../../support/renderApp.js';
import { createTask } from '../../support/task/taskFixtures.js';
import { openTask } from '../../support/task/taskSteps.js';
import { pressButton, pressControl } from '../../support/userSteps.js';

let manager, prospector, teammate, lead;

beforeEach(async () => {
  const staff = await createStaffedProject();
  ({ manager, prospector } = staff);
  teammate = await createMember(staff.team, { displayName: 'Wu Lei' });
  lead = await createLead(prospector);
});

async function confirmHandover() {
  await pressControl('radio', /Wu Lei/);
  await pressButton('Hand over');
}

test('a lead that is handed over shows its new owner and the timeline entry', async () => {
  const { device } = await renderApp({ user: prospector });
  await openLeadLink(device, lead.id);
  await pressButton('More actions');
  await pressButton(/Hand over/);

  await confirmHandover();

  expect(await screen.findByText("Wu Lei's lead")).toBeOnTheScreen();
  expect(screen.getByText('To Wu Lei')).toBeOnTheScreen();
});

test('selected leads that are handed over offline leave the list at once', async () => {
  await createLead(prospector, { name: 'Zhou Yan' });
  await createLead(prospector, { name: 'Sun Hao' });
  const { device, services } = await renderApp({ user: prospector });
  await openLeadList();
  await userEvent.longPress(await screen.findByText('Chen Jing'));
  await pressControl('checkbox', /Zhou Yan/);
  await device.network.setIsOnline(false);
  await pressButton('Hand over 2');

  await confirmHandover();

  await waitFor(() => expect(getListedNames()).toEqual(['Sun Hao']));
  await uploadQueue(services);
  expect(await readLead(lead)).toMatchObject({ ownerId: teammate.id });
});

describe("a lead that was handed over stays in its creator's task results", () => {
  let sourceTask;

  beforeEach(async () => {
    sourceTask = await createTask(manager, [prospector], { leadTarget: 8 });
  });

  test('when the server has the hand-over', async () => {
    await createLead(prospector, { sourceTask, ownerId: teammate.id });
    await renderApp({ user: prospector });

    await openTask(sourceTask.title);

    expect(await screen.findByText('1 of 8 leads')).toBeOnTheScreen();
  });

  test('unless its owner deleted it, which 1.1.1 allowed', async () => {
    await createLead(prospector, { sourceTask, ownerId: teammate.id });
    await createLead(prospector, { sourceTask, ownerId: teammate.id, deleted: true });
    await renderApp({ user: prospector });

    await openTask(sourceTask.title);

    expect(await screen.findByText('1 of 8 leads')).toBeOnTheScreen();
  });

  test('while the hand-over is queued', async () => {
    await createLead(prospector, { sourceTask, name: 'Zhou Yan' });
    const { device } = await renderApp({ user: prospector });
    await screen.findByText(sourceTask.title);
    await openLeadList();
    await userEvent.longPress(await screen.findByText('Zhou Yan'));
    await device.network.setIsOnline(false);
    await pressButton('Hand over 1');
    await confirmHandover();
    await waitFor(() => expect(getListedNames()).toEqual(['Chen Jing']));

    await pressControl('tab', 'Home');
    await openTask(sourceTask.title);

    expect(await screen.findByText('1 of 8 leads')).toBeOnTheScreen();
  });
});

test('a manager hands over only their own among the selected leads', async () => {
  await createLead(manager, { name: 'Zhou Yan' });
  await renderApp({ user: manager });
  await openLeadList();

  await userEvent.longPress(await screen.findByText('Chen Jing'));
  await pressControl('checkbox', /Zhou Yan/);

  expect(await screen.findByRole('button', { name: 'Hand over 1' })).toBeOnTheScreen();
});

test("the list shows a renamed member's earlier leads under the new name", async () => {
  await updateFields(`users/${prospector.id}`, { displayName: 'Lina Li' });
  await renderApp({ user: manager });

  await openLeadList();

  expect(await screen.findByText('Lina Li ·')).toBeOnTheScreen();
});
