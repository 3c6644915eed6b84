import { skipToken, useQuery } from '@tanstack/react-query';

import { LEAD_ITEM_TYPES, overlayLeads } from '../../../domain/lead/leadOverlay.js';
import { useServices } from '../../context/ServicesContext.js';
import { useIsOnline } from '../app/useConnection.js';
import { useOwnLeads } from './useOwnLeads.js';
import { useQueuedItems } from '../queue/useQueuedItems.js';

/**
 * Looks for a lead other than `leadId` with `phone`, on the phone and then on the server. `status`
 * is 'idle' (`phone` is null), 'checking', 'available', 'unchecked', or 'duplicate' with
 * `existingLead`, which can be restricted (see `toRestrictedLead`).
 */
export function useDuplicateCheck({ phone, leadId }) {
  const { fetchLeadByPhone } = useServices().leads;
  const isOnline = useIsOnline();
  const items = useQueuedItems(LEAD_ITEM_TYPES);
  const ownLead = useOwnLeads().leads.find((lead) => lead.phone === phone && lead.id !== leadId);

  const shouldFetch = phone !== null && isOnline && !ownLead;
  const { data, isSuccess, isError } = useQuery({
    queryKey: ['leadByPhone', phone],
    queryFn: shouldFetch ? () => fetchLeadByPhone(phone) : skipToken,
    gcTime: 0,
  });
  // A queued deletion releases the phone before the new lead uploads.
  const [serverLead] = data && !data.isRestricted ? overlayLeads([data], items) : [data];
  const existingLead = ownLead ?? serverLead;

  if (phone === null) return { status: 'idle' };
  if (existingLead && !existingLead.deleted) return { status: 'duplicate', existingLead };
  if (isSuccess) return { status: 'available' };
  return { status: isOnline && !isError ? 'checking' : 'unchecked' };
}
