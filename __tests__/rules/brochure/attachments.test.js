import { DAY_MS } from '../../../domain/time.js';
import { OTHER_PROJECT_ID, SUPERVISORS } from '../support/actors.js';
import {
  buildActorCases,
  buildFieldSetCases,
  buildTextCases,
  buildValueCases,
} from '../support/cases.js';
import { buildTestAttachment } from '../support/documents.js';
import {
  attemptDelete,
  attemptSet,
  attemptUpdate,
  seedDocument,
  setUpRulesProject,
} from '../support/requests.js';

setUpRulesProject();

describe('creating an attachment', () => {
  test.each(buildActorCases([...SUPERVISORS, 'otherManager']))(
    '%s: create by %s',
    async (expected, actorId) => {
      const attachment = buildTestAttachment({ createdBy: actorId });

      expect(await attemptSet(actorId, 'attachments', attachment)).toBe(expected);
    },
  );

  test.each([
    ...buildFieldSetCases(buildTestAttachment()),
    ...buildTextCases('title', 120),
    ...buildValueCases('title', { denied: [''] }),
    ...buildValueCases('sizeBytes', { allowed: [1, 31_457_280], denied: [0, 31_457_281] }),
    ...buildValueCases('chunkCount', { allowed: [1, 100], denied: [0, 101, 1.5] }),
    ['denied', 'a forged createdBy', { createdBy: 'director' }],
    ['denied', 'a forged projectId', { projectId: OTHER_PROJECT_ID }],
    ['denied', 'the pdfPath of another attachment', { pdfPath: 'attachments/other/chunks' }],
    ['denied', 'a sha256 of 65 digits', { sha256: 'a'.repeat(65) }],
    ['denied', 'a non-hexadecimal sha256', { sha256: 'z'.repeat(64) }],
    ['denied', 'isComplete true', { isComplete: true }],
    ['denied', 'createdAt 2 days ahead', { createdAt: Date.now() + 2 * DAY_MS }],
  ])('%s: create with %s', async (expected, description, overrides) => {
    expect(await attemptSet('manager', 'attachments', buildTestAttachment(overrides))).toBe(
      expected,
    );
  });
});

describe('updating an attachment', () => {
  test.each(buildActorCases(['manager']))(
    '%s: update of isComplete to true by %s',
    async (expected, actorId) => {
      const { id } = await seedDocument('attachments', buildTestAttachment());

      expect(await attemptUpdate(actorId, 'attachments', id, { isComplete: true })).toBe(expected);
    },
  );

  test('allowed: update of isComplete to false', async () => {
    const { id } = await seedDocument('attachments', buildTestAttachment({ isComplete: true }));

    expect(await attemptUpdate('manager', 'attachments', id, { isComplete: false })).toBe(
      'allowed',
    );
  });

  test('denied: update by a creator who is now a prospector', async () => {
    const { id } = await seedDocument('attachments', buildTestAttachment({ createdBy: 'owner' }));

    expect(await attemptUpdate('owner', 'attachments', id, { isComplete: true })).toBe('denied');
  });

  test.each([
    ['denied', 'a string as isComplete', { isComplete: 'true' }],
    ['denied', 'another sha256', { sha256: 'b'.repeat(64) }],
    ['denied', 'another createdBy', { createdBy: 'director' }],
    ['denied', 'another projectId', { projectId: OTHER_PROJECT_ID }],
    ['denied', 'an extra field', { extraField: true }],
  ])('%s: update with %s', async (expected, description, overrides) => {
    const { id } = await seedDocument('attachments', buildTestAttachment());
    const changes = { isComplete: true, ...overrides };

    expect(await attemptUpdate('manager', 'attachments', id, changes)).toBe(expected);
  });
});

describe('deleting an attachment', () => {
  test.each(buildActorCases(['manager']))('%s: delete by %s', async (expected, actorId) => {
    const { id } = await seedDocument('attachments', buildTestAttachment());

    expect(await attemptDelete(actorId, 'attachments', id)).toBe(expected);
  });

  test('denied: delete while isComplete is true', async () => {
    const { id } = await seedDocument('attachments', buildTestAttachment({ isComplete: true }));

    expect(await attemptDelete('manager', 'attachments', id)).toBe('denied');
  });
});
