import { randomUUID } from 'node:crypto';

import { NOBODY, OTHER_PROJECT_ID, PROJECT_MEMBERS } from './support/actors.js';
import { buildActorCases } from './support/cases.js';
import { PROJECT } from './support/documents.js';
import {
  attemptDelete,
  attemptGet,
  attemptList,
  attemptSet,
  attemptUpdate,
  seedDocument,
  setUpRulesProject,
} from './support/requests.js';

setUpRulesProject('projects');

describe('a stored project', () => {
  beforeAll(() => seedDocument('projects', PROJECT));

  test.each(buildActorCases([...PROJECT_MEMBERS, 'teamlessManager']))(
    '%s: get by %s',
    async (expected, actorId) => {
      expect(await attemptGet(actorId, 'projects', PROJECT.id)).toBe(expected);
    },
  );

  test.each(buildActorCases(['otherDirector']))(
    '%s: get of a project granted to no manager by %s',
    async (expected, actorId) => {
      expect(await attemptGet(actorId, 'projects', OTHER_PROJECT_ID)).toBe(expected);
    },
  );

  test.each(buildActorCases(NOBODY))('%s: list by %s', async (expected, actorId) => {
    expect(await attemptList(actorId, 'projects', [])).toBe(expected);
  });

  test.each(buildActorCases(NOBODY))('%s: create by %s', async (expected, actorId) => {
    expect(await attemptSet(actorId, 'projects', { ...PROJECT, id: randomUUID() })).toBe(expected);
  });

  test.each(buildActorCases(NOBODY))('%s: update by %s', async (expected, actorId) => {
    expect(await attemptUpdate(actorId, 'projects', PROJECT.id, { name: 'Renamed' })).toBe(
      expected,
    );
  });

  test.each(buildActorCases(NOBODY))('%s: delete by %s', async (expected, actorId) => {
    expect(await attemptDelete(actorId, 'projects', PROJECT.id)).toBe(expected);
  });
});
