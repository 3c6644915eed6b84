import { randomUUID } from 'node:crypto';

import { ACTOR_IDS, NOBODY, OWNER_AND_SUPERVISORS, TEAM_MEMBERS } from './support/actors.js';
import {
  PROJECT_FILTER,
  buildActorCases,
  buildFieldSetCases,
  buildForgeryCases,
} from './support/cases.js';
import {
  buildTestCheckIn,
  buildTestPhoto,
  buildTestTask,
  createBytes,
} from './support/documents.js';
import {
  attemptBatch,
  attemptDelete,
  attemptGet,
  attemptList,
  attemptSet,
  attemptUpdate,
  buildSet,
  seedDocument,
  setUpRulesProject,
} from './support/requests.js';

function attemptCreate(actorId, checkIn, photo) {
  return attemptBatch(actorId, [buildSet('checkIns', checkIn), buildSet('checkInPhotos', photo)]);
}

setUpRulesProject('checkInPhotos');

describe('a stored photo', () => {
  const photo = buildTestPhoto({ id: randomUUID() });

  beforeAll(() => seedDocument('checkInPhotos', photo));

  test.each(buildActorCases(OWNER_AND_SUPERVISORS))('%s: get by %s', async (expected, actorId) => {
    expect(await attemptGet(actorId, 'checkInPhotos', photo.id)).toBe(expected);
  });

  test("denied: get of a removed member's own document", async () => {
    const { id } = await seedDocument(
      'checkInPhotos',
      buildTestPhoto({ id: randomUUID() }, { userId: 'removedMember' }),
    );

    expect(await attemptGet('removedMember', 'checkInPhotos', id)).toBe('denied');
  });

  test.each(buildActorCases(NOBODY))('%s: list by %s', async (expected, actorId) => {
    expect(await attemptList(actorId, 'checkInPhotos', [PROJECT_FILTER])).toBe(expected);
  });

  test.each(buildActorCases(NOBODY))('%s: update by %s', async (expected, actorId) => {
    expect(await attemptUpdate(actorId, 'checkInPhotos', photo.id, { data: createBytes(8) })).toBe(
      expected,
    );
  });

  test.each(buildActorCases(NOBODY))('%s: delete by %s', async (expected, actorId) => {
    expect(await attemptDelete(actorId, 'checkInPhotos', photo.id)).toBe(expected);
  });
});

describe('creating a photo with its check-in', () => {
  const task = buildTestTask({ assigneeIds: ACTOR_IDS });

  beforeAll(() => seedDocument('tasks', task));

  test.each(buildActorCases(TEAM_MEMBERS))('%s: create by %s', async (expected, actorId) => {
    const checkIn = buildTestCheckIn(task, { userId: actorId });
    const photo = buildTestPhoto(checkIn, { userId: actorId });

    expect(await attemptCreate(actorId, checkIn, photo)).toBe(expected);
  });

  test.each([
    ...buildForgeryCases('userId'),
    ...buildFieldSetCases(buildTestPhoto(buildTestCheckIn(task))),
    ['allowed', '512,000 bytes', { data: createBytes(512_000) }],
    ['denied', '512,001 bytes', { data: createBytes(512_001) }],
    ['denied', '0 bytes', { data: createBytes(0) }],
    ['denied', 'a string as data', { data: 'jpeg' }],
  ])('%s: create with %s', async (expected, description, overrides) => {
    const checkIn = buildTestCheckIn(task);
    const photo = buildTestPhoto(checkIn, overrides);

    expect(await attemptCreate('owner', checkIn, photo)).toBe(expected);
  });

  test('denied: create of the photo alone', async () => {
    const photo = buildTestPhoto(buildTestCheckIn(task));

    expect(await attemptSet('owner', 'checkInPhotos', photo)).toBe('denied');
  });

  test('denied: create for a check-in that is already stored', async () => {
    const checkIn = await seedDocument('checkIns', buildTestCheckIn(task));

    expect(await attemptSet('owner', 'checkInPhotos', buildTestPhoto(checkIn))).toBe('denied');
  });
});
