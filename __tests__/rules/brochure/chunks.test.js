import { NOBODY, PROJECT_MEMBERS } from '../support/actors.js';
import { buildActorCases, buildFieldSetCases, buildValueCases } from '../support/cases.js';
import { buildTestAttachment, createBytes } from '../support/documents.js';
import {
  attemptDelete,
  attemptGet,
  attemptList,
  attemptSet,
  buildSet,
  seedWrites,
  setUpRulesProject,
} from '../support/requests.js';

const STORED_CHUNK = { id: '0', data: createBytes(16) };
const NEW_CHUNK = { id: '1', data: createBytes(16) };

/** Stores an attachment with the first of its two chunks and returns the path of the chunks. */
async function seedAttachment(overrides) {
  const attachment = buildTestAttachment({ chunkCount: 2, ...overrides });
  await seedWrites([
    buildSet('attachments', attachment),
    buildSet(attachment.pdfPath, STORED_CHUNK),
  ]);
  return attachment.pdfPath;
}

setUpRulesProject();

describe('the chunks of a complete attachment', () => {
  let path;

  beforeAll(async () => {
    path = await seedAttachment({ isComplete: true });
  });

  test.each(buildActorCases(PROJECT_MEMBERS))('%s: get by %s', async (expected, actorId) => {
    expect(await attemptGet(actorId, path, STORED_CHUNK.id)).toBe(expected);
  });

  test.each(buildActorCases(NOBODY))('%s: list by %s', async (expected, actorId) => {
    expect(await attemptList(actorId, path, [])).toBe(expected);
  });

  test('denied: create by the creator', async () => {
    expect(await attemptSet('manager', path, NEW_CHUNK)).toBe('denied');
  });

  test('denied: overwrite by the creator', async () => {
    expect(await attemptSet('manager', path, STORED_CHUNK)).toBe('denied');
  });

  test('denied: delete by the creator', async () => {
    expect(await attemptDelete('manager', path, STORED_CHUNK.id)).toBe('denied');
  });
});

describe('the chunks of an incomplete attachment', () => {
  let path;

  beforeEach(async () => {
    path = await seedAttachment({ isComplete: false });
  });

  test.each(buildActorCases(['manager']))('%s: create by %s', async (expected, actorId) => {
    expect(await attemptSet(actorId, path, NEW_CHUNK)).toBe(expected);
  });

  test.each(buildActorCases(['manager']))('%s: overwrite by %s', async (expected, actorId) => {
    expect(await attemptSet(actorId, path, STORED_CHUNK)).toBe(expected);
  });

  test.each(buildActorCases(['manager']))('%s: delete by %s', async (expected, actorId) => {
    expect(await attemptDelete(actorId, path, STORED_CHUNK.id)).toBe(expected);
  });

  test('allowed: delete of a chunk that was never uploaded', async () => {
    expect(await attemptDelete('manager', path, NEW_CHUNK.id)).toBe('allowed');
  });

  test.each([
    ...buildFieldSetCases(NEW_CHUNK),
    ...buildValueCases('id', { denied: ['2', '-1', '01', 'first'] }),
    ['allowed', '921,600 bytes', { data: createBytes(921_600) }],
    ['denied', '921,601 bytes', { data: createBytes(921_601) }],
    ['denied', 'a string as data', { data: '%PDF' }],
  ])('%s: create with %s', async (expected, description, overrides) => {
    expect(await attemptSet('manager', path, { ...NEW_CHUNK, ...overrides })).toBe(expected);
  });
});

test('denied: create of a chunk of a missing attachment', async () => {
  expect(await attemptSet('manager', 'attachments/missing/chunks', NEW_CHUNK)).toBe('denied');
});
