// One document per collection, all of the actor `owner` or their team.

import { DAY_MS } from '../../../domain/time.js';
import { PROJECT_ID, TEAM_ID, TEAM_SCOPE, USERS } from './actors.js';
import {
  PROJECT,
  buildTestAttachment,
  buildTestCheckIn,
  buildTestFollowUp,
  buildTestLead,
  buildTestLeadPhone,
  buildTestMajorAccount,
  buildTestMajorAccountTask,
  buildTestPhoto,
  buildTestPoint,
  buildTestSegment,
  buildTestShift,
  buildTestTask,
} from './documents.js';
import { buildSet, seedWrites } from './requests.js';

export const SERVER_COLLECTIONS = [
  'departures',
  'erpEvents',
  'erpJobs',
  'grants',
  'inviteCutoffs',
  'passkeyChallenges',
  'pendingErpEvents',
  'phoneCodes',
  'rankingActivities',
  'rateLimits',
  'users/owner/unknownSubcollection',
];

const task = buildTestTask();
const checkIn = buildTestCheckIn(task);
const lead = buildTestLead();
const shift = buildTestShift();
const serverDocument = { id: 'owner', ...TEAM_SCOPE, userId: 'owner' };

export const STORED_DOCUMENTS = {
  attachments: buildTestAttachment({ isComplete: true }),
  checkInPhotos: buildTestPhoto(checkIn),
  checkIns: checkIn,
  followUps: buildTestFollowUp(lead),
  formerMembers: { id: 'east_removedMember', ...TEAM_SCOPE, userId: 'removedMember' },
  leadPhones: buildTestLeadPhone(lead),
  leads: lead,
  majorAccounts: buildTestMajorAccount(buildTestMajorAccountTask('owner')),
  passkeys: { id: 'credential', userId: 'owner', counter: 3 },
  projects: PROJECT,
  rankings: { id: 'ranking', ...TEAM_SCOPE, subjectType: 'member', subjectId: 'owner', score: 14 },
  routeSegments: buildTestSegment(shift),
  shifts: shift,
  tasks: task,
  teamSchedules: { id: 'schedule', ...TEAM_SCOPE, monthKey: '2027-01', tasks: {} },
  teams: {
    id: TEAM_ID,
    projectId: PROJECT_ID,
    name: 'East Team',
    managerId: 'manager',
    inviteCode: 'ABCDEFGH',
    inviteExpiresAt: Date.now() + DAY_MS,
    createdAt: Date.now(),
    archivedAt: null,
  },
  trackPoints: buildTestPoint(shift),
  users: USERS.find(({ id }) => id === 'owner'),
  ...Object.fromEntries(SERVER_COLLECTIONS.map((path) => [path, serverDocument])),
};

export function seedStoredDocuments() {
  const entries = Object.entries(STORED_DOCUMENTS);
  return seedWrites(entries.map(([path, document]) => buildSet(path, document)));
}
