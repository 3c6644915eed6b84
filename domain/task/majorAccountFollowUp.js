// The follow-ups of a major account. The owner's latest one sets the dates on its task.

/** Returns the fields of `task` that `followUp` changes, or null. Applying it twice changes nothing. */
export function getFollowUpDates(task, { authorId, nextAt, createdAt }) {
  if (authorId !== task.createdBy || createdAt <= (task.lastFollowUpAt ?? 0)) return null;
  return { lastFollowUpAt: createdAt, nextFollowUpAt: nextAt };
}

/** Returns `task` with the dates of those 'accountFollowUp' queue `items` that are not rejected. */
export function overlayFollowUpDates(task, items) {
  return items
    .filter((item) => item.parentId === task.id && item.rejection === null)
    .reduce(
      (current, { payload }) => ({ ...current, ...getFollowUpDates(current, payload) }),
      task,
    );
}

/** Returns `task` with the fields of a lead that calls, follow-ups and reminders read. */
export function toMajorAccountSubject(task) {
  return {
    isMajorAccount: true,
    id: task.id,
    projectId: task.projectId,
    ownerId: task.createdBy,
    name: task.title,
    nextFollowUpAt: task.nextFollowUpAt ?? null,
    lastFollowUpAt: task.lastFollowUpAt ?? null,
  };
}
