// A new major account and its follow-ups go through the upload queue. Any other task write needs
// the server, and reads the task first, so that repeating it after a lost response is harmless.

import { union } from 'es-toolkit/array/union';

import { AppError } from '../../../domain/appError.js';
import { buildMajorAccount, toMajorAccountFields } from '../../../domain/task/majorAccount.js';
import { buildTask } from '../../../domain/task/task.js';
import {
  getTaskChanges,
  hasEditConflict,
  pickEditedFields,
} from '../../../domain/task/taskEdit.js';
import { buildTaskRevision } from '../../../domain/task/taskRevision.js';
import { shiftWindow } from '../../../domain/task/taskSeries.js';

function assertTaskOpen({ id, status }) {
  if (status !== 'open') throw new AppError('task:closed', `Task ${id} has status ${status}`);
}

export function createTasksService({ clock, database, queue, session }) {
  function getCreationFields(id) {
    return { id, creator: session.store.getState().profile, createdAt: clock.now() };
  }

  function writeTaskEdit(writer, task, changes) {
    const updatedAt = clock.now();
    const revision = buildTaskRevision(task, updatedAt);
    if (revision !== null) writer.set('taskRevisions', { ...revision, id: database.createId() });
    writer.update('tasks', { ...changes, id: task.id, updatedAt });
  }

  function writeAssignedTask(writer, { id, ...fields }) {
    writer.set('tasks', buildTask({ ...fields, ...getCreationFields(id), type: 'assigned' }));
  }

  function writeFormEdit(writer, { task, fields, baselines, isDropped }) {
    const isRestored = isDropped && task.status === 'cancelled';
    if (!isRestored) assertTaskOpen(task);
    const now = clock.now();
    const changes = { ...getTaskChanges({ task, fields, baselines, now }), status: 'open' };
    if (hasEditConflict(task, changes, now)) {
      throw new AppError('task:editConflict', `The changes contradict the stored task ${task.id}`);
    }
    writeTaskEdit(writer, task, changes);
  }

  function writeClosure(writer, task, changes) {
    if (task.status === changes.status) return;
    assertTaskOpen(task);
    writer.update('tasks', { ...changes, id: task.id, updatedAt: clock.now() });
  }

  async function commitClosures(ids, changes) {
    await database.runBatchTransaction('tasks', ids, (writer, tasks) => {
      for (const task of tasks) writeClosure(writer, task, changes);
    });
    // The queue's copy of a recently uploaded major account would still show it as open.
    await queue.prune(queue.store.getState().items.filter((item) => ids.includes(item.documentId)));
  }

  return {
    /**
     * Saves `fields`, from `toTaskFields`, on all of `days` or on none; see taskSeries.js. A missing
     * task is created in `seriesId`, and a stored one receives the fields that differ from
     * `baselines`; see taskEdit.js. `droppedIds` are the days that the form has deselected since an
     * attempt that may have been saved. Each is cancelled, or reopened when it is in `days` again.
     */
    saveTasks({ seriesId, days, droppedIds = [], fields, baselines }) {
      const ids = union(
        days.map(({ id }) => id),
        droppedIds,
      );
      return database.runBatchTransaction('tasks', ids, (writer, tasks) => {
        for (const [index, { id, offsetMs }] of days.entries()) {
          const dayFields = shiftWindow(fields, offsetMs);
          if (tasks[index] === null) {
            writeAssignedTask(writer, { ...dayFields, id, seriesId });
          } else {
            writeFormEdit(writer, {
              task: tasks[index],
              fields: dayFields,
              baselines: baselines.map((baseline) => shiftWindow(baseline, offsetMs)),
              isDropped: droppedIds.includes(id),
            });
          }
        }
        for (const task of tasks.slice(days.length)) {
          if (task?.status === 'open') writeClosure(writer, task, { status: 'cancelled' });
        }
      });
    },

    /** Atomically creates those of `copies`, from `planWeekCopy`, that do not exist. */
    createMissingTasks(copies) {
      const ids = copies.map(({ id }) => id);
      return database.runBatchTransaction('tasks', ids, (writer, tasks) => {
        const missingCopies = copies.filter((copy, index) => tasks[index] === null);
        for (const copy of missingCopies) writeAssignedTask(writer, copy);
      });
    },

    /** Closes all of `ids` or none. `status` is 'done' or 'cancelled'. */
    closeTasks: (ids, status) => commitClosures(ids, { status }),

    /** Removes the major account from every list. Its leads and check-ins can still refer to it. */
    removeMajorAccount: (id) => commitClosures([id], { status: 'cancelled', deleted: true }),

    /** `values` are the output of `majorAccountSchema`. */
    addMajorAccount(id, values) {
      const payload = buildMajorAccount({ ...values, ...getCreationFields(id) });
      return queue.enqueue([{ type: 'majorAccount', documentId: id, payload }]);
    },

    /** Takes a `toMajorAccountSubject` result, and `{ id, method, note, nextAt, createdAt }`. */
    addMajorAccountFollowUp({ id: taskId, projectId, name: companyName }, followUp) {
      const { id: authorId, displayName: authorName } = session.store.getState().profile;
      const payload = { ...followUp, projectId, taskId, companyName, authorId, authorName };
      return queue.enqueue([
        { type: 'accountFollowUp', documentId: payload.id, parentId: taskId, payload },
      ]);
    },

    /** Writes those of `values` that differ from `baselines` to both documents, atomically. */
    updateMajorAccount(id, values, baselines) {
      const editedValues = pickEditedFields(values, baselines);
      const { taskFields, majorAccountFields } = toMajorAccountFields(editedValues);
      return database.runTransaction('tasks', id, (writer, task) => {
        assertTaskOpen(task);
        writeTaskEdit(writer, task, taskFields);
        writer.update('majorAccounts', { ...majorAccountFields, id });
      });
    },
  };
}
