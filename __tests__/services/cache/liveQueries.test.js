import { getScope } from '../../../domain/scope.js';
import { getDataKey, getStatusKey } from '../../../src/services/cache/liveQueries.service.js';
import { buildMembersQuery } from '../../../src/services/queries/teams.query.js';
import { signIn } from '../../support/buildServices.js';
import { createMember, createStaffedProject } from '../../support/fixtures.js';
import { startServices } from '../../support/startServices.js';
import { waitUntil } from '../../support/waitUntil.js';

let team;
let manager;
let services;
let descriptor;

beforeEach(async () => {
  ({ team, manager } = await createStaffedProject());
  services = await startServices({ user: manager });
  descriptor = buildMembersQuery({ scope: getScope(manager) });
});

function getCachedMembers() {
  return services.cache.queryClient.getQueryData(getDataKey(descriptor));
}

function isSynced() {
  return services.cache.queryClient.getQueryData(getStatusKey(descriptor)).isSynced;
}

/** Returns the `unsubscribe` function after the listener's first result. */
async function listenToMembers() {
  const unsubscribe = services.liveQueries.subscribe(descriptor);
  await waitUntil(isSynced);
  return unsubscribe;
}

/** Starts a listener, stops it after its first result, and returns the cached members. */
async function listenToMembersOnce() {
  const unsubscribe = await listenToMembers();
  unsubscribe();
  return getCachedMembers();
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

test('a subscriber that replaces the last one in the same tick keeps its listener', async () => {
  const unsubscribe = await listenToMembers();

  unsubscribe();
  services.liveQueries.subscribe(descriptor);

  expect(isSynced()).toBe(true);
});

test('sign-out stops a listener that still has a subscriber', async () => {
  const stopListener = jest.fn();
  jest.spyOn(services.listeners, 'listenToQuery').mockReturnValue(stopListener);
  services.liveQueries.subscribe(descriptor);

  await services.session.signOut();

  await waitUntil(() => services.session.store.getState().userId === null);
  expect(stopListener).toHaveBeenCalledTimes(1);
});

test("the next session's listener outlasts the previous session's subscription", async () => {
  const unsubscribe = await listenToMembers();
  await services.session.signOut();
  await signIn(services, manager);

  services.liveQueries.subscribe(descriptor);
  unsubscribe();

  expect(await waitUntil(getCachedMembers)).toHaveLength(2);
});
