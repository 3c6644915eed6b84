// 1.1.1 kept the last point of a shift that was left running only in its route, which is purged.

import { readWorkedUntilAt } from '../../../functions/src/retention/settleShifts.js';

export const addWorkedUntilAtStep = {
  name: 'add-worked-until-at',
  collection: 'shifts',

  async listWrites(shift) {
    if (shift.workedUntilAt !== undefined) return [];
    const workedUntilAt = shift.expiresAt <= Date.now() ? await readWorkedUntilAt(shift) : null;
    return [{ type: 'update', path: `shifts/${shift.id}`, fields: { workedUntilAt } }];
  },
};
