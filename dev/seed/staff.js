// The teams and users of the seeded project. dev/project.json grants the same phones their roles.

import { DAY_MS } from '../../domain/time.js';

const PROJECT_ID = 'lakeview';

export const TEAMS = [
  { id: 'east', name: 'East Team', managerId: 'wang-fang', inviteCode: 'EAST7K2M' },
  { id: 'west', name: 'West Team', managerId: 'liu-yang', inviteCode: 'WEST4R9P' },
  { id: 'north', name: 'North Team', managerId: 'sun-jianguo', inviteCode: 'NRTH6D3X' },
];

function buildUser([id, displayName, phone, role, teamId]) {
  return {
    id,
    displayName,
    phone,
    role,
    projectId: teamId !== null || role === 'director' ? PROJECT_ID : null,
    teamId,
    teamName: TEAMS.find((team) => team.id === teamId)?.name ?? null,
    grantedProjectIds: role === 'manager' ? [PROJECT_ID] : [],
  };
}

export const USERS = [
  ['zhao-lan', 'Zhao Lan', '13800000001', 'director', null],
  ['wang-fang', 'Wang Fang', '13800000002', 'manager', 'east'],
  ['liu-yang', 'Liu Yang', '13800000003', 'manager', 'west'],
  ['sun-jianguo', '孙建国', '13800000004', 'manager', 'north'],
  ['he-ping', 'He Ping', '13800000005', 'manager', null],
  ['li-na', 'Li Na', '13800000011', 'prospector', 'east'],
  ['zhang-wei', 'Zhang Wei', '13800000012', 'prospector', 'east'],
  ['yang-fan', 'Yang Fan', '13800000013', 'prospector', 'east'],
  ['luo-xin', 'Luo Xin', '13800000014', 'prospector', 'east'],
  ['chen-siyuan', '陈思远', '13800000015', 'prospector', 'east'],
  ['liu-jia', '刘佳', '13800000016', 'prospector', 'east'],
  ['guo-tao', 'Guo Tao', '13800000017', 'prospector', 'east'],
  ['huang-lei', 'Huang Lei', '13800000021', 'prospector', 'west'],
  ['zhou-ting', '周婷', '13800000022', 'prospector', 'west'],
  ['xie-ming', 'Xie Ming', '13800000023', 'prospector', 'west'],
  ['song-jia', 'Song Jia', '13800000024', 'prospector', 'west'],
  ['tang-yue', 'Tang Yue', '13800000031', 'prospector', 'north'],
  ['gao-xiang', '高翔', '13800000032', 'prospector', 'north'],
  ['lin-yu', 'Lin Yu', '13800000041', 'prospector', null],
].map(buildUser);

export function getUser(userId) {
  return USERS.find((user) => user.id === userId);
}

export function getManager(teamId) {
  return getUser(TEAMS.find((team) => team.id === teamId).managerId);
}

/** Returns the `teams` and `users` documents. */
export function buildStaff({ nowMs }) {
  const createdAt = nowMs - 100 * DAY_MS;
  return {
    teams: TEAMS.map((team) => ({
      ...team,
      projectId: PROJECT_ID,
      inviteExpiresAt: nowMs + 5 * DAY_MS,
      createdAt,
      archivedAt: null,
    })),
    users: USERS.map((user) => ({ ...user, createdAt })),
  };
}
