import { getScope } from '../../domain/scope.js';
import { getDataKey, getStatusKey } from '../../src/services/cache/liveQueries.service.js';
import { buildMembersQuery } from '../../src/services/queries/teams.query.js';
import { createMember, createStaffedProject } from '../support/fixtures.js';
import { startServices } from '../support/startServices.js';
import { waitUntil } from '../support/waitUntil.js';

let team;
let manager;
let services;

beforeEach(async () => {
  ({ team, manager } = await createStaffedProject());
  services = await startServices({ user: manager });
});

/** Starts a listener, stops it after its first result, and returns the cached members. */
async function listenToMembersOnce() {
  const { queryClient } = services.cache;
  const descriptor = buildMembersQuery({ scope: getScope(manager) });
  const unsubscribe = services.liveQueries.subscribe(descriptor);
  await waitUntil(() => queryClient.getQueryData(getStatusKey(descriptor)).isSynced);
  unsubscribe();
  return queryClient.getQueryData(getDataKey(descriptor));
}

test('a resumed listener keeps the identity of unchanged data', async () => {
  const members = await listenToMembersOnce();

  expect(await listenToMembersOnce()).toBe(members);
});

test('a resumed listener delivers a change that it missed', async () => {
  const members = await listenToMembersOnce();

  await createMember(team);

  expect(await listenToMembersOnce()).toHaveLength(members.length + 1);
});
