// A new major account goes through the upload queue. Every other task write needs the server, and
// reads the task first, so that repeating it after a lost response changes nothing twice.

import { AppError } from '../../../domain/appError.js';
import { buildMajorAccount, toMajorAccountFields } from '../../../domain/task/majorAccount.js';
import { buildTask } from '../../../domain/task/task.js';
import {
  buildQualifiedTaskLeadsQuery,
  buildSignedTaskLeadsQuery,
  buildTaskLeadsQuery,
  buildVisitedTaskLeadsQuery,
} from '../queries/taskResults.query.js';

function assertTaskOpen({ id, status }) {
  if (status !== 'open') throw new AppError('task:closed', `Task ${id} has status ${status}`);
}

export function createTasksService({ clock, database, queue, session }) {
  function getCreationFields(id) {
    return { id, creator: session.store.getState().profile, createdAt: clock.now() };
  }

  return {
    /** Creates or updates the assigned task `id`. `fields` come from `toTaskFields`. */
    saveTask(id, fields) {
      return database.runTransaction('tasks', id, (writer, task) => {
        if (task === null) {
          writer.set('tasks', buildTask({ ...fields, ...getCreationFields(id), type: 'assigned' }));
          return;
        }
        assertTaskOpen(task);
        writer.update('tasks', { ...fields, id, updatedAt: clock.now() });
      });
    },

    /** `status` is 'done' or 'cancelled'. */
    async closeTask(id, status) {
      await database.runTransaction('tasks', id, (writer, task) => {
        if (task.status === status) return;
        assertTaskOpen(task);
        writer.update('tasks', { id, status, updatedAt: clock.now() });
      });
      // The queue's copy of a recently uploaded major account would still show it as open.
      await queue.prune(queue.store.getState().items.filter((item) => item.documentId === id));
    },

    /** `values` are the output of `majorAccountSchema`. */
    addMajorAccount(id, values) {
      const payload = buildMajorAccount({ ...values, ...getCreationFields(id) });
      return queue.enqueue([{ type: 'majorAccount', documentId: id, payload }]);
    },

    /** Updates the account `id` and its task atomically. `values` are as for `addMajorAccount`. */
    updateMajorAccount(id, values) {
      const { taskFields, majorAccountFields } = toMajorAccountFields(values);
      return database.runTransaction('tasks', id, (writer, task) => {
        assertTaskOpen(task);
        writer.update('tasks', { ...taskFields, id, updatedAt: clock.now() });
        writer.update('majorAccounts', { ...majorAccountFields, id });
      });
    },

    /** Returns the whole team's counts. Only a manager or a director may read them. */
    async fetchResults(task) {
      const [leadCount, qualifiedCount, visitCount, signingCount] = await Promise.all([
        database.fetchCount(buildTaskLeadsQuery({ task })),
        database.fetchCount(buildQualifiedTaskLeadsQuery({ task })),
        database.fetchCount(buildVisitedTaskLeadsQuery({ task })),
        database.fetchCount(buildSignedTaskLeadsQuery({ task })),
      ]);
      return { leadCount, qualifiedCount, visitCount, signingCount };
    },
  };
}
