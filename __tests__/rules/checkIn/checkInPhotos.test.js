import { buildFieldSetCases, buildForgeryCases } from '../support/cases.js';
import {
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

function attemptCreate(checkIn, photo) {
  return attemptBatch('owner', [buildSet('checkIns', checkIn), buildSet('checkInPhotos', photo)]);
}

setUpRulesProject();

// checkIns.test.js tries the same commit as each actor.
describe('creating a photo with its check-in', () => {
  const task = buildTestTask();

  beforeAll(() => seedDocument('tasks', task));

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

    expect(await attemptCreate(checkIn, photo)).toBe(expected);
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
