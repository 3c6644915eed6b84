import { range } from 'es-toolkit/math';

import { HOUR_MS, SECOND_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import { updateFields } from '../../support/auth/accountFixtures.js';
import {
  PROJECT_CENTER,
  createStaffedProject,
  createTeam,
  createUniqueId,
  saveDocument,
} from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import {
  addLead,
  getQueueItems,
  getUploadStates,
  uploadQueue,
  waitForEmptyQueue,
} from '../../support/queue/queueSteps.js';
import { readShiftDocuments, rewindClock } from '../../support/shift/shiftSteps.js';
import { startServices } from '../../support/startServices.js';
import { waitUntil } from '../../support/waitUntil.js';

const MAX_DOCUMENT_SIZE_BYTES = 1024 * 1024;

let project;
let prospector;
let services;

beforeEach(async () => {
  ({ project, prospector } = await createStaffedProject());
  services = await startServices({ user: prospector });
});

afterEach(() => jest.restoreAllMocks());

async function editNotes(lead, notes) {
  await services.leads.editLead(lead, { name: lead.name, intention: 'A', notes });
  await waitForEmptyQueue(services);
}

/** Awaits `callback` before each of the app's next `commitCount` commits is sent. */
function interceptCommits(commitCount, callback) {
  const originalFetch = globalThis.fetch;
  let remainingCount = commitCount;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    if (url.includes(':commit') && remainingCount > 0) {
      remainingCount -= 1;
      await callback();
    }
    return originalFetch(url, options);
  });
}

async function moveToNewTeam() {
  const { team } = await createTeam(project);
  await saveDocument('users', { ...prospector, teamId: team.id });
}

test('a request that the server finds invalid blocks no later item', async () => {
  await addLead(services, { notes: 'x'.repeat(MAX_DOCUMENT_SIZE_BYTES + 1) });
  await addLead(services);

  await services.queue.flush();

  expect(getUploadStates(services)).toEqual(['rejected', 'uploaded']);
});

test('an edit uploads although the lead changes during three attempts in a row', async () => {
  const lead = await createLead(prospector);
  interceptCommits(3, () =>
    updateFields(`leads/${lead.id}`, { erpCustomerId: createUniqueId(), updatedAt: Date.now() }),
  );

  await editNotes(lead, 'Near a school');

  expect(getUploadStates(services)).toEqual(['uploaded']);
});

test('a lead uploads although its user changes team during the request', async () => {
  interceptCommits(1, async () => {
    await moveToNewTeam();
    await waitUntil(() => services.session.store.getState().profile.teamId !== prospector.teamId);
  });

  await addLead(services);
  await waitForEmptyQueue(services);

  expect(getUploadStates(services)).toEqual(['uploaded']);
});

describe('a retry of a rejected edit after a later edit', () => {
  let lead;

  beforeEach(async () => {
    lead = await createLead(prospector);
    await saveDocument('leads', { ...lead, ownerId: createUniqueId() });
    await editNotes(lead, 'Two bedrooms');
    await saveDocument('leads', lead);
    services.device.clock.advance(1);
    await editNotes(lead, 'Three bedrooms');
    await services.queue.retry(getQueueItems(services));
  });

  test('keeps the later edit', async () => {
    expect(await readDocument(`leads/${lead.id}`)).toMatchObject({ notes: 'Three bedrooms' });
  });

  test('leaves nothing to review', () => {
    expect(getUploadStates(services)).toEqual(['uploaded', 'uploaded']);
  });
});

describe('with 60 queued points', () => {
  let shift;
  let fixes;

  beforeEach(async () => {
    const { device, tracker } = services;
    device.location.setPermission({ level: 'background' });
    rewindClock(device);
    await tracker.startShift();
    await waitForEmptyQueue(services);
    ({ shift } = tracker.store.getState());
    fixes = range(60).map((index) => ({
      ...PROJECT_CENTER,
      accuracyM: 8,
      isMocked: false,
      recordedAt: shift.startedAt + index * 30 * SECOND_MS,
    }));
    device.network.setIsOnline(false);
    device.clock.advance(HOUR_MS);
    await tracker.recordFixes(fixes);
  });

  async function uploadAndCountCommits() {
    const commitBatch = jest.spyOn(services.database, 'commitBatch');
    await uploadQueue(services);
    return commitBatch.mock.calls.length;
  }

  test('a change of team rejects them all without bisecting the batch', async () => {
    await moveToNewTeam();

    // The commit is repeated once if the new profile arrives while it is in flight.
    expect(await uploadAndCountCommits()).toBeLessThanOrEqual(2);
    expect(getUploadStates(services)).toEqual(['uploaded', ...fixes.map(() => 'rejected')]);
  });

  test('those before the server ended the shift upload in the second commit', async () => {
    await saveDocument('shifts', { ...shift, status: 'ended', endedAt: fixes[9].recordedAt });

    expect(await uploadAndCountCommits()).toBe(2);
    expect(await readShiftDocuments('trackPoints', shift)).toHaveLength(10);
  });
});
