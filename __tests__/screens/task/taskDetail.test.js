import { screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_PHOTO } from '../../../dev/device/samplePhoto.js';
import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { createMember, createStaffedProject, saveDocument } from '../../support/fixtures.js';
import { createCountedLead, updateCountedLead } from '../../support/ranking/rankingFixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { createCheckIn, createTask } from '../../support/task/taskFixtures.js';
import { openTask } from '../../support/task/taskSteps.js';
import { pressButton } from '../../support/userSteps.js';

let team;
let manager;
let prospector;

beforeEach(async () => {
  ({ team, manager, prospector } = await createStaffedProject());
});

test('an open Task detail says so when the task is given to someone else', async () => {
  const task = await createTask(manager, [prospector]);
  const teammate = await createMember(team);
  await renderApp({ user: prospector });
  await openTask(task.title);

  await saveDocument('tasks', { ...task, assigneeIds: [teammate.id] });

  expect(await screen.findByText("This task isn't available")).toBeOnTheScreen();
});

describe("a manager's Task detail", () => {
  async function openTaskAsManager(task) {
    await renderApp({ user: manager });
    await pressButton('All tasks');
    await openTask(task.title);
  }

  function createPastTask() {
    const startAt = Date.now() - DAY_MS;
    return createTask(manager, [prospector], { mode: 'route', startAt, endAt: startAt + HOUR_MS });
  }

  async function openPastTaskAsManager(task) {
    await renderApp({ user: manager });
    await pressButton('All tasks');
    await pressButton('Past');
    await openTask(task.title);
  }

  test('applies the lead target to each assignee', async () => {
    const teammate = await createMember(team, { displayName: 'Zhang Wei' });
    const sourceTask = await createTask(manager, [prospector, teammate], { leadTarget: 8 });
    await createCountedLead(prospector, { sourceTask });

    await openTaskAsManager(sourceTask);

    expect(await screen.findByText('1 of 16 leads')).toBeOnTheScreen();
    expect(await screen.findByLabelText('1 of 8 leads')).toBeOnTheScreen();
    expect(await screen.findByLabelText('0 of 8 leads')).toBeOnTheScreen();
  });

  test('shows the leads that remain on an open task', async () => {
    await openTaskAsManager(await createTask(manager, [prospector]));

    expect(await screen.findByText('8 to go')).toBeOnTheScreen();
  });

  test.each(['cancelled', 'done'])('omits the remaining leads of a %s task', async (status) => {
    await openTaskAsManager(await createTask(manager, [prospector], { status }));

    await screen.findByText('0 of 8 leads');
    expect(screen.queryByText('8 to go')).toBeNull();
  });

  test('omits the remaining leads of an open task of an earlier day', async () => {
    await openPastTaskAsManager(await createPastTask());

    await screen.findByText('0 of 8 leads');
    expect(screen.queryByText('8 to go')).toBeNull();
  });

  test('says that a finished task reached its target', async () => {
    const sourceTask = await createTask(manager, [prospector], { status: 'done', leadTarget: 1 });
    await createCountedLead(prospector, { sourceTask });

    await openTaskAsManager(sourceTask);

    expect(await screen.findByText('Target reached')).toBeOnTheScreen();
  });

  test('counts a visit as soon as the ERP reports it', async () => {
    const sourceTask = await createPastTask();
    const lead = await createCountedLead(prospector, { sourceTask });
    await openPastTaskAsManager(sourceTask);
    await screen.findByLabelText('Visits: 0');

    await updateCountedLead(lead, { status: 'visited', visitedAt: Date.now() });

    expect(await screen.findByLabelText('Visits: 1')).toBeOnTheScreen();
  });

  test('opens an assignee on the map', async () => {
    await openTaskAsManager(await createTask(manager, [prospector]));

    await pressButton(/Li Na/);

    expect(await screen.findByTestId('map-details')).toHaveTextContent(/Li Na/);
  });

  test("omits the upload status of a member's check-in", async () => {
    const task = await createTask(manager, [prospector]);
    await createCheckIn(prospector, task);

    await openTaskAsManager(task);

    await screen.findByText(/80 m from the point/);
    expect(screen.queryByText('Uploaded')).toBeNull();
  });

  test("says that a deleted user's check-in has no photo", async () => {
    const task = await createTask(manager, [prospector]);
    await createCheckIn(prospector, task, { photoPath: null, thumbnail: null });
    await openTaskAsManager(task);

    await pressButton(/80 m from the point/);

    expect(await screen.findByText(/The photo was deleted/)).toBeOnTheScreen();
  });

  test("opens a check-in's full photo", async () => {
    const task = await createTask(manager, [prospector]);
    await createCheckIn(prospector, task);
    await openTaskAsManager(task);

    await pressButton(/80 m from the point/);

    const source = { uri: `data:image/jpeg;base64,${SAMPLE_PHOTO.base64}` };
    await waitFor(() =>
      expect(screen.getByLabelText('Check-in photo by Li Na')).toHaveProp('source', source),
    );
  });
});
