// The fixtures must be a consistent project on whatever date and hour the tests run.

import { getPeriodKeys } from '../../../domain/period.js';
import { buildShift } from '../../../domain/shift/shift.js';
import { HOUR_MS } from '../../../domain/time.js';
import {
  FIXTURE_IDS,
  listFixtureDocuments,
  readFixtures,
} from '../../support/upgrade/readFixtures.js';

describe.each([
  '2026-06-15T09:00:00Z',
  '2027-01-31T23:59:00Z',
  '2027-02-01T00:00:00Z',
  '2028-02-29T16:30:00Z',
  '2031-12-31T11:10:00Z',
])('at %s', (isoTime) => {
  const nowMs = Date.parse(isoTime);
  const fixtures = readFixtures(nowMs);
  const [{ utcOffsetMinutes }] = listFixtureDocuments(fixtures, 'projects');

  test("the phone's shift started within two hours and has hours left", () => {
    const { shift } = fixtures.phone.storage.shiftRecording.value;

    expect(shift.id).toBe(FIXTURE_IDS.shifts.running);
    expect(shift.startedAt).toBeLessThan(nowMs);
    expect(shift.startedAt).toBeGreaterThan(nowMs - 2 * HOUR_MS);
    expect(shift.expiresAt).toBeGreaterThan(nowMs + 9 * HOUR_MS);
  });

  test("shifts match the project's days", () => {
    for (const { startedAt, dayKey, expiresAt } of listFixtureDocuments(fixtures, 'shifts')) {
      expect(buildShift({ user: {}, startedAt, utcOffsetMinutes })).toMatchObject({
        dayKey,
        expiresAt,
      });
    }
  });

  test('route IDs match their times', () => {
    for (const { id, shiftId, recordedAt } of listFixtureDocuments(fixtures, 'trackPoints')) {
      expect(id).toBe(`${shiftId}_${recordedAt}`);
    }
    for (const { id, shiftId, hourStartAt } of listFixtureDocuments(fixtures, 'routeSegments')) {
      expect(id).toBe(`${shiftId}_${hourStartAt / HOUR_MS}`);
    }
  });

  test('rankings are in the periods of their activities', () => {
    for (const ranking of listFixtureDocuments(fixtures, 'rankings')) {
      const periodKeys = getPeriodKeys(ranking.lastActivityAt, utcOffsetMinutes);
      expect(ranking.periodKey).toBe(periodKeys[ranking.periodType]);
      expect(ranking.id).toContain(`_${ranking.periodKey}_`);
      expect(Object.keys(ranking.dailyCounts)).toEqual([periodKeys.day]);
    }
  });
});
