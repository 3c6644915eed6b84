import { unionBy } from 'es-toolkit/array/unionBy';
import { useMemo } from 'react';

import { LEAD_ITEM_TYPES, overlayLeads } from '../../../domain/lead/leadOverlay.js';
import { useSession } from '../../context/SessionContext.js';
import { buildHandedOverLeadsQuery } from '../../services/queries/memberLeads.query.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useQueuedItems } from '../queue/useQueuedItems.js';
import { useOwnLeads } from './useOwnLeads.js';

/**
 * Returns the leads that a prospector added at `startAt` or later and that a teammate owns, queued
 * hand-overs included. They still count as the prospector's results. Pass null to skip.
 */
export function useHandedOverLeads(startAt) {
  const { id: userId, projectId, teamId, role } = useSession().profile;
  const isSkipped = startAt === null || role !== 'prospector';
  const { data } = useLiveQuery(
    isSkipped ? null : buildHandedOverLeadsQuery({ projectId, teamId, userId, startAt }),
    { isPersisted: true },
  );
  const { serverLeads } = useOwnLeads();
  const items = useQueuedItems(LEAD_ITEM_TYPES);

  return useMemo(() => {
    if (isSkipped) return [];
    const recentLeads = serverLeads.filter(({ createdAt }) => createdAt >= startAt);
    const storedLeads = unionBy(data ?? [], recentLeads, ({ id }) => id);
    return overlayLeads(storedLeads, items).filter(
      ({ createdBy, ownerId, deleted }) => createdBy === userId && ownerId !== userId && !deleted,
    );
  }, [isSkipped, data, serverLeads, items, startAt, userId]);
}
