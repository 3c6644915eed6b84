import { screen, waitFor } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import { createStaffedProject, saveDocument } from '../../support/fixtures.js';
import { createLead, readProjectLeads } from '../../support/lead/leadFixtures.js';
import {
  fillLeadForm,
  getListedNames,
  openAddLead,
  openLeadLink,
  openFilter,
  openLeadList,
  submitLeadForm,
} from '../../support/lead/leadSteps.js';
import { waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import { createTestDevice, renderApp } from '../../support/renderApp.js';
import { createMajorAccount, createTask } from '../../support/task/taskFixtures.js';
import { fillField, pressButton, pressControl, pressText } from '../../support/userSteps.js';

let project;
let users;
let device;

beforeEach(async () => {
  ({ project, ...users } = await createStaffedProject());
  device = createTestDevice();
});

function renderAs(role) {
  return renderApp({ user: users[role], device });
}

async function openTaskLink(task) {
  await screen.findByRole('tab', { name: 'Leads' });
  await device.linking.openUrl(`footfall://tasks/${task.id}`);
}

test('Save and add another keeps the chosen source task for the next lead', async () => {
  const currentTask = await createTask(users.manager, [users.prospector]);
  const task = await createMajorAccount(users.prospector);
  const { services } = await renderAs('prospector');
  await openAddLead();
  await pressText(currentTask.title);
  await pressControl('radio', task.title);
  await fillLeadForm({ phone: '13800138001', name: 'Zhou Yan' });

  await pressButton('Save & add another');
  await screen.findByText('Zhou Yan saved');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  await submitLeadForm({ phone: '13800138002', name: 'Ma Ke' });

  await waitForEmptyQueue(services);
  const leads = await readProjectLeads(project);
  expect(leads.map((lead) => lead.sourceTaskId)).toEqual([task.id, task.id]);
});

describe('on a lead with a pending reminder', () => {
  let lead;
  let services;

  beforeEach(async () => {
    const nextFollowUpAt = Date.now() + 5 * MINUTE_MS;
    lead = await createLead(users.prospector, { nextFollowUpAt });
    ({ services } = await renderAs('prospector'));
    await openLeadLink(device, lead.id);
  });

  async function readSavedLead() {
    await waitFor(() => expect(screen.queryByText('Save follow-up')).not.toBeOnTheScreen());
    await waitForEmptyQueue(services);
    return readDocument(`leads/${lead.id}`);
  }

  test('a message shows the reminder and keeps it', async () => {
    await pressButton('Add follow-up');
    await screen.findByText('This reminder stays unless you clear it.');
    await pressControl('radio', 'Message');
    await fillField('Note', 'Sent floor plans');

    await pressButton('Save follow-up');

    expect((await readSavedLead()).nextFollowUpAt).toBe(lead.nextFollowUpAt);
  });

  test('No answer is saved in one tap', async () => {
    await pressButton('Add follow-up');

    await pressText('No answer');

    expect((await readSavedLead()).lastFollowUpNote).toBe('No answer');
  });

  test('Not interested keeps the typed note and marks the lead lost', async () => {
    await pressButton('Add follow-up');
    await fillField('Note', 'Too far from work');

    await pressText('Not interested');

    expect(await readSavedLead()).toMatchObject({
      status: 'lost',
      lostReason: 'notInterested',
      lastFollowUpNote: 'Not interested · Too far from work',
      nextFollowUpAt: null,
    });
  });

  test('one tap copies the number', async () => {
    const writeText = jest.spyOn(device.clipboard, 'writeText');

    await pressButton(/^Copy number/);

    await screen.findByText('Copied');
    expect(writeText).toHaveBeenCalledWith(lead.phone);
  });
});

describe.each(['prospector', 'manager'])("a %s's list", (role) => {
  let task;

  beforeEach(async () => {
    const { manager, prospector } = users;
    task = await createTask(manager, [prospector], { title: 'Mall booth' });
    const createdAt = Date.now() - 70 * DAY_MS;
    await createLead(prospector, { name: 'Zhou Yan', intention: 'A', createdAt });
    await createLead(prospector, { name: 'Ma Ke', intention: 'C', sourceTask: task });
    await renderAs(role);
  });

  test.each([
    ['Intention', /^Intention A/, 'Zhou Yan'],
    ['Source', /^Mall booth/, 'Ma Ke'],
    ['Source', 'No task', 'Zhou Yan'],
    ['Added', 'This month', 'Ma Ke'],
  ])('filters by %s %s', async (filterTitle, optionName, expectedName) => {
    await openLeadList();
    await screen.findByText('All 2');

    await openFilter(filterTitle);
    await pressControl('radio', optionName);

    await waitFor(() => expect(getListedNames()).toEqual([expectedName]));
  });

  test('removes a filter with its chip', async () => {
    await openLeadList();
    await openFilter('Added');
    await pressControl('radio', 'This month');
    await screen.findByText('All 1');

    await pressButton('Remove filter: This month');

    await waitFor(() => expect(getListedNames()).toEqual(['Ma Ke', 'Zhou Yan']));
  });

  test("opens from a task's counts", async () => {
    await openTaskLink(task);

    await pressText('See leads');

    await waitFor(() => expect(getListedNames()).toEqual(['Ma Ke']));
  });
});

describe('a major account', () => {
  let task;

  beforeEach(async () => {
    task = await createMajorAccount(users.prospector);
    const majorAccount = await readDocument(`majorAccounts/${task.id}`);
    await saveDocument('majorAccounts', { ...majorAccount, contact: 'Ms Qian 021-5888 1234' });
  });

  test('shows a follow-up that was saved offline, and schedules its reminder', async () => {
    device.notifications.setPermission('granted');
    await renderAs('prospector');
    await openTaskLink(task);
    await screen.findByText('Calls and visits appear here once they are added.');
    device.network.setIsOnline(false);
    await pressButton('Add follow-up');

    await pressText('No answer');

    expect(await screen.findByText('Next · Tomorrow')).toBeOnTheScreen();
    await waitFor(() =>
      expect(device.notifications.store.getState().reminders).toMatchObject([
        { title: `Follow up with ${task.title}`, url: `footfall://tasks/${task.id}` },
      ]),
    );
  });

  test('that is due is called from Home', async () => {
    await saveDocument('tasks', { ...task, nextFollowUpAt: Date.now() - DAY_MS });
    await renderAs('prospector');

    await pressButton(`Call ${task.title}`);

    expect(device.linking.getOpenedUrls()).toEqual(['tel:02158881234']);
  });
});
