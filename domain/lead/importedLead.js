// The lead of a customer whom the company knew before Footfall.

import { buildLead } from './lead.js';
import { ERP_STATUSES, resolveLeadStatus } from './leadStatus.js';

/** The file does not say when a stage was reached, so its time stays null until the ERP reports it. */
function getStageFields({ stage, createdAt }) {
  if (!ERP_STATUSES.includes(stage)) {
    return { fieldStatus: stage, lostAt: stage === 'lost' ? createdAt : null };
  }
  const reachedStages = ERP_STATUSES.slice(0, ERP_STATUSES.indexOf(stage) + 1);
  return {
    fieldStatus: 'contacted',
    erpStatus: stage,
    erpStatusAt: createdAt,
    stageCredits: Object.fromEntries(reachedStages.map((reachedStage) => [reachedStage, null])),
  };
}

/** `customer` is a result of `parseImportRow`. */
export function buildImportedLead({ id, customer, owner, importedAt }) {
  const lead = {
    ...buildLead({ ...customer, id, owner, sourceTask: null, sourcePoint: null }),
    ...getStageFields(customer),
    importedAt,
    lastContactAt: importedAt,
  };
  return { ...lead, status: resolveLeadStatus(lead) };
}
