import { getLeadPhoneId } from '../../../domain/lead/leadAccess.js';
import { buildActorCases } from '../support/cases.js';
import { buildTestLead, buildTestLeadPhone } from '../support/documents.js';
import { buildEventWrites } from '../support/leadEvents.js';
import { ERP_STATUS_AT, NOW, seedLead } from '../support/leads.js';
import {
  attemptBatch,
  buildDelete,
  buildSet,
  seedDocument,
  setUpRulesProject,
} from '../support/requests.js';

setUpRulesProject();

function buildCorrectionWrites(lead, { phone = buildTestLead().phone, authorId } = {}) {
  return [
    ...buildEventWrites(lead, {
      authorId,
      fields: { phone, editTimes: { phone: NOW }, updatedAt: NOW },
      kind: 'phoneCorrected',
      details: { previousPhone: lead.phone, phone },
    }),
    buildDelete('leadPhones', getLeadPhoneId(lead)),
    buildSet('leadPhones', buildTestLeadPhone({ ...lead, phone })),
  ];
}

test.each(buildActorCases(['owner']))('%s: a correction by %s', async (expected, authorId) => {
  const writes = buildCorrectionWrites(await seedLead(), { authorId });

  expect(await attemptBatch(authorId, writes)).toBe(expected);
});

test.each([
  ['a visited lead', { erpStatus: 'visited', status: 'visited', erpStatusAt: ERP_STATUS_AT }],
  ['an imported lead', { importedAt: NOW }],
  ['an excluded lead', { exclusion: { authorName: 'Wang Fang', reason: 'Invented' } }],
])('denied: a correction of %s', async (description, overrides) => {
  const writes = buildCorrectionWrites(await seedLead(overrides));

  expect(await attemptBatch('owner', writes)).toBe('denied');
});

test("denied: a correction that replaces the registrant's team name", async () => {
  const lead = await seedLead();
  await seedDocument('leadPhones', buildTestLeadPhone(lead, { teamName: 'Former team' }));

  expect(await attemptBatch('owner', buildCorrectionWrites(lead))).toBe('denied');
});

test("denied: a correction to another lead's phone", async () => {
  const { phone } = await seedLead();
  const writes = buildCorrectionWrites(await seedLead(), { phone });

  expect(await attemptBatch('owner', writes)).toBe('denied');
});

test('denied: a correction to an invalid phone', async () => {
  const writes = buildCorrectionWrites(await seedLead(), { phone: '12345' });

  expect(await attemptBatch('owner', writes)).toBe('denied');
});

test.each([
  ['the lead', 0],
  ['the event', 1],
  ['the release of the previous phone', 2],
  ['the reservation of the new phone', 3],
])('denied: a correction without %s', async (description, index) => {
  const writes = buildCorrectionWrites(await seedLead()).toSpliced(index, 1);

  expect(await attemptBatch('owner', writes)).toBe('denied');
});
