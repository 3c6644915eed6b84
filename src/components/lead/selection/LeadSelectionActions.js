// What the user can do with the leads of a `useLeadSelection` result.

import {
  REVIEW_DECISIONS,
  canReviewLead,
  getNextDecision,
} from '../../../../domain/lead/leadReview.js';
import { useSession } from '../../../context/SessionContext.js';
import ButtonRow from '../../ui/ButtonRow.js';
import LeadReviewButton from '../review/LeadReviewButton.js';

export default function LeadSelectionActions({ selection }) {
  const { profile } = useSession();
  const reviewableLeads = selection.leads.filter((lead) => canReviewLead(lead, profile));

  return (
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
  );
}
