import { listLeadBurstAlerts } from '../../../domain/alert/leadBursts.js';
import { applyErpEvent } from '../../../domain/erp/erpLeadUpdate.js';
import { buildImportedLead } from '../../../domain/lead/importedLead.js';
import { getDeletionDenial } from '../../../domain/lead/leadChange.js';
import { LEAD_STATUSES } from '../../../domain/lead/leadStatus.js';
import { summarizeLead } from '../../../domain/lead/leadSummary.js';
import { listActivities } from '../../../domain/ranking/rankingActivity.js';
import { DAY_MS } from '../../../domain/time.js';

const IMPORTED_AT = Date.parse('2027-01-10T12:00:00+08:00');
const OWNER = { id: 'owner', displayName: 'Li Na', projectId: 'project', teamId: 'team' };

function buildTestLead(stage) {
  const customer = {
    phone: '13800000000',
    name: 'Liu',
    intention: 'B',
    notes: '',
    stage,
    createdAt: IMPORTED_AT - 30 * DAY_MS,
  };
  return buildImportedLead({ id: 'lead', customer, owner: OWNER, importedAt: IMPORTED_AT });
}

function listCountsAfterEvent(lead, status, updatedAt) {
  const updatedLead = applyErpEvent(lead, {
    status,
    updatedAt,
    erpCustomerId: 'C-1',
    followUp: null,
  });
  return listActivities(updatedLead, 480).map((activity) => activity.countField);
}

test.each(LEAD_STATUSES)('a customer imported as %s has that status', (stage) => {
  expect(buildTestLead(stage).status).toBe(stage);
});

test.each(LEAD_STATUSES)('a customer imported as %s earns nothing', (stage) => {
  expect(listActivities(buildTestLead(stage), 480)).toEqual([]);
});

test('a stage after the import earns its points', () => {
  expect(listCountsAfterEvent(buildTestLead('visited'), 'signed', IMPORTED_AT + 1)).toEqual([
    'signingCount',
  ]);
});

test('a stage before the import that the ERP reports later earns nothing', () => {
  expect(listCountsAfterEvent(buildTestLead('new'), 'visited', IMPORTED_AT - 1)).toEqual([]);
});

test('a return visit of a customer who was imported as signed earns nothing', () => {
  expect(listCountsAfterEvent(buildTestLead('signed'), 'visited', IMPORTED_AT + DAY_MS)).toEqual(
    [],
  );
});

test('an imported lead cannot be deleted', () => {
  expect(getDeletionDenial(buildTestLead('new'))).toBe('imported');
});

test('an imported signing is not given a date', () => {
  expect(summarizeLead(buildTestLead('signed')).kind).toBe('added');
});

test('imported leads are no burst', () => {
  const leads = Array.from({ length: 25 }, () => buildTestLead('new'));

  expect(listLeadBurstAlerts({ members: [OWNER], leads })).toEqual([]);
});
