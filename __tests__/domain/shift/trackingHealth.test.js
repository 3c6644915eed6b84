import { MINUTE_MS, SECOND_MS } from '../../../domain/time.js';
import {
  getManufacturerGroup,
  getTrackingWarning,
  getUploadHealth,
  listSettingChecks,
} from '../../../domain/shift/trackingHealth.js';

const NOW = Date.UTC(2027, 0, 9, 6);

function buildFix(ageMs) {
  return { recordedAt: NOW - ageMs };
}

describe('getTrackingWarning', () => {
  const HEALTHY = {
    shift: { startedAt: NOW - 60 * MINUTE_MS },
    resumedAt: NOW - 60 * MINUTE_MS,
    mode: 'background',
    problem: null,
    lastFix: buildFix(0),
    lastPoint: buildFix(30 * SECOND_MS),
  };
  const SILENT = { lastFix: buildFix(3 * MINUTE_MS), lastPoint: buildFix(3 * MINUTE_MS) };
  const NO_FIX = { lastFix: null, lastPoint: null };

  test.each([
    ['points arrive', null, {}],
    ['no shift runs', null, { ...NO_FIX, shift: null, mode: null }],
    ['a new shift has no fix yet', null, { ...NO_FIX, shift: { startedAt: NOW - MINUTE_MS } }],
    ['the app has just been reopened', null, { ...SILENT, resumedAt: NOW - 5 * SECOND_MS }],
    ['fixes have stopped', 'stale', SILENT],
    ['no fix ever arrived', 'stale', NO_FIX],
    ['only inaccurate fixes arrive', 'inaccurate', { lastPoint: buildFix(3 * MINUTE_MS) }],
    ['permission is foreground only', 'foreground', { mode: 'foreground' }],
    ['fixes stop in foreground mode', 'stale', { ...SILENT, mode: 'foreground' }],
    ['permission is revoked', 'denied', { ...SILENT, mode: null, problem: 'denied' }],
  ])('when %s, returns %s', (description, expected, changes) => {
    expect(getTrackingWarning({ ...HEALTHY, ...changes }, NOW)).toBe(expected);
  });
});

test.each([
  ['idle', { oldestQueuedAt: null, lastUploadAt: null }],
  ['recent', { oldestQueuedAt: NOW - SECOND_MS, lastUploadAt: NOW - MINUTE_MS }],
  ['delayed', { oldestQueuedAt: NOW - 3 * MINUTE_MS, lastUploadAt: NOW - 4 * MINUTE_MS }],
])('getUploadHealth returns %s', (expected, queueState) => {
  expect(getUploadHealth(queueState, NOW)).toBe(expected);
});

test.each([
  ['Xiaomi', 'xiaomi'],
  ['Redmi', 'xiaomi'],
  ['HUAWEI', 'huawei'],
  ['HONOR', 'huawei'],
  ['OnePlus', 'oppo'],
  ['realme', 'oppo'],
  ['iQOO', 'vivo'],
  ['samsung', 'samsung'],
  ['Apple', 'apple'],
  ['Google', 'other'],
  [null, 'other'],
])('manufacturer %s uses the steps for %s', (manufacturer, expected) => {
  expect(getManufacturerGroup(manufacturer)).toBe(expected);
});

describe('listSettingChecks', () => {
  function listCheckIds({ platform = 'android', level = 'background' }) {
    return listSettingChecks({
      location: { level, isPrecise: true, areServicesEnabled: true },
      notifications: { status: 'granted' },
      isBatteryOptimized: false,
      platform,
    }).map((check) => check.id);
  }

  test('omits battery optimization on iOS', () => {
    expect(listCheckIds({ platform: 'ios' })).toEqual(['permission', 'precision', 'notification']);
  });

  test('omits precision until location is allowed', () => {
    expect(listCheckIds({ level: 'denied' })).toEqual([
      'permission',
      'notification',
      'battery',
      'alarms',
    ]);
  });
});
