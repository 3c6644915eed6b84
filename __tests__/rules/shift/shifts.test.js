import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { TEAM_MEMBERS } from '../support/actors.js';
import {
  TRACKING_TIME_CASES,
  buildActorCases,
  buildFieldSetCases,
  buildForgeryCases,
  buildValueCases,
} from '../support/cases.js';
import { PROJECT, buildTestShift } from '../support/documents.js';
import { attemptSet, attemptUpdate, seedDocument, setUpRulesProject } from '../support/requests.js';

function attemptEnd(actorId, shift, overrides) {
  return attemptUpdate(actorId, 'shifts', shift.id, {
    status: 'ended',
    endedAt: Date.now(),
    ...overrides,
  });
}

setUpRulesProject();

describe('starting a shift', () => {
  const { expiresAt } = buildTestShift();

  beforeAll(() => seedDocument('projects', PROJECT));

  test.each(buildActorCases(TEAM_MEMBERS))('%s: create by %s', async (expected, actorId) => {
    expect(await attemptSet(actorId, 'shifts', buildTestShift({ userId: actorId }))).toBe(expected);
  });

  test('denied: create by a director with a null teamId', async () => {
    const shift = buildTestShift({ userId: 'director', teamId: null });

    expect(await attemptSet('director', 'shifts', shift)).toBe('denied');
  });

  test.each([
    ...buildForgeryCases('userId'),
    ...buildFieldSetCases(buildTestShift()),
    ['denied', "a colleague's userName", { userName: 'Wu Lei' }],
    ['denied', 'status ended', { status: 'ended' }],
    ['denied', 'an endedAt', { endedAt: Date.now() }],
    ['denied', 'a workedUntilAt', { workedUntilAt: Date.now() }],
    ['denied', 'the dayKey of another day', { dayKey: '2020-01-01' }],
    ['denied', 'expiresAt 1 ms after 23:59', { expiresAt: expiresAt + 1 }],
    ['denied', 'expiresAt 1 ms before 23:59', { expiresAt: expiresAt - 1 }],
    ['denied', 'expiresAt on the next day', { expiresAt: expiresAt + DAY_MS }],
  ])('%s: create with %s', async (expected, description, overrides) => {
    expect(await attemptSet('owner', 'shifts', { ...buildTestShift(), ...overrides })).toBe(
      expected,
    );
  });

  test.each(TRACKING_TIME_CASES)(
    '%s: create with startedAt %s',
    async (expected, description, offsetMs) => {
      const shift = buildTestShift({ startedAt: Date.now() + offsetMs });

      expect(await attemptSet('owner', 'shifts', shift)).toBe(expected);
    },
  );
});

describe('starting a shift near midnight', () => {
  test.each([
    ['allowed', '2025-01-01T00:00:00+08:00', 480],
    ['allowed', '2024-12-31T23:59:00+08:00', 480],
    ['denied', '2024-12-31T23:59:01+08:00', 480],
    ['allowed', '2024-02-29T23:30:00-05:00', -300],
    ['allowed', '2024-10-10T00:10:00+05:45', 345],
  ])('%s: create with startedAt %s', async (expected, startTime, utcOffsetMinutes) => {
    await seedDocument('projects', { ...PROJECT, utcOffsetMinutes });
    const shift = buildTestShift({ startedAt: Date.parse(startTime), utcOffsetMinutes });

    expect(await attemptSet('owner', 'shifts', shift)).toBe(expected);
  });
});

describe('ending a shift', () => {
  const { startedAt, expiresAt } = buildTestShift({ startedAt: Date.now() - 3 * DAY_MS });

  test.each(buildActorCases(['owner']))('%s: update by %s', async (expected, actorId) => {
    const shift = await seedDocument('shifts', buildTestShift());

    expect(await attemptEnd(actorId, shift)).toBe(expected);
  });

  test("denied: update of a removed member's own shift", async () => {
    const shift = await seedDocument('shifts', buildTestShift({ userId: 'removedMember' }));

    expect(await attemptEnd('removedMember', shift)).toBe('denied');
  });

  test.each([
    ...buildForgeryCases('userId'),
    ...buildValueCases('status', { denied: ['active', 'unknown'] }),
    ['denied', 'a null endedAt', { endedAt: null }],
    ['denied', 'endedAt 1 hour ahead', { endedAt: Date.now() + HOUR_MS }],
    ['denied', 'another startedAt', { startedAt: 0 }],
    ['denied', 'another expiresAt', { expiresAt: Date.now() + DAY_MS }],
    ['denied', 'an extra field', { extraField: true }],
  ])('%s: update with %s', async (expected, description, overrides) => {
    const shift = await seedDocument('shifts', buildTestShift());

    expect(await attemptEnd('owner', shift, overrides)).toBe(expected);
  });

  test.each([
    ['allowed', 'at startedAt', startedAt],
    ['denied', 'before startedAt', startedAt - 1],
    ['allowed', 'at expiresAt', expiresAt],
    ['denied', 'after expiresAt', expiresAt + 1],
  ])('%s: update 3 days late with endedAt %s', async (expected, description, endedAt) => {
    const shift = await seedDocument('shifts', buildTestShift({ startedAt }));

    expect(await attemptEnd('owner', shift, { endedAt })).toBe(expected);
  });

  test.each([
    ['allowed', 'at startedAt', startedAt],
    ['denied', 'before startedAt', startedAt - 1],
    ['allowed', 'at endedAt', expiresAt],
    ['denied', 'after endedAt', expiresAt + 1],
    ['denied', 'as text', 'evening'],
  ])('%s: update with workedUntilAt %s', async (expected, description, workedUntilAt) => {
    const shift = await seedDocument('shifts', buildTestShift({ startedAt }));

    expect(await attemptEnd('owner', shift, { endedAt: expiresAt, workedUntilAt })).toBe(expected);
  });

  test('denied: update of an ended shift', async () => {
    const shift = buildTestShift({ status: 'ended', endedAt: Date.now() - HOUR_MS });
    await seedDocument('shifts', shift);

    expect(await attemptEnd('owner', shift)).toBe('denied');
  });
});
