export function buildLeadFollowUpsQuery({ leadId }) {
  return { collection: 'followUps', filters: [['leadId', '==', leadId]] };
}
