// Keeps a replica equal to the server's leads of one scope. A listener delivers the leads written
// after the latest stored one, a page at a time, and each of its results is then verified.

import { SECOND_MS } from '../../../domain/time.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { createBackoffTimer } from '../backoff.js';
import { isUnreachable } from '../firebase/errors.js';
import { CHANGE_PAGE_SIZE, buildLeadChangesQuery } from '../queries/ownLeads.query.js';
import { findDifferences } from './findDifferences.js';

// A burst of changes is verified once.
const VERIFICATION_DELAY_MS = SECOND_MS / 2;

const logVerificationError = createErrorLogger('Verifying own leads');

/** Calls `onChange()` after changing `replica`, and `onStatus` with changed fields of the status. */
export function startLeadSync({ database, listeners }, { scope, replica, onChange, onStatus }) {
  const retryTimer = createBackoffTimer();
  let latestLead = replica.findLatestLead();
  let stopListener;
  let verification = null;

  function cancelVerification() {
    retryTimer.reset();
    clearTimeout(verification?.timer);
    verification?.controller.abort();
  }

  async function verifyReplica(signal) {
    let hasChanged = false;
    function onDifference(difference) {
      replica.replaceLeads(difference);
      hasChanged = true;
    }
    const options = { scope, leads: replica.listLeads(), signal, onDifference };
    // A failed request is retried, and so is a repair, which later writes can have outdated.
    const isVerified = await findDifferences(database, options).catch((error) => {
      if (!signal.aborted && !isUnreachable(error)) logVerificationError(error);
      return false;
    });
    if (hasChanged) onChange();
    if (signal.aborted) return;
    if (isVerified) onStatus({ isVerified });
    else retryTimer.schedule(() => verifyReplica(signal));
  }

  function scheduleVerification() {
    const controller = new AbortController();
    const timer = setTimeout(() => verifyReplica(controller.signal), VERIFICATION_DELAY_MS);
    verification = { controller, timer };
  }

  function handleLeads(leads) {
    cancelVerification();
    latestLead = leads.at(-1) ?? latestLead;
    const isLastPage = leads.length < CHANGE_PAGE_SIZE;
    const isFirstCompletion = isLastPage && !replica.isComplete();
    const hasChanged = replica.applyLeads(leads);
    if (isFirstCompletion) replica.markComplete();
    if (hasChanged || isFirstCompletion) onChange();
    onStatus({ isSynced: isLastPage, isVerified: false, error: null });
    if (isLastPage) scheduleVerification();
    else restartListener();
  }

  function handleError(error) {
    cancelVerification();
    onStatus({ isSynced: false, isVerified: false, error });
  }

  function startListener() {
    const startAfter = latestLead && [latestLead.writtenAt, latestLead.id];
    stopListener = listeners.listenToQuery(buildLeadChangesQuery({ ownScope: scope, startAfter }), {
      onData: handleLeads,
      onError: handleError,
    });
  }

  function stopSync() {
    cancelVerification();
    stopListener();
  }

  function restartListener() {
    stopSync();
    startListener();
  }

  startListener();
  return { restart: restartListener, stop: stopSync };
}
