import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit/math';
import { arrayUnion, serverTimestamp } from 'firebase/firestore';

import { buildRouteSegments } from '../../domain/routeSegment.js';
import { HOUR_MS } from '../../domain/time.js';
import { NOBODY, OWNER_AND_SUPERVISORS, TEAM_MEMBERS } from './support/actors.js';
import {
  PROJECT_FILTER,
  buildActorCases,
  buildFieldSetCases,
  buildForgeryCases,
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
  buildSet,
  seedDocument,
  setUpRulesProject,
} from './support/requests.js';

function buildSegment(shift, recordedAt = shift.startedAt) {
  const [segment] = buildRouteSegments(shift, [buildTestPoint(recordedAt)]);
  return { ...segment, uploadedAt: serverTimestamp() };
}

/** Returns `count` distinct strings, each at least as long as the longest encoded point. */
function buildEncodedPoints(count) {
  return range(count).map((index) => String(index).padStart(32, '0'));
}

function attemptAppend(actorId, segment) {
  const fields = { ...segment, points: arrayUnion(...segment.points) };
  return attemptBatch(actorId, [buildSet('routeSegments', fields, { merge: true })]);
}

setUpRulesProject('routeSegments');

describe('a stored route segment', () => {
  const segment = buildSegment(buildTestShift());

  beforeAll(() => seedDocument('routeSegments', segment));

  test.each(buildActorCases(OWNER_AND_SUPERVISORS))('%s: get by %s', async (expected, actorId) => {
    expect(await attemptGet(actorId, 'routeSegments', segment.id)).toBe(expected);
  });

  test("denied: get of a removed member's own document", async () => {
    const { id } = await seedDocument(
      'routeSegments',
      buildSegment(buildTestShift({ userId: 'removedMember' })),
    );

    expect(await attemptGet('removedMember', 'routeSegments', id)).toBe('denied');
  });

  test.each(buildScopedListCases(['userId', '==', 'owner']))(
    '%s: list by %s filtered on %s',
    async (expected, actorId, description, filters) => {
      expect(await attemptList(actorId, 'routeSegments', filters)).toBe(expected);
    },
  );

  test("denied: list of a removed member's own documents", async () => {
    const filters = [PROJECT_FILTER, ['userId', '==', 'removedMember']];

    expect(await attemptList('removedMember', 'routeSegments', filters)).toBe('denied');
  });

  test.each(buildActorCases(NOBODY))('%s: delete by %s', async (expected, actorId) => {
    expect(await attemptDelete(actorId, 'routeSegments', segment.id)).toBe(expected);
  });
});

describe('creating a route segment', () => {
  test.each(buildActorCases(TEAM_MEMBERS))(
    '%s: create in their own shift by %s',
    async (expected, actorId) => {
      const shift = await seedDocument('shifts', buildTestShift({ userId: actorId }));

      expect(await attemptAppend(actorId, buildSegment(shift))).toBe(expected);
    },
  );

  test.each(buildActorCases(['owner']))(
    '%s: create in the shift of owner by %s',
    async (expected, actorId) => {
      const shift = await seedDocument('shifts', buildTestShift());

      expect(await attemptAppend(actorId, buildSegment(shift))).toBe(expected);
    },
  );

  test('denied: create in a missing shift', async () => {
    expect(await attemptAppend('owner', buildSegment(buildTestShift()))).toBe('denied');
  });

  test.each([
    ...buildForgeryCases('userId'),
    ...buildFieldSetCases(buildSegment(buildTestShift())),
    ...buildValueCases('points', { allowed: [['point']], denied: [[], 'point'] }),
    ['allowed', '3,600 points', { points: buildEncodedPoints(3600) }],
    ['denied', '3,601 points', { points: buildEncodedPoints(3601) }],
    ['denied', 'a point of length 41', { points: ['0'.repeat(41)] }],
    ['denied', 'the dayKey of another day', { dayKey: '2020-01-01' }],
    ['denied', 'a client uploadedAt', { uploadedAt: Date.now() }],
    ['denied', 'an arbitrary ID', { id: randomUUID() }],
  ])('%s: create with %s', async (expected, description, overrides) => {
    const shift = await seedDocument('shifts', buildTestShift());
    const segment = { ...buildSegment(shift), ...overrides };

    expect(await attemptSet('owner', 'routeSegments', segment)).toBe(expected);
  });

  test('denied: create with an hourStartAt that is not on the hour', async () => {
    const shift = await seedDocument('shifts', buildTestShift());
    const segment = buildSegment(shift);
    const hourStartAt = segment.hourStartAt + 1;

    expect(await attemptAppend('owner', { ...segment, hourStartAt })).toBe('denied');
  });

  test('denied: create for a future hour', async () => {
    const shift = await seedDocument('shifts', buildTestShift());
    const segment = buildSegment(shift, Date.now() + 2 * HOUR_MS);

    expect(await attemptAppend('owner', segment)).toBe('denied');
  });

  test.each([
    ['denied', '08:59'],
    ['allowed', '09:30'],
    ['allowed', '11:00'],
    ['denied', '12:00'],
  ])('%s: create for %s in a shift from 09:30 to 11:00', async (expected, time) => {
    const parseTime = (text) => Date.parse(`2025-01-09T${text}Z`);
    const shift = buildTestShift({
      startedAt: parseTime('09:30'),
      endedAt: parseTime('11:00'),
      status: 'ended',
      utcOffsetMinutes: 0,
    });
    await seedDocument('shifts', shift);

    expect(await attemptAppend('owner', buildSegment(shift, parseTime(time)))).toBe(expected);
  });
});

describe('updating a route segment', () => {
  test.each(buildActorCases(['owner']))('%s: append by %s', async (expected, actorId) => {
    const shift = await seedDocument('shifts', buildTestShift());
    const segment = await seedDocument('routeSegments', buildSegment(shift));

    expect(await attemptAppend(actorId, { ...segment, points: ['next'] })).toBe(expected);
  });

  test('allowed: replay of an append', async () => {
    const shift = await seedDocument('shifts', buildTestShift());
    const segment = await seedDocument('routeSegments', buildSegment(shift));

    expect(await attemptAppend('owner', segment)).toBe('allowed');
  });

  test.each([
    ['allowed', 'appends a point', ['first', 'second', 'third']],
    ['denied', 'removes a point', ['first']],
    ['denied', 'replaces a point', ['first', 'third']],
    ['denied', 'reorders the points', ['second', 'first']],
  ])('%s: update that %s', async (expected, description, points) => {
    const shift = await seedDocument('shifts', buildTestShift());
    const segment = { ...buildSegment(shift), points: ['first', 'second'] };
    await seedDocument('routeSegments', segment);

    expect(await attemptSet('owner', 'routeSegments', { ...segment, points })).toBe(expected);
  });
});
