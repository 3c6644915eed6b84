import { skipToken, useQuery } from '@tanstack/react-query';

import { isDuplicateRejection } from '../../../domain/queue/duplicateRevision.js';
import { useServices } from '../../context/ServicesContext.js';
import { useIsOnline } from '../app/useConnection.js';
import { useLead } from './useLead.js';
import { useOwnLeads } from './useOwnLeads.js';

/**
 * Looks for a lead other than `leadId` with `phone`, on the phone and then on the server. `status`
 * is 'idle' (`phone` is null), 'checking', 'available', 'unchecked', or 'duplicate' with
 * `existingLead`, which can be restricted (see `toRestrictedLead`).
 */
export function useDuplicateCheck({ phone, leadId }) {
  const { fetchLeadByPhone } = useServices().leads;
  const isOnline = useIsOnline();
  const isMatch = (lead) =>
    lead.phone === phone &&
    lead.id !== leadId &&
    !lead.deleted &&
    !isDuplicateRejection(lead.rejection);
  const ownLead = useOwnLeads().leads.find(isMatch);

  const shouldFetch = phone !== null && isOnline && !ownLead;
  const { data, isSuccess, isError } = useQuery({
    queryKey: ['leadByPhone', phone],
    queryFn: shouldFetch ? () => fetchLeadByPhone(phone) : skipToken,
    gcTime: 0,
  });
  // The lead is followed live: a deletion or a correction, even a queued one, releases its phone.
  const { lead: liveLead } = useLead(data && !data.isRestricted ? data.id : null);
  const restrictedLead = data?.isRestricted ? data : null;
  const existingLead = ownLead ?? (liveLead && isMatch(liveLead) ? liveLead : restrictedLead);

  if (phone === null) return { status: 'idle' };
  if (existingLead) return { status: 'duplicate', existingLead };
  if (isSuccess) return { status: 'available' };
  return { status: isOnline && !isError ? 'checking' : 'unchecked' };
}
