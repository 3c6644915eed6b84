import EditLeadForm from '../components/lead/EditLeadForm.js';
import LeadUnavailable from '../components/lead/LeadUnavailable.js';
import { useLead } from '../hooks/lead/useLead.js';

export default function EditLeadScreen({ route }) {
  const { lead, ...status } = useLead(route.params.leadId);
  if (lead === null || lead.deleted) return <LeadUnavailable lead={lead} {...status} />;
  return <EditLeadForm lead={lead} />;
}
