import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { MINUTE_MS } from '../../../domain/time.js';
import { PROJECT_CENTER, createStaffedProject } from '../../support/fixtures.js';
import { readProjectLeads } from '../../support/lead/leadFixtures.js';
import { fillLeadForm, openAddLead, submitLeadForm } from '../../support/lead/leadSteps.js';
import { getQueueItems, waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import { renderApp } from '../../support/renderApp.js';
import { moveNorth, rewindClock, startShift } from '../../support/shift/shiftSteps.js';
import { startProxy } from '../../support/startServices.js';
import { createTask } from '../../support/task/taskFixtures.js';
import { fillField, pressButton, pressControl, pressText } from '../../support/userSteps.js';

const FORM_VALUES = { phone: '13800138000', name: 'Zhou Yan' };
const INVALID_PHONE_MESSAGE = 'Enter an 11-digit mobile number starting with 1.';

let project;
let manager;
let prospector;

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
});

async function renderForm(options) {
  const app = await renderApp({ user: prospector, ...options });
  await openAddLead();
  return app;
}

async function saveAndReadLead(services, values = FORM_VALUES) {
  await submitLeadForm(values);
  await waitForEmptyQueue(services);
  const [lead] = await readProjectLeads(project);
  return lead;
}

test('saves the normalized phone, the trimmed name, the intention and the notes', async () => {
  const { services } = await renderForm();
  await pressControl('radio', 'A, Ready to visit');
  await fillField('Notes', 'Three bedrooms');

  const lead = await saveAndReadLead(services, { phone: '+86 138-0013-8000', name: ' 周燕 ' });

  expect(lead).toMatchObject({
    phone: '13800138000',
    name: '周燕',
    intention: 'A',
    notes: 'Three bedrooms',
  });
});

test('groups the phone as it is typed', async () => {
  await renderForm();

  await userEvent.type(await screen.findByLabelText('Phone'), '13800138000');

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('138 0013 8000');
});

test('shows each missing value beside its field', async () => {
  await renderForm();

  await pressButton('Save lead');

  expect(await screen.findByText(INVALID_PHONE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText("Enter the customer's name.")).toBeOnTheScreen();
});

test('flags an incomplete phone when the user leaves the field', async () => {
  await renderForm();

  await userEvent.type(await screen.findByLabelText('Phone'), '1380013');

  expect(await screen.findByText(INVALID_PHONE_MESSAGE)).toBeOnTheScreen();
});

test('asks before closing a filled form', async () => {
  await renderForm();
  await fillLeadForm(FORM_VALUES);

  await pressButton('Close');

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

describe('source task', () => {
  test('is the current task by default', async () => {
    const task = await createTask(manager, [prospector]);
    const { services } = await renderForm();
    await screen.findByText(task.title);

    expect(await saveAndReadLead(services)).toMatchObject({ sourceTaskId: task.id });
  });

  test('is not asked of a user without tasks', async () => {
    await renderForm();

    await screen.findByRole('button', { name: 'Save lead' });
    expect(screen.queryByRole('button', { name: 'Source task' })).toBeNull();
  });

  test('can be cleared', async () => {
    const task = await createTask(manager, [prospector]);
    const { services } = await renderForm();
    await pressText(task.title);

    await pressControl('radio', 'No task');

    expect(await saveAndReadLead(services)).toMatchObject({ sourceTaskId: null });
  });
});

describe('source point', () => {
  async function renderOnShift({ fixAgeMs }) {
    const app = await renderApp({ user: prospector });
    rewindClock(app.device);
    await startShift(app.services);
    app.device.clock.advance(fixAgeMs);
    return app;
  }

  test('is not read off shift, and the form says so', async () => {
    const { device, services } = await renderApp({ user: prospector });
    device.location.setPermission({ level: 'background' });

    await openAddLead();

    expect(await screen.findByText('Off shift · No location')).toBeOnTheScreen();
    expect(await saveAndReadLead(services)).toMatchObject({ sourceLat: null });
    expect(device.location.getReadCount()).toBe(0);
  });

  test('is not mentioned to a manager, who has no shifts', async () => {
    await renderForm({ user: manager });

    await screen.findByRole('button', { name: 'Save lead' });
    expect(screen.queryByText('Off shift · No location')).not.toBeOnTheScreen();
  });

  test("is the tracker's recent fix", async () => {
    const { device, services } = await renderOnShift({ fixAgeMs: 0 });
    device.location.setHasSignal(false);

    await openAddLead();

    expect(await screen.findByText('Location saved · ±8 m')).toBeOnTheScreen();
    expect(await saveAndReadLead(services)).toMatchObject({ sourceLat: PROJECT_CENTER.lat });
  });

  test("is a fresh fix when the tracker's is old", async () => {
    const { device, services } = await renderOnShift({ fixAgeMs: 3 * MINUTE_MS });
    const position = moveNorth(PROJECT_CENTER, 200);
    device.location.setPosition(position);

    await openAddLead();

    await screen.findByText(/Location saved/);
    expect(await saveAndReadLead(services)).toMatchObject({ sourceLat: position.lat });
  });

  test('does not delay Save while the fix is pending', async () => {
    const { device, services } = await renderOnShift({ fixAgeMs: 3 * MINUTE_MS });
    jest.spyOn(device.location, 'getCurrentFix').mockReturnValue(new Promise(() => {}));

    await openAddLead();

    await screen.findByText('Finding location');
    expect(await saveAndReadLead(services)).toMatchObject({ sourceLat: null });
  });
});

describe('failures', () => {
  test('says that it could not check for a duplicate when the server is down', async () => {
    const { portOverrides, setMode } = await startProxy('firestore');
    await renderForm({ portOverrides });
    setMode('down');

    await fillField('Phone', FORM_VALUES.phone);

    expect(await screen.findByText(/Couldn't check for a duplicate/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save lead' })).toBeEnabled();
  });

  test('Save opens Lead detail while the server hangs', async () => {
    const { portOverrides, setMode } = await startProxy('firestore');
    await renderForm({ portOverrides, requestTimeoutMs: 1000 });
    setMode('hang');

    await submitLeadForm(FORM_VALUES);

    expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();
  });

  test('a storage failure keeps the form open with its values and an error', async () => {
    const { device } = await renderForm();
    await fillLeadForm(FORM_VALUES);
    jest.spyOn(device.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));

    await pressButton('Save lead');

    expect(await screen.findByText(/couldn't be saved on your phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('138 0013 8000');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zhou Yan');
  });

  test('three taps on Save queue one lead', async () => {
    const { device, services } = await renderForm();
    device.network.setIsOnline(false);
    await fillLeadForm(FORM_VALUES);
    const saveButton = screen.getByRole('button', { name: 'Save lead' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText('Timeline');
    expect(getQueueItems(services)).toHaveLength(1);
  });
});
