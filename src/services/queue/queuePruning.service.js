// Removes an uploaded item from the queue once the stored cache holds the server's copy, because
// offline screens show a record from one or the other.

import { once } from 'es-toolkit/function/once';

import { LEAD_ITEM_TYPES } from '../../../domain/lead/leadOverlay.js';
import { getPeriodRange } from '../../../domain/period.js';
import { getAccessKey, getOwnScope, getScope } from '../../../domain/scope.js';
import { getFollowUpDates } from '../../../domain/task/majorAccountFollowUp.js';
import { getDataKey } from '../cache/liveQueries.service.js';
import { recoverFromDenial } from '../firebase/errors.js';
import { buildMajorAccountFollowUpsQuery } from '../queries/majorAccountFollowUps.query.js';
import { buildLatestCheckInsQuery, buildOwnDayCheckInsQuery } from '../queries/checkIns.query.js';
import { buildLeadReviewsQuery } from '../queries/leadReviews.query.js';
import { buildFollowUpsQuery } from '../queries/leads.query.js';
import { buildOpenMajorAccountsQuery } from '../queries/tasks.query.js';

/** Returns the persisted queries that show the document of `item`, other than the user's leads. */
function listDescriptors({ type, documentId, parentId, payload }, { profile, project }) {
  const scope = getScope(profile);
  switch (type) {
    case 'followUp':
      return [buildFollowUpsQuery({ scope, leadId: parentId })];
    case 'leadChange':
      // The event of a change is a follow-up document. A lead that is handed over leaves the phone.
      return payload.event && payload.kind !== 'handover'
        ? [buildFollowUpsQuery({ scope, leadId: parentId })]
        : [];
    case 'leadReview':
      return [buildLeadReviewsQuery({ projectId: scope.projectId, leadId: parentId })];
    case 'accountFollowUp':
      return [buildMajorAccountFollowUpsQuery({ taskId: parentId })];
    case 'checkIn': {
      const day = getPeriodRange('day', payload.createdAt, project.utcOffsetMinutes);
      return [buildLatestCheckInsQuery({ scope }), buildOwnDayCheckInsQuery({ scope, ...day })];
    }
    case 'majorAccount':
      return [
        buildOpenMajorAccountsQuery({ scope }),
        { collection: 'majorAccounts', id: documentId },
      ];
    default:
      return [];
  }
}

export function createQueuePruningService({ cache, database, ownLeads, queue, session }) {
  let currentRun = null;

  const getCachedData = (descriptor) => cache.queryClient.getQueryData(getDataKey(descriptor));
  const isCurrentUser = (accessKey) => accessKey === getAccessKey(session.store.getState());

  /** Returns null when the user may not read `descriptor`, so that no screen can show it. */
  function fetchData(descriptor) {
    const { collection, id } = descriptor;
    const request = id
      ? database.fetchDocument(collection, id)
      : database.fetchDocuments(descriptor);
    return recoverFromDenial(request, null);
  }

  /** The listener of `descriptor` runs only while its screen is open. */
  async function ensureCached(descriptor, { documentId }, accessKey) {
    const hasDocument = () =>
      [getCachedData(descriptor)].flat().some((data) => data?.id === documentId);
    if (hasDocument()) return;
    const data = await fetchData(descriptor);
    // What a listener has delivered meanwhile can be newer.
    if (data === null || hasDocument() || !isCurrentUser(accessKey)) return;
    cache.setPersistedData(getDataKey(descriptor), data);
  }

  /** The listener of the user's own major accounts always runs. */
  function isMajorAccountCurrent(followUp, profile) {
    const tasks = getCachedData(buildOpenMajorAccountsQuery({ scope: getOwnScope(profile) })) ?? [];
    const task = tasks.find(({ id }) => id === followUp.taskId);
    return task === undefined || getFollowUpDates(task, followUp) === null;
  }

  async function pruneCachedItems() {
    const { profile, project } = session.store.getState();
    const accessKey = getAccessKey(session.store.getState());
    const verifyOwnLeads = once(ownLeads.verify);
    const cachedItems = [];
    for (const item of queue.store.getState().items.filter(({ uploaded }) => uploaded)) {
      if (LEAD_ITEM_TYPES.includes(item.type) && !(await verifyOwnLeads())) continue;
      if (item.type === 'accountFollowUp' && !isMajorAccountCurrent(item.payload, profile))
        continue;
      for (const descriptor of listDescriptors(item, { profile, project })) {
        await ensureCached(descriptor, item, accessKey);
      }
      cachedItems.push(item);
    }
    if (cachedItems.length === 0 || !isCurrentUser(accessKey)) return;
    await Promise.all([cache.save(), ownLeads.save()]);
    await queue.prune(cachedItems);
  }

  return {
    /** Throws a failure of the network or of storage. On a slow link, calls share one run. */
    pruneCachedItems() {
      currentRun ??= pruneCachedItems().finally(() => {
        currentRun = null;
      });
      return currentRun;
    },
  };
}
