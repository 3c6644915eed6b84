// Creates isolated records in the emulators through the Admin SDK, which bypasses the rules.

import { randomInt, randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import { getAfternoonUtcOffsetMinutes } from '../../dev/seed/timeZone.js';
import { DAY_MS } from '../../domain/time.js';
import { encodeWrite, getAdminApp, getDatabase } from '../../functions/src/database.js';

export const PROJECT_CENTER = { lat: 31.2304, lng: 121.4737 };
export const NO_MEMBERSHIP = { projectId: null, teamId: null, teamName: null };

export function createUniqueId() {
  return randomUUID().replaceAll('-', '').slice(0, 20);
}

export function createUniquePhone() {
  return String(randomInt(15_000_000_000, 20_000_000_000));
}

function createInviteCode() {
  return Array.from({ length: 8 }, () => 'ABCDEFGHJKMNPQRSTVWXYZ'[randomInt(22)]).join('');
}

/** Writes `document` to `collection` under its `id` and returns it. */
export async function saveDocument(collection, document) {
  const path = `${collection}/${document.id}`;
  await getDatabase().doc(path).set(encodeWrite(path, document));
  return document;
}

/** By default it is early afternoon in the project, so no test runs across its midnight. */
export function createProject(overrides = {}) {
  const id = createUniqueId();
  return saveDocument('projects', {
    id,
    name: 'Lakeview Residences',
    erpProjectCode: id.toUpperCase(),
    centerLat: PROJECT_CENTER.lat,
    centerLng: PROJECT_CENTER.lng,
    utcOffsetMinutes: getAfternoonUtcOffsetMinutes(Date.now()),
    mapDatum: 'gcj02',
    ...overrides,
  });
}

/** Creates an Auth account and its user document; by default a prospector without a team. */
export async function createUser(overrides = {}) {
  const user = {
    id: createUniqueId(),
    displayName: 'Li Na',
    phone: createUniquePhone(),
    role: 'prospector',
    ...NO_MEMBERSHIP,
    grantedProjectIds: [],
    createdAt: Date.now(),
    ...overrides,
  };
  await getAuth(getAdminApp()).createUser({ uid: user.id, phoneNumber: `+86${user.phone}` });
  return saveDocument('users', user);
}

export function createMember(team, overrides = {}) {
  return createUser({
    projectId: team.projectId,
    teamId: team.id,
    teamName: team.name,
    ...overrides,
  });
}

export function createDirector(project, overrides = {}) {
  return createUser({
    displayName: 'Zhao Lan',
    role: 'director',
    projectId: project.id,
    ...overrides,
  });
}

/** Creates a team in `project` and its manager. */
export async function createTeam(project, overrides = {}) {
  const team = await saveDocument('teams', {
    id: createUniqueId(),
    projectId: project.id,
    name: 'East Team',
    managerId: createUniqueId(),
    inviteCode: createInviteCode(),
    inviteExpiresAt: Date.now() + 7 * DAY_MS,
    createdAt: Date.now(),
    archivedAt: null,
    ...overrides,
  });
  const manager = await createMember(team, {
    id: team.managerId,
    displayName: 'Wang Fang',
    role: 'manager',
    grantedProjectIds: [project.id],
  });
  return { team, manager };
}

/** Creates a project with one team, its manager and one prospector. */
export async function createStaffedProject(projectOverrides = {}) {
  const project = await createProject(projectOverrides);
  const { team, manager } = await createTeam(project);
  return { project, team, manager, prospector: await createMember(team) };
}

export function createSignInToken(user) {
  return getAuth(getAdminApp()).createCustomToken(user.id);
}
