// March 2025 for three people, with every figure worked out in the comments.

import { getPeriodRange } from '../../../domain/period.js';
import { HOUR_MS } from '../../../domain/time.js';
import { createMember, createProject, createTeam, createUniqueId } from '../fixtures.js';
import { buildWalk, createShift, savePoints } from '../shift/routeFixtures.js';
import { createCheckIn, createTask } from '../task/taskFixtures.js';

const UTC_OFFSET_MINUTES = 480;

/** `time` is a wall-clock time of 2025, such as '03-04 09:00'. */
export function parseTime(time) {
  return Date.parse(`2025-${time.replace(' ', 'T')}:00+08:00`);
}

export const MARCH = getPeriodRange('month', parseTime('03-01 12:00'), UTC_OFFSET_MINUTES);

function createRecordSavers(project, manager) {
  return {
    saveTask(assignees, [start, end], fields) {
      const [startAt, endAt] = [start, end].map(parseTime);
      const createdAt = startAt - 24 * HOUR_MS;
      const times = { startAt, endAt, createdAt, updatedAt: createdAt };
      return createTask(manager, assignees, { mode: 'route', ...times, ...fields });
    },

    saveShift(user, day, [start, end], fields) {
      const [startedAt, endedAt] = [start, end].map((time) => parseTime(`${day} ${time}`));
      const times = { startedAt, endedAt, uploadedAt: startedAt };
      return createShift(user, project, { status: 'ended', ...times, ...fields });
    },

    saveCheckIn(user, task, time, uploadTime = time) {
      const times = { createdAt: parseTime(time), uploadedAt: parseTime(uploadTime) };
      return createCheckIn(user, task, times);
    },
  };
}

/** Saves the month and returns its people. Guo Tao has left the team since. */
export async function createWorkedMonth() {
  const project = await createProject({ utcOffsetMinutes: UTC_OFFSET_MINUTES });
  const { team, manager } = await createTeam(project);
  const liNa = await createMember(team);
  const zhangWei = await createMember(team, { displayName: 'Zhang Wei' });
  const guoTao = { ...liNa, id: createUniqueId(), displayName: 'Guo Tao' };
  const { saveTask, saveShift, saveCheckIn } = createRecordSavers(project, manager);

  // The 3rd to the 5th, 09:00 to 17:00 daily.
  await saveTask([liNa, zhangWei, guoTao], ['03-03 09:00', '03-05 17:00'], { title: 'Riverside' });
  // 490 min.
  await saveShift(liNa, '03-03', ['08:55', '17:05']);
  // 465 min, at the end of the grace.
  await saveShift(liNa, '03-04', ['09:15', '17:00']);
  // Two phones overlap from 12:00 to 13:00: 09:00 to 17:30 is 510 min.
  await saveShift(liNa, '03-05', ['09:00', '13:00']);
  await saveShift(liNa, '03-05', ['12:00', '17:30']);
  // 440 min, late.
  await saveShift(zhangWei, '03-03', ['09:40', '17:00']);
  // The phone never came back. Its last point is at 16:20: 440 min. He is absent on the 5th.
  const openFields = { status: 'active', endedAt: null };
  const openShift = await saveShift(zhangWei, '03-04', ['09:00', '23:59'], openFields);
  await savePoints(openShift, buildWalk({ endAt: parseTime('03-04 16:20') }));
  // 480 min, uploaded late.
  await saveShift(guoTao, '03-03', ['09:00', '17:00'], { uploadedAt: parseTime('03-03 20:00') });
  // 180 + 210 min around a break. He is absent on the 5th.
  await saveShift(guoTao, '03-04', ['09:00', '12:00']);
  await saveShift(guoTao, '03-04', ['13:30', '17:00']);

  const booth = await saveTask([liNa, zhangWei], ['03-15 10:00', '03-15 16:00'], {
    title: 'Mall booth',
    mode: 'checkin',
  });
  // 360 min, with a check-in that was uploaded late.
  await saveShift(liNa, '03-15', ['10:00', '16:00']);
  await saveCheckIn(liNa, booth, '03-15 10:05', '03-15 15:00');
  // 344 min, late by 16 minutes, and no check-in.
  await saveShift(zhangWei, '03-15', ['10:16', '16:00']);

  // Nobody is absent from a cancelled task.
  await saveTask([liNa, zhangWei], ['03-20 09:00', '03-20 17:00'], { status: 'cancelled' });

  // A night task is attended, late, by April's shift, whose hours are April's.
  await saveTask([liNa], ['03-31 22:00', '04-01 02:00'], { title: 'Night market' });
  await saveShift(liNa, '04-01', ['00:00', '02:00']);
  // February's.
  await saveShift(zhangWei, '02-28', ['09:00', '17:00']);

  return { project, team, manager, liNa, zhangWei, guoTao };
}

export const EXPECTED_FIGURES_BY_NAME = {
  'Guo Tao': {
    workedMinutes: 870, // 480 + 390
    workedDayCount: 2,
    absenceCount: 1,
    lateStartCount: 0,
    missedCheckInCount: 0,
    leftRunningCount: 0,
    lateUploadCount: 1,
  },
  'Li Na': {
    workedMinutes: 1825, // 490 + 465 + 510 + 360
    workedDayCount: 4,
    absenceCount: 0,
    lateStartCount: 1,
    missedCheckInCount: 0,
    leftRunningCount: 0,
    lateUploadCount: 1,
  },
  'Zhang Wei': {
    workedMinutes: 1224, // 440 + 440 + 344
    workedDayCount: 3,
    absenceCount: 1,
    lateStartCount: 2,
    missedCheckInCount: 1,
    leftRunningCount: 1,
    lateUploadCount: 0,
  },
};
