// Firestore denies a write whose rules evaluate more than 1,000 expressions. Each write here takes
// the longest allowed path: it changes every field that it can, to a value that needs every check.

import { getLeadPhoneId } from '../../../domain/lead/leadAccess.js';
import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { buildTestLead, buildTestLeadPhone } from '../support/documents.js';
import { buildEventWrites, findUser } from '../support/leadEvents.js';
import { NOW, buildCreateWrites, seedLead } from '../support/leads.js';
import {
  attemptBatch,
  buildDelete,
  buildSet,
  buildUpdate,
  setUpRulesProject,
} from '../support/requests.js';

const LARGEST_DETAILS = {
  name: '陈'.repeat(40),
  intention: 'C',
  notes: '房'.repeat(2000),
  searchTokens: Array(400).fill('a'.repeat(24)),
  sourceTaskId: 'a'.repeat(128),
  sourceTaskTitle: '站'.repeat(80),
};
const LARGEST_EDIT = {
  ...LARGEST_DETAILS,
  editTimes: { name: NOW, intention: NOW, notes: NOW, sourceTaskId: NOW, phone: NOW, ownerId: NOW },
  fieldStatusAt: NOW,
  lostAt: NOW,
  lostReason: 'other',
  bookedVisitAt: NOW + DAY_MS,
  bookedPartySize: 5,
  bookingChangedAt: NOW,
  nextFollowUpAt: NOW + DAY_MS,
  lastFollowUpAt: NOW,
  lastFollowUpNote: '房'.repeat(200),
  updatedAt: NOW,
};
const LOST_STATUS = { fieldStatus: 'lost', status: 'lost' };
const EARLIER_LOSS = { lostAt: NOW - 2 * HOUR_MS };
const VISIT = { erpStatus: 'visited', status: 'visited', erpStatusAt: NOW - HOUR_MS };

setUpRulesProject();

test('allowed: the largest new lead', async () => {
  const writes = buildCreateWrites(buildTestLead(LARGEST_DETAILS));

  expect(await attemptBatch('owner', writes)).toBe('allowed');
});

test('allowed: the largest edit', async () => {
  const writes = buildEventWrites(await seedLead({ ...EARLIER_LOSS, ...VISIT }), {
    fields: { ...LARGEST_EDIT, ...LOST_STATUS },
    kind: 'lost',
    details: { lostReason: 'other' },
  });

  expect(await attemptBatch('owner', writes)).toBe('allowed');
});

test('allowed: the largest edit with a hand-over', async () => {
  const owner = { ownerId: 'teammate', ownerName: findUser('teammate').displayName };
  const writes = buildEventWrites(await seedLead({ ...EARLIER_LOSS, ...VISIT }), {
    fields: { ...LARGEST_EDIT, ...LOST_STATUS, ...owner },
    kind: 'handedOver',
    details: owner,
  });

  expect(await attemptBatch('owner', writes)).toBe('allowed');
});

test('allowed: the largest edit with a number correction', async () => {
  const lead = await seedLead(EARLIER_LOSS);
  const { phone } = buildTestLead();
  const writes = [
    ...buildEventWrites(lead, {
      fields: { ...LARGEST_EDIT, ...LOST_STATUS, phone },
      kind: 'phoneCorrected',
      details: { previousPhone: lead.phone, phone },
    }),
    buildDelete('leadPhones', getLeadPhoneId(lead)),
    buildSet('leadPhones', buildTestLeadPhone({ ...lead, phone })),
  ];

  expect(await attemptBatch('owner', writes)).toBe('allowed');
});

test('allowed: the largest edit with a deletion', async () => {
  const lead = await seedLead(EARLIER_LOSS);
  const writes = [
    buildUpdate('leads', lead.id, { ...LARGEST_EDIT, deleted: true }),
    buildDelete('leadPhones', getLeadPhoneId(lead)),
  ];

  expect(await attemptBatch('owner', writes)).toBe('allowed');
});
