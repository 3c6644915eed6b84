import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { readDocument } from '../../../functions/src/database.js';
import { removeMember } from '../../../functions/src/team/removeMember.js';
import { createMember, createStaffedProject, saveDocument } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { createMajorAccount } from '../../support/task/taskFixtures.js';
import { openTask } from '../../support/task/taskSteps.js';
import { fillField, pressButton, pressControl } from '../../support/userSteps.js';

let team;
let manager;
let prospector;
let task;

beforeEach(async () => {
  ({ team, manager, prospector } = await createStaffedProject());
  task = await createMajorAccount(prospector);
});

describe("the manager's open Accounts list", () => {
  beforeEach(async () => {
    const finishedTask = await createMajorAccount(prospector);
    await saveDocument('tasks', { ...finishedTask, title: 'Renhe Hospital', status: 'done' });
    await renderApp({ user: manager });
    await pressButton('All tasks');
    await pressButton('Accounts');
    await screen.findByText('Renhe Hospital');
  });

  test('shows a renamed and then finished major account as it is', async () => {
    await saveDocument('tasks', { ...task, title: 'Haitong Cloud' });
    await screen.findByText('Haitong Cloud');

    await saveDocument('tasks', { ...task, title: 'Haitong Cloud', status: 'done' });

    await waitFor(() =>
      expect(screen.getByRole('button', { name: /Haitong Cloud/ })).toHaveTextContent(/Finished/),
    );
  });

  test('drops a removed major account', async () => {
    const laterTask = await createMajorAccount(prospector);

    await saveDocument('tasks', { ...task, status: 'cancelled', deleted: true });
    await saveDocument('tasks', { ...laterTask, title: 'Donghai', status: 'done' });

    await waitFor(() =>
      expect(screen.getByRole('button', { name: /Donghai/ })).toHaveTextContent(/Finished/),
    );
    expect(screen.queryByText(task.title)).toBeNull();
  });
});

test('Home counts the major accounts that it has no room for, and opens them', async () => {
  await saveDocument('tasks', { ...task, title: 'Oldest Company', createdAt: task.createdAt - 1 });
  await Promise.all(range(3).map(() => createMajorAccount(prospector)));
  await renderApp({ user: prospector });

  await pressButton('1 more account');

  expect(await screen.findByText('Oldest Company')).toBeOnTheScreen();
});

test.each(['open', 'done'])('a lead shows the new name of its %s major account', async (status) => {
  const lead = await createLead(prospector, { sourceTask: task });
  await saveDocument('tasks', { ...task, title: 'Haitong Cloud', status });
  await renderApp({ user: prospector });
  await pressControl('tab', 'Leads');

  await pressButton(new RegExp(lead.name));

  await screen.findByText(/· Haitong Cloud/);
  expect(screen.queryByText(/Haitong Software/)).toBeNull();
});

test('an inherited major account counts its inherited leads', async () => {
  const colleague = await createMember(team);
  await createLead(prospector, { sourceTask: task });
  await removeMember({ teamId: team.id, memberId: prospector.id, leadRecipientId: colleague.id });

  await renderApp({ user: colleague });

  expect(await screen.findByText('1 lead')).toBeOnTheScreen();
});

test('a major account that was added by mistake can be removed', async () => {
  await renderApp({ user: prospector });
  await openTask(task.title);
  await pressButton('Task actions');
  await pressButton('Remove account');

  await pressButton('Remove account');

  expect(await screen.findByText('No tasks today')).toBeOnTheScreen();
  expect(await readDocument(`tasks/${task.id}`)).toMatchObject({ deleted: true });
});

describe('typing a company that the team already has', () => {
  async function typeCompany(user) {
    await renderApp({ user });
    await pressButton('+ Major account');
    await fillField('Company', 'haitong software co., ltd.');
  }

  test("offers the user's own major account", async () => {
    await typeCompany(prospector);

    await pressButton(/You already have Haitong Software/);

    expect(await screen.findByRole('heading', { name: task.title })).toBeOnTheScreen();
  });

  test('names the colleague who has it', async () => {
    await typeCompany(await createMember(team));

    expect(
      await screen.findByText(`${prospector.displayName} already has Haitong Software.`),
    ).toBeOnTheScreen();
  });
});

test('an edit keeps what another phone changed while the form was open', async () => {
  await renderApp({ user: prospector });
  await openTask(task.title);
  await pressButton('Task actions');
  await pressButton('Edit account');
  await fillField('Headcount', '1,200');
  const majorAccount = await readDocument(`majorAccounts/${task.id}`);
  await saveDocument('majorAccounts', { ...majorAccount, contact: 'Mr Sun' });
  await screen.findByText('Mr Sun', { includeHiddenElements: true });

  await pressButton('Save changes');

  await screen.findByText('1,200');
  expect(await readDocument(`majorAccounts/${task.id}`)).toMatchObject({ contact: 'Mr Sun' });
});
