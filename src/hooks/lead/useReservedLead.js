import { canReadLead, toRestrictedLead, getLeadPhoneId } from '../../../domain/lead/leadAccess.js';
import { useSession } from '../../context/SessionContext.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useLead } from './useLead.js';

/** Like `useLead`, for the lead that has reserved `phone`. Another team's lead is restricted. */
export function useReservedLead({ projectId, phone }) {
  const { profile } = useSession();
  const { data: reservation, ...status } = useLiveQuery(
    { collection: 'leadPhones', id: getLeadPhoneId({ projectId, phone }) },
    { isPersisted: true },
  );
  const isReadable = Boolean(reservation) && canReadLead(reservation, profile);
  const leadResult = useLead(isReadable ? reservation.leadId : null);

  if (isReadable) return leadResult;
  return { ...status, lead: reservation ? toRestrictedLead(reservation) : null };
}
