// Creating, joining and leaving a team, and a manager's changes to it.

import { createStore } from 'zustand/vanilla';

import { AppError } from '../../../domain/appError.js';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time.js';
import { flushQueuedItems } from '../queue/flushQueuedItems.js';

const LEAVE_FLUSH_TIMEOUT_MS = 30 * SECOND_MS;
// The function transfers every lead of the member before it answers.
const REMOVAL_TIMEOUT_MS = 2 * MINUTE_MS;

export function createTeamsService({ functions, preferences, queue, session }) {
  // Creating a team replaces every screen, so the request to open its invite is kept here.
  const store = createStore(() => ({ shouldOpenInvite: false }));
  let isLeaving = false;

  function updateRemovalNotice(profile, previousProfile) {
    if (previousProfile === null || profile?.teamId === previousProfile.teamId) return;
    const wasRemoved = profile?.teamId === null && !isLeaving;
    preferences.setState({ removedFromTeamName: wasRemoved ? previousProfile.teamName : null });
    isLeaving = false;
  }

  /**
   * For a manager, returns what happened, possibly before this request: `hasLeft` when the member
   * left by choice, and the `transfers`, each `{ recipientName, leadCount }`.
   */
  function removeMember({ memberId, leadRecipientId }) {
    return functions.call(
      'removeTeamMember',
      { memberId, leadRecipientId },
      { timeoutMs: REMOVAL_TIMEOUT_MS },
    );
  }

  return {
    store,
    removeMember,
    updateRemovalNotice,
    validateInvite: (code) => functions.call('validateInvite', { code }),
    joinTeam: (code) => functions.call('joinTeam', { code }),
    regenerateInvite: () => functions.call('regenerateInvite'),

    async createTeam({ name, projectId }) {
      // The profile listener can report the team before the call returns.
      store.setState({ shouldOpenInvite: true });
      try {
        await functions.call('createTeam', { name, projectId });
      } catch (error) {
        store.setState({ shouldOpenInvite: false });
        throw error;
      }
    },

    /**
     * Refuses unless the waiting items upload, because the rules deny them after leaving. The server
     * ends the shift together with the membership, so it continues when leaving fails.
     */
    async leaveTeam() {
      const summary = await flushQueuedItems(queue, LEAVE_FLUSH_TIMEOUT_MS);
      if (summary.rejectedCount > 0) {
        throw new AppError('team:uploadsRejected', `rejectedCount is ${summary.rejectedCount}`);
      }
      const pendingCount = summary.recordCount + summary.routeItemCount;
      if (pendingCount > 0) {
        throw new AppError('team:uploadsPending', `pendingCount is ${pendingCount}`);
      }
      isLeaving = true;
      try {
        await removeMember({ memberId: session.store.getState().userId, leadRecipientId: null });
      } catch (error) {
        isLeaving = false;
        throw error;
      }
    },
  };
}
