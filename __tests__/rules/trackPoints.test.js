import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit/math';
import { serverTimestamp } from 'firebase/firestore';

import { buildTrackPoint } from '../../domain/routeSegment.js';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../domain/time.js';
import {
  MEMBERS_OF_ANY_PROJECT,
  NOBODY,
  OTHER_TEAM_ID,
  OWNER_AND_SUPERVISORS,
  TEAM_MEMBERS,
} from './support/actors.js';
import {
  PROJECT_FILTER,
  TEAM_FILTER,
  TRACKING_TIME_CASES,
  buildActorCases,
  buildFieldSetCases,
  buildForgeryCases,
  buildPositionCases,
  buildScopedListCases,
  buildValueCases,
} from './support/cases.js';
import { buildTestPoint, buildTestShift } from './support/documents.js';
import {
  attemptBatch,
  attemptDelete,
  attemptGet,
  attemptList,
  attemptSet,
  attemptUpdate,
  buildSet,
  seedDocument,
  seedWrites,
  setUpRulesProject,
} from './support/requests.js';

const BATCH_POINT_COUNT = 450;

function buildPointDocument(shift, recordedAt = shift.startedAt) {
  return { ...buildTrackPoint(shift, buildTestPoint(recordedAt)), uploadedAt: serverTimestamp() };
}

setUpRulesProject('trackPoints');

describe('a stored track point', () => {
  const shift = buildTestShift();
  const point = buildPointDocument(shift);

  beforeAll(() => seedWrites([buildSet('shifts', shift), buildSet('trackPoints', point)]));

  test.each(buildActorCases(OWNER_AND_SUPERVISORS))('%s: get by %s', async (expected, actorId) => {
    expect(await attemptGet(actorId, 'trackPoints', point.id)).toBe(expected);
  });

  test.each(buildActorCases(MEMBERS_OF_ANY_PROJECT))(
    '%s: get of a missing document by %s',
    async (expected, actorId) => {
      expect(await attemptGet(actorId, 'trackPoints', 'missing')).toBe(expected);
    },
  );

  test("denied: get of a removed member's own document", async () => {
    const { id } = await seedDocument(
      'trackPoints',
      buildPointDocument(buildTestShift({ userId: 'removedMember' })),
    );

    expect(await attemptGet('removedMember', 'trackPoints', id)).toBe('denied');
  });

  test.each(buildScopedListCases(['userId', '==', 'owner']))(
    '%s: list by %s filtered on %s',
    async (expected, actorId, description, filters) => {
      expect(await attemptList(actorId, 'trackPoints', filters)).toBe(expected);
    },
  );

  test("denied: list of a removed member's own documents", async () => {
    const filters = [PROJECT_FILTER, ['userId', '==', 'removedMember']];

    expect(await attemptList('removedMember', 'trackPoints', filters)).toBe('denied');
  });

  test('allowed: list with a further inequality filter', async () => {
    const filters = [PROJECT_FILTER, TEAM_FILTER, ['uploadedAt', '>=', shift.startedAt]];

    expect(await attemptList('manager', 'trackPoints', filters)).toBe('allowed');
  });

  test('denied: replay of the create', async () => {
    expect(await attemptSet('owner', 'trackPoints', point)).toBe('denied');
  });

  test.each(buildActorCases(NOBODY))('%s: update by %s', async (expected, actorId) => {
    expect(
      await attemptUpdate(actorId, 'trackPoints', point.id, {
        lat: 30,
        uploadedAt: serverTimestamp(),
      }),
    ).toBe(expected);
  });

  test.each(buildActorCases(NOBODY))('%s: delete by %s', async (expected, actorId) => {
    expect(await attemptDelete(actorId, 'trackPoints', point.id)).toBe(expected);
  });
});

describe('creating a track point', () => {
  test.each(buildActorCases(TEAM_MEMBERS))(
    '%s: create in their own shift by %s',
    async (expected, actorId) => {
      const shift = await seedDocument('shifts', buildTestShift({ userId: actorId }));

      expect(await attemptSet(actorId, 'trackPoints', buildPointDocument(shift))).toBe(expected);
    },
  );

  test.each(buildActorCases(['owner']))(
    '%s: create in the shift of owner by %s',
    async (expected, actorId) => {
      const shift = await seedDocument('shifts', buildTestShift());

      expect(await attemptSet(actorId, 'trackPoints', buildPointDocument(shift))).toBe(expected);
    },
  );

  test('denied: create in a missing shift', async () => {
    expect(await attemptSet('owner', 'trackPoints', buildPointDocument(buildTestShift()))).toBe(
      'denied',
    );
  });

  test("denied: create in a shift of the caller's former team", async () => {
    const shift = await seedDocument('shifts', buildTestShift({ teamId: OTHER_TEAM_ID }));

    expect(await attemptSet('owner', 'trackPoints', buildPointDocument(shift))).toBe('denied');
  });

  test.each([
    ...buildForgeryCases('userId'),
    ...buildFieldSetCases(buildPointDocument(buildTestShift())),
    ...buildPositionCases('lat', 'lng'),
    ...buildValueCases('accuracyM', { allowed: [0, 100], denied: [-1, 100.1, null] }),
    ...buildValueCases('batteryLevel', { allowed: [0, 1, null], denied: [-1, 1.1] }),
    ...buildValueCases('isMocked', { allowed: [true], denied: [null] }),
    ...buildValueCases('followsGap', { allowed: [true], denied: [null] }),
    ...buildValueCases('uploaded', { denied: [false] }),
    ['denied', 'a client uploadedAt', { uploadedAt: Date.now() }],
    ['denied', 'an arbitrary ID', { id: randomUUID() }],
  ])('%s: create with %s', async (expected, description, overrides) => {
    const shift = await seedDocument('shifts', buildTestShift());
    const point = { ...buildPointDocument(shift), ...overrides };

    expect(await attemptSet('owner', 'trackPoints', point)).toBe(expected);
  });

  test.each(TRACKING_TIME_CASES)(
    '%s: create with recordedAt %s',
    async (expected, description, offsetMs) => {
      const recordedAt = Date.now() + offsetMs;
      const shift = await seedDocument(
        'shifts',
        buildTestShift({ startedAt: recordedAt - HOUR_MS }),
      );
      const point = buildPointDocument(shift, recordedAt);

      expect(await attemptSet('owner', 'trackPoints', point)).toBe(expected);
    },
  );

  test('allowed: create of a full batch', async () => {
    const shift = await seedDocument('shifts', buildTestShift());
    const writes = range(BATCH_POINT_COUNT).map((index) =>
      buildSet('trackPoints', buildPointDocument(shift, shift.startedAt + index * SECOND_MS)),
    );

    expect(await attemptBatch('owner', writes)).toBe('allowed');
  });
});

describe('the bounds of the shift', () => {
  const { startedAt, expiresAt } = buildTestShift({ startedAt: Date.now() - 3 * DAY_MS });
  const endedAt = startedAt + HOUR_MS;

  test.each([
    ['allowed', 'at startedAt', startedAt],
    ['denied', 'before startedAt', startedAt - 1],
    ['allowed', 'at expiresAt', expiresAt],
    ['denied', 'after expiresAt', expiresAt + 1],
  ])('%s: create %s of an active shift', async (expected, description, recordedAt) => {
    const shift = await seedDocument('shifts', buildTestShift({ startedAt }));
    const point = buildPointDocument(shift, recordedAt);

    expect(await attemptSet('owner', 'trackPoints', point)).toBe(expected);
  });

  test.each([
    ['allowed', 'at endedAt', endedAt],
    ['denied', 'after endedAt', endedAt + 1],
  ])('%s: create %s of an ended shift', async (expected, description, recordedAt) => {
    const shift = buildTestShift({ startedAt, endedAt, status: 'ended' });
    await seedDocument('shifts', shift);
    const point = buildPointDocument(shift, recordedAt);

    expect(await attemptSet('owner', 'trackPoints', point)).toBe(expected);
  });
});
