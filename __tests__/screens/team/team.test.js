import { screen, waitFor, within } from '@testing-library/react-native';

import { buildShift } from '../../../domain/shift/shift.js';
import { buildShiftStatus } from '../../../domain/shift/shiftStatus.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import { openProfile } from '../../support/auth/accountSteps.js';
import { callFunction } from '../../support/callFunction.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import {
  createMember,
  createStaffedProject,
  createUniquePhone,
  saveDocument,
} from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { openLeadLink } from '../../support/lead/leadSteps.js';
import { addLead, waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import { renderApp } from '../../support/renderApp.js';
import { buildWalk } from '../../support/shift/routeFixtures.js';
import { startShift } from '../../support/shift/shiftSteps.js';
import { startServices } from '../../support/startServices.js';
import { createMajorAccount } from '../../support/task/taskFixtures.js';
import { pressButton, pressControl, pressText } from '../../support/userSteps.js';
import { waitUntil } from '../../support/waitUntil.js';

let team;
let manager;
let prospector;

enableCloudFunctions();

beforeEach(async () => {
  ({ team, manager, prospector } = await createStaffedProject());
});

describe('the Team screen', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await renderApp({ user: manager }));
    await openProfile();
    await pressButton('Team');
  });

  test("follows a member's state through the day", async () => {
    const row = within(await screen.findByRole('button', { name: 'Li Na' }));
    expect(await row.findByText('Not started')).toBeOnTheScreen();

    await startShift(await startServices({ user: prospector }));
    expect(await row.findByText('On shift')).toBeOnTheScreen();

    device.clock.advance(11 * MINUTE_MS);
    expect(await row.findByText('No signal')).toBeOnTheScreen();
  });

  test("shows a member's results today in place of their phone", async () => {
    const row = within(await screen.findByRole('button', { name: 'Li Na' }));
    await row.findByText('No results yet today');

    await createLead(prospector);

    expect(await row.findByText(/^1.lead/)).toBeOnTheScreen();
    expect(row.queryByText(new RegExp(prospector.phone.slice(-4)))).toBeNull();
  });

  test('calls a member', async () => {
    await pressButton('Li Na');

    await pressButton('Call');

    expect(device.linking.getOpenedUrls()).toEqual([`tel:${prospector.phone}`]);
  });

  test("opens only that member's leads", async () => {
    await createLead(prospector, { name: 'Chen Jing' });
    await createLead(manager, { name: 'Sun Hao' });
    await pressButton('Li Na');

    await pressButton('View leads');

    expect(await screen.findByText('Chen Jing')).toBeOnTheScreen();
    expect(screen.queryByText('Sun Hao')).toBeNull();
  });

  test("gives a removed member's leads to the manager by default", async () => {
    await createLead(prospector);
    await pressButton('Li Na');
    await pressButton('Remove from team');

    await pressButton('Remove');

    expect(await screen.findByText('1 lead went to Wang Fang.')).toBeOnTheScreen();
    expect(await readDocument(`users/${prospector.id}`)).toMatchObject({ teamId: null });
  });

  test('says that the member had left, and who has their leads', async () => {
    await createMember(team, { displayName: 'Zhang Wei' });
    await createLead(prospector);
    await pressButton('Li Na');
    await pressButton('Remove from team');
    await pressText('Wang Fang (you)');
    await pressControl('radio', 'Zhang Wei');
    await callFunction(prospector, 'removeTeamMember', { memberId: prospector.id });

    await pressButton('Remove');

    expect(await screen.findByText('Li Na had already left')).toBeOnTheScreen();
    expect(screen.getByText('1 lead went to Wang Fang.')).toBeOnTheScreen();
  });

  test('tells apart two possible recipients with the same name', async () => {
    const namesakes = await Promise.all(
      ['0417', '2210'].map((suffix) =>
        createMember(team, {
          displayName: 'Zhang Wei',
          phone: createUniquePhone().slice(0, -4) + suffix,
        }),
      ),
    );
    await pressButton('Li Na');
    await pressButton('Remove from team');

    await pressText('Wang Fang (you)');

    for (const { phone } of namesakes) {
      const name = `Zhang Wei (${phone.slice(-4)})`;
      expect(await screen.findByRole('radio', { name })).toBeOnTheScreen();
    }
  });

  test("warns before a removal once the member's phone is silent", async () => {
    await startShift(await startServices({ user: prospector }));
    await screen.findByText('On shift');
    await pressButton('Li Na');
    await pressButton('Remove from team');
    await screen.findByText('Remove Li Na?');
    expect(screen.queryByText(/Check with them first/)).toBeNull();

    device.clock.advance(11 * MINUTE_MS);

    expect(await screen.findByText(/^No signal since \d\d:\d\d$/)).toBeOnTheScreen();
  });

  test("warns before a removal while the member's phone uploads a backlog", async () => {
    const project = await readDocument(`projects/${team.projectId}`);
    const shift = buildShift({ ...project, user: prospector, startedAt: Date.now() - MINUTE_MS });
    await saveDocument('shiftStatuses', {
      ...buildShiftStatus(shift, buildWalk(), { hasBacklog: true }),
      shiftStartedAt: shift.startedAt,
      uploadedAt: Date.now(),
    });
    await screen.findByText('On shift');

    await pressButton('Li Na');
    await pressButton('Remove from team');

    expect(await screen.findByText('Their phone is still uploading')).toBeOnTheScreen();
  });

  test("gives a removed member's leads to the chosen colleague", async () => {
    const colleague = await createMember(team, { displayName: 'Zhang Wei' });
    const lead = await createLead(prospector);
    await pressButton('Li Na');
    await pressButton('Remove from team');
    await pressText('Wang Fang (you)');
    await pressControl('radio', 'Zhang Wei');

    await pressButton('Remove');

    await screen.findByText('Li Na was removed');
    expect(await readDocument(`leads/${lead.id}`)).toMatchObject({ ownerId: colleague.id });
  });
});

describe("the colleague who takes a removed member's leads", () => {
  let device;
  let lead;

  beforeEach(async () => {
    const colleague = await createMember(team, { displayName: 'Zhang Wei' });
    lead = await createLead(prospector, { sourceTask: await createMajorAccount(prospector) });
    const removal = { memberId: prospector.id, leadRecipientId: colleague.id };
    await callFunction(manager, 'removeTeamMember', removal);
    ({ device } = await renderApp({ user: colleague }));
  });

  test('opens their major account from Home', async () => {
    await pressText('Haitong Software');

    expect(await screen.findByText('Ms Qian, HR')).toBeOnTheScreen();
  });

  test('opens their major account from a lead', async () => {
    await screen.findByText('Haitong Software');
    await openLeadLink(device, lead.id);
    await screen.findByRole('heading', { name: lead.name });

    await pressText('Haitong Software');

    expect(await screen.findByText('Ms Qian, HR')).toBeOnTheScreen();
  });
});

describe("a removed member's open app", () => {
  function removeProspector() {
    return callFunction(manager, 'removeTeamMember', { memberId: prospector.id });
  }

  async function readStoredText({ storage }) {
    return JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
  }

  test('returns to Join team and says why', async () => {
    await renderApp({ user: prospector });

    await removeProspector();

    expect(await screen.findByText("You're no longer in East Team")).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toBeOnTheScreen();
  });

  test('stops tracking', async () => {
    const { device, services } = await renderApp({ user: prospector });
    await startShift(services);
    await waitForEmptyQueue(services);
    expect(device.location.store.getState().backgroundUpdates).not.toBeNull();

    await removeProspector();

    await waitFor(() => expect(device.location.store.getState().backgroundUpdates).toBeNull());
  });

  test('drops cached customer data', async () => {
    const lead = await createLead(prospector);
    const { device } = await renderApp({ user: prospector });
    await waitUntil(async () => (await readStoredText(device)).includes(lead.phone));

    await removeProspector();

    await waitFor(async () => expect(await readStoredText(device)).not.toContain(lead.phone));
  });

  test("drops the queue's copy of a lead that was just uploaded", async () => {
    const { device, services } = await renderApp({ user: prospector });
    await addLead(services, { name: 'Zhou Yan' });
    await waitForEmptyQueue(services);

    await removeProspector();

    await waitFor(async () => expect(await readStoredText(device)).not.toContain('Zhou Yan'));
  });

  test('names the lead that did not upload', async () => {
    const { device, services } = await renderApp({ user: prospector });
    device.network.setIsOnline(false);
    await addLead(services, { name: 'Zhou Yan' });
    await removeProspector();

    device.network.setIsOnline(true);

    expect(await screen.findByText(/^Route .* never received: Zhou Yan\.$/)).toBeOnTheScreen();
  });

  test('keeps a lead that was queued at the time, and shows it in the banner', async () => {
    const { device, services } = await renderApp({ user: prospector });
    device.network.setIsOnline(false);
    await addLead(services);
    await removeProspector();

    device.network.setIsOnline(true);

    await screen.findByLabelText('Invite code');
    expect(await screen.findByText('1 not uploaded')).toBeOnTheScreen();
  });
});
