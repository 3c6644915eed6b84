// What the user can do with the leads of a `useLeadSelection` result.

import {
  REVIEW_DECISIONS,
  canReviewLead,
  getNextDecision,
} from '../../../../domain/lead/leadReview.js';
import { useSession } from '../../../context/SessionContext.js';
import ButtonRow from '../../ui/ButtonRow.js';
import HandoverButton from '../handover/HandoverButton.js';
import LeadReviewButton from '../review/LeadReviewButton.js';

export default function LeadSelectionActions({ selection }) {
  const { profile } = useSession();
  const reviewableLeads = selection.leads.filter((lead) => canReviewLead(lead, profile));
  // A change to a rejected lead could not upload.
  const ownLeads = selection.leads.filter((lead) => lead.ownerId === profile.id && !lead.rejection);
  const isSupervisor = profile.role !== 'prospector';

  return (
    <>
      {isSupervisor ? (
        <ButtonRow>
          {REVIEW_DECISIONS.map((decision) => (
            <LeadReviewButton
              key={decision}
              decision={decision}
              leads={reviewableLeads.filter((lead) => getNextDecision(lead) === decision)}
              onSaved={selection.stop}
            />
          ))}
        </ButtonRow>
      ) : null}
      {!isSupervisor || ownLeads.length > 0 ? (
        <HandoverButton leads={ownLeads} onSaved={selection.stop} />
      ) : null}
    </>
  );
}
