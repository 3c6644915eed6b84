import { ACTOR_IDS } from '../support/actors.js';
import {
  attemptDelete,
  attemptGet,
  attemptList,
  attemptSet,
  attemptUpdate,
  seedDocument,
  setUpRulesProject,
} from '../support/requests.js';

const MINIMUM = { id: 'minimumVersion', version: '2.0.0', androidUrl: null, iosUrl: null };

setUpRulesProject();

describe('without a minimum', () => {
  test.each(ACTOR_IDS)('allowed: get by %s', async (actorId) => {
    expect(await attemptGet(actorId, 'settings', MINIMUM.id)).toBe('allowed');
  });

  test.each(ACTOR_IDS)('denied: create by %s', async (actorId) => {
    expect(await attemptSet(actorId, 'settings', MINIMUM)).toBe('denied');
  });
});

describe('with a minimum', () => {
  beforeAll(() => seedDocument('settings', MINIMUM));

  test.each(ACTOR_IDS)('allowed: get by %s', async (actorId) => {
    expect(await attemptGet(actorId, 'settings', MINIMUM.id)).toBe('allowed');
  });

  test.each(ACTOR_IDS)('denied: update by %s', async (actorId) => {
    const changes = { version: '1.0.0' };

    expect(await attemptUpdate(actorId, 'settings', MINIMUM.id, changes)).toBe('denied');
  });

  test.each(ACTOR_IDS)('denied: delete by %s', async (actorId) => {
    expect(await attemptDelete(actorId, 'settings', MINIMUM.id)).toBe('denied');
  });

  test.each(ACTOR_IDS)('denied: list by %s', async (actorId) => {
    expect(await attemptList(actorId, 'settings', [])).toBe('denied');
  });

  test.each(ACTOR_IDS)('denied: get of another setting by %s', async (actorId) => {
    expect(await attemptGet(actorId, 'settings', 'other')).toBe('denied');
  });
});
