export function buildTeamByInviteQuery({ inviteCode }) {
  return { collection: 'teams', filters: [['inviteCode', '==', inviteCode]], limit: 1 };
}

export function buildTeamUsersQuery({ teamId, limit }) {
  return { collection: 'users', filters: [['teamId', '==', teamId]], limit };
}

export function buildMemberLeadsQuery({ teamId, userId, limit }) {
  return {
    collection: 'leads',
    filters: [
      ['teamId', '==', teamId],
      ['ownerId', '==', userId],
      ['deleted', '==', false],
    ],
    limit,
  };
}

/** A task keeps the status 'open' after its window has ended. This query excludes it. */
export function buildMemberOpenTasksQuery({ teamId, userId, nowMs, limit }) {
  return {
    collection: 'tasks',
    filters: [
      ['teamId', '==', teamId],
      ['status', '==', 'open'],
      ['assigneeIds', 'array-contains', userId],
      ['endAt', '>=', nowMs],
    ],
    limit,
  };
}

export function buildMemberActiveShiftsQuery({ teamId, userId, limit }) {
  return {
    collection: 'shifts',
    filters: [
      ['teamId', '==', teamId],
      ['userId', '==', userId],
      ['status', '==', 'active'],
    ],
    limit,
  };
}

export function buildMemberLastShiftQuery({ teamId, userId }) {
  return {
    collection: 'shifts',
    filters: [
      ['teamId', '==', teamId],
      ['userId', '==', userId],
    ],
    orderBy: [['startedAt', 'desc']],
    limit: 1,
  };
}
