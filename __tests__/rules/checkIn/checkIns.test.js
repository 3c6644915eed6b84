import { EARTH_RADIUS_M, toRadians } from '../../../domain/geo.js';
import { ACTOR_IDS, OTHER_TEAM_ID, TEAM_MEMBERS } from '../support/actors.js';
import {
  TRACKING_TIME_CASES,
  buildActorCases,
  buildFieldSetCases,
  buildForgeryCases,
  buildTextCases,
  buildValueCases,
} from '../support/cases.js';
import {
  POSITION,
  buildTestCheckIn,
  buildTestPhoto,
  buildTestTask,
  createBytes,
} from '../support/documents.js';
import {
  attemptBatch,
  attemptSet,
  buildSet,
  seedDocument,
  setUpRulesProject,
} from '../support/requests.js';

const METERS_PER_DEGREE = EARTH_RADIUS_M * toRadians(1);

/** Returns the fields of a check-in `distanceM` north of the task's point. */
function buildOffsetFields(distanceM) {
  return { lat: POSITION.lat + distanceM / METERS_PER_DEGREE, distanceM };
}

function attemptCreate(actorId, checkIn) {
  const photo = buildTestPhoto(checkIn, { userId: actorId });
  return attemptBatch(actorId, [buildSet('checkIns', checkIn), buildSet('checkInPhotos', photo)]);
}

setUpRulesProject();

describe('creating a check-in', () => {
  const task = buildTestTask({ assigneeIds: ACTOR_IDS, startAt: 0 });

  beforeAll(() => seedDocument('tasks', task));

  test.each(buildActorCases(TEAM_MEMBERS))(
    '%s: create as an assignee by %s',
    async (expected, actorId) => {
      const checkIn = buildTestCheckIn(task, { userId: actorId });

      expect(await attemptCreate(actorId, checkIn)).toBe(expected);
    },
  );

  test('denied: create without a photo', async () => {
    expect(await attemptSet('owner', 'checkIns', buildTestCheckIn(task))).toBe('denied');
  });

  test.each([
    ...buildForgeryCases('userId'),
    ...buildFieldSetCases(buildTestCheckIn(task)),
    ['denied', "a colleague's userName", { userName: 'Wu Lei' }],
    ...buildTextCases('taskTitle', 80),
    ...buildValueCases('accuracyM', { allowed: [0], denied: [-1, null] }),
    ...buildValueCases('status', { denied: ['pending', 'rejected'] }),
    ['allowed', 'a thumbnail of 10,240 bytes', { thumbnail: createBytes(10_240) }],
    ['denied', 'a thumbnail of 10,241 bytes', { thumbnail: createBytes(10_241) }],
    ['denied', 'a string as thumbnail', { thumbnail: 'jpeg' }],
    ['denied', 'the photoPath of another check-in', { photoPath: 'checkInPhotos/other' }],
    ['denied', 'the taskId of a missing task', { taskId: 'missing' }],
    ['denied', 'a number as taskRevisionId', { taskRevisionId: 1 }],
    ['denied', 'a client uploadedAt', { uploadedAt: Date.now() }],
  ])('%s: create with %s', async (expected, description, overrides) => {
    expect(await attemptCreate('owner', buildTestCheckIn(task, overrides))).toBe(expected);
  });

  test.each(buildValueCases('distanceM', { allowed: [79, 80, 81], denied: [0, 78, 82, '80'] }))(
    '%s: create from 80 m with %s',
    async (expected, description, overrides) => {
      const checkIn = buildTestCheckIn(task, { ...buildOffsetFields(80), ...overrides });

      expect(await attemptCreate('owner', checkIn)).toBe(expected);
    },
  );

  test.each(TRACKING_TIME_CASES)(
    '%s: create with createdAt %s',
    async (expected, description, offsetMs) => {
      const checkIn = buildTestCheckIn(task, { createdAt: Date.now() + offsetMs });

      expect(await attemptCreate('owner', checkIn)).toBe(expected);
    },
  );
});

describe('the conditions of the task', () => {
  const createdAt = Date.now();

  test.each([
    ['allowed', 50, 50],
    ['denied', 52, 50],
    ['allowed', 200, 200],
    ['denied', 203, 200],
    ['denied', 350, 200],
    ['allowed', 2000, 2000],
    ['denied', 2015, 2000],
  ])('%s: create from %i m with radiusM %i', async (expected, distanceM, radiusM) => {
    const task = await seedDocument('tasks', buildTestTask({ radiusM }));
    const checkIn = buildTestCheckIn(task, buildOffsetFields(distanceM));

    expect(await attemptCreate('owner', checkIn)).toBe(expected);
  });

  test.each([
    ['allowed', 20, 150, 500],
    ['denied', 120, 150, 200],
    ['allowed', 190, 30, 200],
    ['allowed', 190, 100, 200],
    ['denied', 190, 101, 200],
    ['denied', 20, 50_000, 2000],
  ])(
    '%s: create from %i m with accuracyM %i and radiusM %i',
    async (expected, distanceM, accuracyM, radiusM) => {
      const task = await seedDocument('tasks', buildTestTask({ radiusM }));
      const checkIn = buildTestCheckIn(task, { ...buildOffsetFields(distanceM), accuracyM });

      expect(await attemptCreate('owner', checkIn)).toBe(expected);
    },
  );

  test.each([
    ['denied', 'is assigned to a teammate', { assigneeIds: ['teammate'] }],
    ['denied', 'belongs to another team', { teamId: OTHER_TEAM_ID }],
    ['denied', 'is in route mode', { mode: 'route' }],
    ['allowed', 'starts at createdAt', { startAt: createdAt }],
    ['denied', 'starts after createdAt', { startAt: createdAt + 1 }],
    ['allowed', 'ends at createdAt', { endAt: createdAt }],
    ['denied', 'ends before createdAt', { endAt: createdAt - 1 }],
    ['allowed', 'was cancelled after createdAt', { status: 'cancelled', updatedAt: createdAt + 1 }],
    ['denied', 'was cancelled before createdAt', { status: 'cancelled', updatedAt: createdAt - 1 }],
    ['allowed', 'was finished after createdAt', { status: 'done', updatedAt: createdAt + 1 }],
    ['denied', 'was finished before createdAt', { status: 'done', updatedAt: createdAt - 1 }],
  ])('%s: create when the task %s', async (expected, description, overrides) => {
    const task = await seedDocument('tasks', buildTestTask(overrides));

    expect(await attemptCreate('owner', buildTestCheckIn(task, { createdAt }))).toBe(expected);
  });
});
