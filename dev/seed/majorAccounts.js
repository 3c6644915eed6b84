// The companies that prospectors work on.

import { buildMajorAccount } from '../../domain/task/majorAccount.js';
import { convertFromGrid } from '../device/map/streetGrid.js';
import { getUser } from './staff.js';

const MAJOR_ACCOUNTS = [
  {
    id: 'haitong-software',
    creatorId: 'li-na',
    gridPoint: { column: 1.5, row: -1.5 },
    dayOffset: -3,
    companyName: 'Haitong Software',
    contact: 'Ms Qian, HR · 139 0000 8801',
    headcount: 640,
    address: 'Tower B, 88 Finance Street',
    notes: 'The staff union wants a lunchtime talk and a group discount.',
  },
  {
    id: 'renhe-hospital',
    creatorId: 'zhang-wei',
    gridPoint: { column: 5.5, row: -4.5 },
    dayOffset: 0,
    companyName: '仁和医院',
    contact: '工会 马主任',
    headcount: 1800,
    address: '滨江路 210 号',
    notes: '年轻医生较多，关注两居室。',
  },
];

/** Returns `{ task, majorAccount }` for each major account. */
export function buildMajorAccounts(calendar) {
  return MAJOR_ACCOUNTS.map(({ creatorId, gridPoint, dayOffset, ...details }) =>
    buildMajorAccount({
      ...details,
      creator: getUser(creatorId),
      createdAt: calendar.getTime(dayOffset, 9),
      point: convertFromGrid(gridPoint),
    }),
  );
}
