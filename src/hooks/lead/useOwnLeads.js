import { shallow } from 'zustand/shallow';

import { selectListedLeads } from '../../../domain/lead/leadList.js';
import { LEAD_ITEM_TYPES, overlayLeads } from '../../../domain/lead/leadOverlay.js';
import { getOwnScope } from '../../../domain/scope.js';
import { useSession } from '../../context/SessionContext.js';
import { buildLeadsQuery } from '../../services/queries/leads.query.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useQueuedItems } from '../queue/useQueuedItems.js';

const NO_LEADS = [];

// About seven components use the hook at once, and `useMemo` would sort the list in each of them.
const lastResultByProfile = new WeakMap();

function selectOwnLeads(serverLeads, items, profile) {
  const lastResult = lastResultByProfile.get(profile);
  if (lastResult?.serverLeads === serverLeads && shallow(lastResult.items, items)) {
    return lastResult.leads;
  }
  const scope = { projectId: profile.projectId, userId: profile.id };
  const leads = selectListedLeads(overlayLeads(serverLeads, items), { scope });
  lastResultByProfile.set(profile, { serverLeads, items, leads });
  return leads;
}

/**
 * Returns all of the user's own `leads`, queued ones included, newest first, and the `serverLeads`
 * without the queue. Works offline.
 */
export function useOwnLeads() {
  const { profile } = useSession();
  const { data = NO_LEADS, ...status } = useLiveQuery(
    buildLeadsQuery({ scope: getOwnScope(profile) }),
    {
      isPersisted: true,
    },
  );
  const items = useQueuedItems(LEAD_ITEM_TYPES);

  return { leads: selectOwnLeads(data, items, profile), serverLeads: data, ...status };
}
