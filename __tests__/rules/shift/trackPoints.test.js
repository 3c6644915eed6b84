import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit/math';

import { DAY_MS, HOUR_MS, SECOND_MS } from '../../../domain/time.js';
import { OTHER_TEAM_ID, TEAM_MEMBERS } from '../support/actors.js';
import {
  TRACKING_TIME_CASES,
  buildActorCases,
  buildFieldSetCases,
  buildForgeryCases,
  buildPositionCases,
  buildValueCases,
} from '../support/cases.js';
import { buildTestPoint, buildTestShift } from '../support/documents.js';
import {
  attemptBatch,
  attemptSet,
  buildSet,
  seedDocument,
  setUpRulesProject,
} from '../support/requests.js';

const BATCH_POINT_COUNT = 450;

setUpRulesProject();

describe('creating a track point', () => {
  test.each(buildActorCases(TEAM_MEMBERS))(
    '%s: create in their own shift by %s',
    async (expected, actorId) => {
      const shift = await seedDocument('shifts', buildTestShift({ userId: actorId }));

      expect(await attemptSet(actorId, 'trackPoints', buildTestPoint(shift))).toBe(expected);
    },
  );

  test.each(buildActorCases(['owner']))(
    '%s: create in the shift of owner by %s',
    async (expected, actorId) => {
      const shift = await seedDocument('shifts', buildTestShift());

      expect(await attemptSet(actorId, 'trackPoints', buildTestPoint(shift))).toBe(expected);
    },
  );

  test('denied: replay of the create', async () => {
    const shift = await seedDocument('shifts', buildTestShift());
    const point = await seedDocument('trackPoints', buildTestPoint(shift));

    expect(await attemptSet('owner', 'trackPoints', point)).toBe('denied');
  });

  test('denied: create in a missing shift', async () => {
    expect(await attemptSet('owner', 'trackPoints', buildTestPoint(buildTestShift()))).toBe(
      'denied',
    );
  });

  test("denied: create in a shift of the caller's former team", async () => {
    const shift = await seedDocument('shifts', buildTestShift({ teamId: OTHER_TEAM_ID }));

    expect(await attemptSet('owner', 'trackPoints', buildTestPoint(shift))).toBe('denied');
  });

  test.each([
    ...buildForgeryCases('userId'),
    ...buildFieldSetCases(buildTestPoint(buildTestShift())),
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
    const point = { ...buildTestPoint(shift), ...overrides };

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
      const point = buildTestPoint(shift, recordedAt);

      expect(await attemptSet('owner', 'trackPoints', point)).toBe(expected);
    },
  );

  test('allowed: create of a full batch', async () => {
    const shift = await seedDocument('shifts', buildTestShift());
    const writes = range(BATCH_POINT_COUNT).map((index) =>
      buildSet('trackPoints', buildTestPoint(shift, shift.startedAt + index * SECOND_MS)),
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
    const point = buildTestPoint(shift, recordedAt);

    expect(await attemptSet('owner', 'trackPoints', point)).toBe(expected);
  });

  test.each([
    ['allowed', 'at endedAt', endedAt],
    ['denied', 'after endedAt', endedAt + 1],
  ])('%s: create %s of an ended shift', async (expected, description, recordedAt) => {
    const shift = buildTestShift({ startedAt, endedAt, status: 'ended' });
    await seedDocument('shifts', shift);
    const point = buildTestPoint(shift, recordedAt);

    expect(await attemptSet('owner', 'trackPoints', point)).toBe(expected);
  });
});
