// A task from before 2.0.0 has the scenario 'other', no instructions and no series.

import { DEFAULT_PLAN_FIELDS } from '../../../domain/task/task.js';

export const addTaskPlanFields = {
  name: 'add-task-plan-fields',
  collection: 'tasks',
  listWrites: ({ id, scenario }) =>
    scenario === undefined
      ? [{ type: 'update', path: `tasks/${id}`, fields: DEFAULT_PLAN_FIELDS }]
      : [],
};
