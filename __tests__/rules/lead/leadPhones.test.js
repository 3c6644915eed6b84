import { getLeadPhoneId } from '../../../domain/lead/leadAccess.js';
import { OTHER_PROJECT_ID } from '../support/actors.js';
import { buildFieldSetCases } from '../support/cases.js';
import { buildTestLead, buildTestLeadPhone } from '../support/documents.js';
import { seedLead } from '../support/leads.js';
import {
  attemptBatch,
  attemptSet,
  buildDelete,
  buildSet,
  buildUpdate,
  seedDocument,
  setUpRulesProject,
} from '../support/requests.js';

function attemptCreate(lead, overrides) {
  return attemptBatch('owner', [
    buildSet('leads', lead),
    buildSet('leadPhones', buildTestLeadPhone(lead, overrides)),
  ]);
}

setUpRulesProject();

// leads.test.js tries the same commit as each actor.
describe('creating a phone reservation with its lead', () => {
  test.each([
    ['allowed', 'valid fields', {}],
    ...buildFieldSetCases(buildTestLeadPhone(buildTestLead())),
    ['denied', 'a forged projectId', { projectId: OTHER_PROJECT_ID }],
    ['denied', 'a forged teamId', { teamId: 'west' }],
    ['denied', 'a forged teamName', { teamName: 'West Team' }],
    ['denied', 'a forged createdBy', { createdBy: 'teammate' }],
    ['denied', 'a forged createdByName', { createdByName: 'Wu Lei' }],
    ['denied', 'an earlier createdAt', { createdAt: 1000 }],
    ['denied', 'a forged leadId', { leadId: 'other' }],
    ['denied', 'the ID of another phone', { id: getLeadPhoneId(buildTestLead()) }],
  ])('%s: create with %s', async (expected, description, overrides) => {
    expect(await attemptCreate(buildTestLead(), overrides)).toBe(expected);
  });

  test('denied: create of the reservation alone', async () => {
    const reservation = buildTestLeadPhone(buildTestLead());

    expect(await attemptSet('owner', 'leadPhones', reservation)).toBe('denied');
  });

  test('denied: create for a lead that is already stored', async () => {
    const lead = await seedDocument('leads', buildTestLead());

    expect(await attemptSet('owner', 'leadPhones', buildTestLeadPhone(lead))).toBe('denied');
  });

  test('denied: create of a second reservation for one lead', async () => {
    const lead = buildTestLead();
    const writes = [
      buildSet('leads', lead),
      buildSet('leadPhones', buildTestLeadPhone(lead)),
      buildSet('leadPhones', buildTestLeadPhone({ ...lead, phone: '12900000000' })),
    ];

    expect(await attemptBatch('owner', writes)).toBe('denied');
  });
});

test('denied: delete together with the soft delete of another lead', async () => {
  const lead = await seedLead();
  const otherLead = await seedLead();
  const writes = [
    buildUpdate('leads', otherLead.id, { deleted: true }),
    buildDelete('leadPhones', getLeadPhoneId(otherLead)),
    buildDelete('leadPhones', getLeadPhoneId(lead)),
  ];

  expect(await attemptBatch('owner', writes)).toBe('denied');
});
