// Moves the phone to the user's current or next task, which can be anywhere in any project.

import { useMutation } from '@tanstack/react-query';

import { getOwnScope } from '../../../domain/scope.js';
import { getTaskCenter } from '../../../domain/task/task.js';
import { buildRemainingTasksQuery } from '../../../src/services/queries/tasks.query.js';

async function fetchNextTask({ clock, database, session }) {
  const { profile } = session.store.getState();
  if (!profile?.teamId) throw new Error('Sign in as a member of a team first.');
  const tasks = await database.fetchDocuments(
    buildRemainingTasksQuery({ scope: getOwnScope(profile), startAt: clock.now() }),
  );
  const task = tasks.find(({ status }) => status === 'open');
  if (task === undefined) throw new Error('This user has no open task.');
  return task;
}

export default function NextTaskButton({ services, gps }) {
  const { mutate, error, isPending } = useMutation({
    mutationFn: async () => gps.moveTo(getTaskCenter(await fetchNextTask(services))),
  });

  return (
    <>
      <button disabled={isPending} onClick={() => mutate()}>
        My next task
      </button>
      {error && <p role="alert">{error.message}</p>}
    </>
  );
}
