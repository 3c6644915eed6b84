import { serverTimestamp } from 'firebase/firestore';

import { buildShiftStatus } from '../../../domain/shift/shiftStatus.js';
import { TEAM_MEMBERS, TEAM_SCOPE } from '../support/actors.js';
import {
  buildActorCases,
  buildFieldSetCases,
  buildForgeryCases,
  buildTextCases,
  buildValueCases,
} from '../support/cases.js';
import { buildTestPoint, buildTestShift } from '../support/documents.js';
import {
  attemptDelete,
  attemptGet,
  attemptList,
  attemptSet,
  seedDocument,
  setUpRulesProject,
} from '../support/requests.js';

const PATH = 'shiftStatuses';

function buildStatus(shift = buildTestShift(), overrides = {}) {
  const status = buildShiftStatus(shift, [buildTestPoint(shift)]);
  return { ...status, uploadedAt: serverTimestamp(), ...overrides };
}

function seedStatus(overrides) {
  return seedDocument(PATH, buildStatus(buildTestShift(), overrides));
}

setUpRulesProject(PATH);

test.each(buildActorCases(TEAM_MEMBERS))(
  '%s: create ahead of their own shift by %s',
  async (expected, actorId) => {
    const status = buildStatus(buildTestShift({ userId: actorId }));

    expect(await attemptSet(actorId, PATH, status)).toBe(expected);
  },
);

test.each(buildActorCases(['owner']))(
  '%s: create for the shift of owner by %s',
  async (expected, actorId) => {
    const shift = await seedDocument('shifts', buildTestShift());

    expect(await attemptSet(actorId, PATH, buildStatus(shift, { userId: actorId }))).toBe(expected);
  },
);

test.each([
  ...buildForgeryCases('userId'),
  ...buildFieldSetCases(buildStatus()),
  ...buildTextCases('lastPoint', 80),
  ...buildValueCases('hasBacklog', { allowed: [true], denied: ['true'] }),
  ...buildValueCases('lastMockedAt', { allowed: [1], denied: [null] }),
  ...buildValueCases('shiftStartedAt', { allowed: [1], denied: [null] }),
  ['denied', 'a client uploadedAt', { uploadedAt: Date.now() }],
])('%s: create with %s', async (expected, description, overrides) => {
  expect(await attemptSet('owner', PATH, buildStatus(buildTestShift(), overrides))).toBe(expected);
});

test.each(buildActorCases(['owner']))('%s: update by %s', async (expected, actorId) => {
  const status = await seedStatus();

  expect(await attemptSet(actorId, PATH, { ...status, userId: actorId })).toBe(expected);
});

test('denied: update that removes lastMockedAt', async () => {
  const status = await seedStatus({ lastMockedAt: Date.now() });

  expect(await attemptSet('owner', PATH, { ...status, lastMockedAt: undefined })).toBe('denied');
});

test('denied: delete by the owner', async () => {
  expect(await attemptDelete('owner', PATH, (await seedStatus()).id)).toBe('denied');
});

test.each(buildActorCases(['owner', 'manager', 'director']))(
  '%s: get by %s',
  async (expected, actorId) => {
    expect(await attemptGet(actorId, PATH, (await seedStatus()).id)).toBe(expected);
  },
);

test.each(buildActorCases(['manager', 'director']))(
  "%s: list of the team's statuses by %s",
  async (expected, actorId) => {
    const filters = Object.entries(TEAM_SCOPE).map(([field, value]) => [field, '==', value]);

    expect(await attemptList(actorId, PATH, filters)).toBe(expected);
  },
);
