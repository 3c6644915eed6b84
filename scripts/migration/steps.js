// The steps of `npm run admin -- migrate`, in the order in which they run. Each is a file in
// ./steps/; migrateDocuments.js describes a step.

import { addAcknowledgedPhoneStep } from './steps/addAcknowledgedPhone.js';
import { addLastContactAtStep } from './steps/addLastContactAt.js';
import { addReservationDetailsStep } from './steps/addReservationDetails.js';
import { addLeadCreditFields } from './steps/addLeadCreditFields.js';
import { addTaskPlanFields } from './steps/addTaskPlanFields.js';
import { deleteDuplicateAccountsStep } from './steps/deleteDuplicateAccounts.js';
import { addShiftStatusesStep } from './steps/addShiftStatuses.js';
import { addSourceResultsSteps } from './steps/addSourceResults.js';
import { addUploadedAtSteps } from './steps/addUploadedAt.js';
import { addWorkedUntilAtStep } from './steps/addWorkedUntilAt.js';
import { rebuildSearchTokens } from './steps/rebuildSearchTokens.js';
import { splitMemberRankings } from './steps/splitMemberRankings.js';

export const MIGRATION_STEPS = [
  deleteDuplicateAccountsStep,
  ...addUploadedAtSteps,
  addWorkedUntilAtStep,
  addShiftStatusesStep,
  addTaskPlanFields,
  addLeadCreditFields,
  addAcknowledgedPhoneStep,
  splitMemberRankings,
  addLastContactAtStep,
  addReservationDetailsStep,
  rebuildSearchTokens,
  ...addSourceResultsSteps,
];
