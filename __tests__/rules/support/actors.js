// The callers against which every rule is tested. An actor's ID is also its user ID.

export const PROJECT_ID = 'lakeview';
export const OTHER_PROJECT_ID = 'riverside';
export const TEAM_ID = 'east';
export const TEAM_NAME = 'East Team';
export const OTHER_TEAM_ID = 'west';
export const TEAM_SCOPE = { projectId: PROJECT_ID, teamId: TEAM_ID };

function buildUser(id, overrides) {
  return {
    id,
    displayName: 'Li Na',
    phone: '13800000000',
    role: 'prospector',
    projectId: null,
    teamId: null,
    teamName: overrides?.teamId === TEAM_ID ? TEAM_NAME : null,
    grantedProjectIds: [],
    createdAt: Date.now(),
    ...overrides,
  };
}

const MANAGER_ROLE = { role: 'manager', grantedProjectIds: [PROJECT_ID] };

export const USERS = [
  buildUser('teamless'),
  buildUser('owner', TEAM_SCOPE),
  buildUser('teammate', TEAM_SCOPE),
  buildUser('manager', { ...MANAGER_ROLE, ...TEAM_SCOPE }),
  buildUser('otherManager', { ...MANAGER_ROLE, projectId: PROJECT_ID, teamId: OTHER_TEAM_ID }),
  buildUser('teamlessManager', MANAGER_ROLE),
  buildUser('director', { role: 'director', projectId: PROJECT_ID }),
  buildUser('otherDirector', { role: 'director', projectId: OTHER_PROJECT_ID }),
  // Unlike `teamless`, this user is named in records of the project.
  buildUser('removedMember'),
];

export const ACTOR_IDS = ['signedOut', ...USERS.map((user) => user.id)];

export const NOBODY = [];
export const SUPERVISORS = ['manager', 'director'];
export const OWNER_AND_SUPERVISORS = ['owner', ...SUPERVISORS];
export const TEAM_MEMBERS = ['owner', 'teammate', 'manager'];
export const TEAM_AND_DIRECTOR = [...TEAM_MEMBERS, 'director'];
export const PROJECT_MEMBERS = [...TEAM_MEMBERS, 'otherManager', 'director'];
export const MEMBERS_OF_ANY_PROJECT = [...PROJECT_MEMBERS, 'otherDirector'];
