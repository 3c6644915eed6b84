// Where a late upload is shown.

import { fireEvent, screen, within } from '@testing-library/react-native';

import { HOUR_MS } from '../../domain/time.js';
import { createStaffedProject } from '../support/fixtures.js';
import { createFollowUp, createLead } from '../support/lead/leadFixtures.js';
import { openLeadLink, openLeadList } from '../support/lead/leadSteps.js';
import { findMemberRow, openLiveMap } from '../support/map/mapSteps.js';
import { renderApp } from '../support/renderApp.js';
import { createShift } from '../support/shift/routeFixtures.js';
import { createCheckIn, createTask } from '../support/task/taskFixtures.js';
import { openTask } from '../support/task/taskSteps.js';
import { pressButton } from '../support/userSteps.js';

const RECORD_NOTE = /^Uploaded late · Today \d\d:\d\d$/;
const SHIFT_NOTE = /^Shift uploaded late · Today \d\d:\d\d$/;

let project;
let manager;
let prospector;
let lead;
let task;

beforeAll(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
  const lateTimes = { createdAt: Date.now() - 2 * HOUR_MS, uploadedAt: Date.now() };
  lead = await createLead(prospector, lateTimes);
  await createLead(prospector, { name: 'Sun Hao', uploadedAt: Date.now() });
  await createFollowUp(lead, lateTimes);
  task = await createTask(manager, [prospector]);
  await createCheckIn(prospector, task, lateTimes);
  await createShift(prospector, project, { uploadedAt: Date.now() });
});

test("a manager's lead list marks only the late lead", async () => {
  await renderApp({ user: manager });

  await openLeadList();

  await screen.findByText('Sun Hao');
  expect(screen.getAllByText(RECORD_NOTE)).toHaveLength(1);
});

test("a prospector's lead list marks nothing", async () => {
  await renderApp({ user: prospector });

  await openLeadList();

  await screen.findByText('Sun Hao');
  expect(screen.queryByText(RECORD_NOTE)).toBeNull();
});

test("the timeline marks the lead's creation and the follow-up", async () => {
  const { device } = await renderApp({ user: manager });

  await openLeadLink(device, lead.id);

  await screen.findByText('Will visit on Saturday');
  expect(screen.getAllByText(RECORD_NOTE)).toHaveLength(2);
});

test("a task's check-in list marks the check-in", async () => {
  await renderApp({ user: manager });

  await openTask(task.title);

  expect(await screen.findByText(RECORD_NOTE)).toBeOnTheScreen();
});

test('the Live map marks the shift', async () => {
  await openLiveMap({ user: manager });

  expect(await within(await findMemberRow(prospector)).findByText(SHIFT_NOTE)).toBeOnTheScreen();
});

test('the replay marks the shift', async () => {
  await openLiveMap({ user: manager });
  fireEvent.press(await findMemberRow(prospector));

  await pressButton(/Replay/);

  const [startRow] = await screen.findAllByTestId('replay-event');
  expect(await within(startRow).findByText(SHIFT_NOTE)).toBeOnTheScreen();
});
