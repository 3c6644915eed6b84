import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit/math';
import { arrayUnion } from 'firebase/firestore';

import { HOUR_MS } from '../../../domain/time.js';
import { TEAM_MEMBERS } from '../support/actors.js';
import {
  buildActorCases,
  buildFieldSetCases,
  buildForgeryCases,
  buildValueCases,
} from '../support/cases.js';
import { buildTestSegment, buildTestShift } from '../support/documents.js';
import {
  attemptBatch,
  attemptSet,
  buildSet,
  seedDocument,
  setUpRulesProject,
} from '../support/requests.js';

/** Returns `count` distinct strings, each at least as long as the longest encoded point. */
function buildEncodedPoints(count) {
  return range(count).map((index) => String(index).padStart(32, '0'));
}

function attemptAppend(actorId, segment) {
  const fields = { ...segment, points: arrayUnion(...segment.points) };
  return attemptBatch(actorId, [buildSet('routeSegments', fields, { merge: true })]);
}

setUpRulesProject();

describe('creating a route segment', () => {
  test.each(buildActorCases(TEAM_MEMBERS))(
    '%s: create in their own shift by %s',
    async (expected, actorId) => {
      const shift = await seedDocument('shifts', buildTestShift({ userId: actorId }));

      expect(await attemptAppend(actorId, buildTestSegment(shift))).toBe(expected);
    },
  );

  test.each(buildActorCases(['owner']))(
    '%s: create in the shift of owner by %s',
    async (expected, actorId) => {
      const shift = await seedDocument('shifts', buildTestShift());

      expect(await attemptAppend(actorId, buildTestSegment(shift))).toBe(expected);
    },
  );

  test('denied: create in a missing shift', async () => {
    expect(await attemptAppend('owner', buildTestSegment(buildTestShift()))).toBe('denied');
  });

  test.each([
    ...buildForgeryCases('userId'),
    ...buildFieldSetCases(buildTestSegment(buildTestShift())),
    ...buildValueCases('points', { allowed: [['point']], denied: [[], 'point'] }),
    ['allowed', '3,600 points', { points: buildEncodedPoints(3600) }],
    ['denied', '3,601 points', { points: buildEncodedPoints(3601) }],
    ['denied', 'a point of length 41', { points: ['0'.repeat(41)] }],
    ['denied', 'the dayKey of another day', { dayKey: '2020-01-01' }],
    ['denied', 'a client uploadedAt', { uploadedAt: Date.now() }],
    ['denied', 'an arbitrary ID', { id: randomUUID() }],
  ])('%s: create with %s', async (expected, description, overrides) => {
    const shift = await seedDocument('shifts', buildTestShift());
    const segment = { ...buildTestSegment(shift), ...overrides };

    expect(await attemptSet('owner', 'routeSegments', segment)).toBe(expected);
  });

  test('denied: create with an hourStartAt that is not on the hour', async () => {
    const shift = await seedDocument('shifts', buildTestShift());
    const segment = buildTestSegment(shift);
    const hourStartAt = segment.hourStartAt + 1;

    expect(await attemptAppend('owner', { ...segment, hourStartAt })).toBe('denied');
  });

  test('denied: create for a future hour', async () => {
    const shift = await seedDocument('shifts', buildTestShift());
    const segment = buildTestSegment(shift, Date.now() + 2 * HOUR_MS);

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

    expect(await attemptAppend('owner', buildTestSegment(shift, parseTime(time)))).toBe(expected);
  });
});

describe('updating a route segment', () => {
  test.each(buildActorCases(['owner']))('%s: append by %s', async (expected, actorId) => {
    const shift = await seedDocument('shifts', buildTestShift());
    const segment = await seedDocument('routeSegments', buildTestSegment(shift));

    expect(await attemptAppend(actorId, { ...segment, points: ['next'] })).toBe(expected);
  });

  test('allowed: replay of an append', async () => {
    const shift = await seedDocument('shifts', buildTestShift());
    const segment = await seedDocument('routeSegments', buildTestSegment(shift));

    expect(await attemptAppend('owner', segment)).toBe('allowed');
  });

  test.each([
    ['allowed', 'appends a point', ['first', 'second', 'third']],
    ['denied', 'removes a point', ['first']],
    ['denied', 'replaces a point', ['first', 'third']],
    ['denied', 'reorders the points', ['second', 'first']],
  ])('%s: update that %s', async (expected, description, points) => {
    const shift = await seedDocument('shifts', buildTestShift());
    const segment = { ...buildTestSegment(shift), points: ['first', 'second'] };
    await seedDocument('routeSegments', segment);

    expect(await attemptSet('owner', 'routeSegments', { ...segment, points })).toBe(expected);
  });
});
