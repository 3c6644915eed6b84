import { deleteField } from 'firebase/firestore';

import { DAY_MS } from '../../../domain/time.js';
import { buildActorCases, buildForgeryCases, buildTextCases } from '../support/cases.js';
import {
  CONTACTED_FIELDS,
  ERP_FORGERY_CASES,
  ERP_STATUS_AT,
  LOST_FIELDS,
  NOW,
  SIGNED_FIELDS,
  attemptSoftDelete,
  seedLead,
} from '../support/leads.js';
import { attemptUpdate, setUpRulesProject } from '../support/requests.js';

setUpRulesProject();

describe('updating a lead', () => {
  test.each(buildActorCases(['owner']))('%s: update by %s', async (expected, actorId) => {
    const lead = await seedLead();

    expect(await attemptUpdate(actorId, 'leads', lead.id, { intention: 'B' })).toBe(expected);
  });

  test.each(buildActorCases(['teammate']))(
    '%s: update after a transfer to teammate by %s',
    async (expected, actorId) => {
      const lead = await seedLead({ ownerId: 'teammate' });

      expect(await attemptUpdate(actorId, 'leads', lead.id, { intention: 'B' })).toBe(expected);
    },
  );

  test("denied: update of a removed member's own lead", async () => {
    const { id } = await seedLead({ ownerId: 'removedMember' });

    expect(await attemptUpdate('removedMember', 'leads', id, { intention: 'B' })).toBe('denied');
  });

  test.each([
    ...buildForgeryCases('ownerId'),
    ...ERP_FORGERY_CASES,
    ...buildTextCases('name', 40),
    ...buildTextCases('notes', 2000),
    ...buildTextCases('lastFollowUpNote', 200),
    ['allowed', 'nextFollowUpAt next year', { nextFollowUpAt: NOW + 365 * DAY_MS }],
    ['denied', 'a string as nextFollowUpAt', { nextFollowUpAt: 'tomorrow' }],
    ['allowed', 'a current lastFollowUpAt', { lastFollowUpAt: NOW }],
    ['denied', 'lastFollowUpAt 2 days ahead', { lastFollowUpAt: NOW + 2 * DAY_MS }],
    ['allowed', 'a current fieldStatusAt', { fieldStatusAt: NOW }],
    ['denied', 'fieldStatusAt 2 days ahead', { fieldStatusAt: NOW + 2 * DAY_MS }],
    ['denied', 'lostAt 2 days ahead', { lostAt: NOW + 2 * DAY_MS }],
    ['allowed', 'a later updatedAt', { updatedAt: NOW }],
    ['denied', 'an earlier updatedAt', { updatedAt: NOW - 2 * DAY_MS }],
    ['denied', 'updatedAt 2 days ahead', { updatedAt: NOW + 2 * DAY_MS }],
    ['denied', 'another phone', { phone: '12900000000' }],
    ['denied', 'another createdBy', { createdBy: 'teammate' }],
    ['denied', 'another createdAt', { createdAt: NOW }],
    ['denied', 'another lastContactAt', { lastContactAt: Date.now() }],
    ['denied', 'another ownerName', { ownerName: 'Wu Lei' }],
    ['allowed', 'another sourceTaskId', { sourceTaskId: 'other-task' }],
    ...buildTextCases('sourceTaskTitle', 80),
    ['denied', 'another sourceLat', { sourceLat: 30 }],
    ['denied', 'an extra field', { extraField: true }],
    ['denied', 'no nextFollowUpAt', { nextFollowUpAt: deleteField() }],
    ['denied', 'no lostAt', { lostAt: deleteField() }],
  ])('%s: update with %s', async (expected, description, changes) => {
    const lead = await seedLead();

    expect(await attemptUpdate('owner', 'leads', lead.id, changes)).toBe(expected);
  });

  test.each([
    ['allowed', 'new to contacted', {}, CONTACTED_FIELDS],
    ['denied', 'new to contacted with a stale status', {}, { fieldStatus: 'contacted' }],
    ['denied', 'new to an ERP stage', {}, { fieldStatus: 'signed', status: 'signed' }],
    ['allowed', 'new to lost', {}, LOST_FIELDS],
    ['denied', 'new to lost without lostAt', {}, { ...LOST_FIELDS, lostAt: null }],
    ['allowed', 'lostAt alone, as a superseded change makes', {}, { lostAt: NOW }],
    ['denied', 'contacted to new', CONTACTED_FIELDS, { fieldStatus: 'new', status: 'new' }],
    ['allowed', 'lost to contacted', LOST_FIELDS, CONTACTED_FIELDS],
    ['denied', 'lostAt to null', LOST_FIELDS, { ...CONTACTED_FIELDS, lostAt: null }],
    ['allowed', 'lostAt to a later time', LOST_FIELDS, { lostAt: NOW + 1 }],
    ['denied', 'lostAt to an earlier time', LOST_FIELDS, { lostAt: NOW - 1 }],
    ['denied', 'deleted to false', { deleted: true }, { deleted: false }],
    ['denied', 'intention on a deleted lead', { deleted: true }, { intention: 'B' }],
  ])('%s: change of %s', async (expected, description, storedFields, changes) => {
    const lead = await seedLead(storedFields);

    expect(await attemptUpdate('owner', 'leads', lead.id, changes)).toBe(expected);
  });

  test.each([
    ['allowed', 'signed after a contact', 'contacted', null, 'signed'],
    ['denied', 'contacted after a contact', 'contacted', null, 'contacted'],
    ['allowed', 'signed when lost before erpStatusAt', 'lost', ERP_STATUS_AT - 1, 'signed'],
    ['denied', 'lost when lost before erpStatusAt', 'lost', ERP_STATUS_AT - 1, 'lost'],
    ['allowed', 'lost when lost at erpStatusAt', 'lost', ERP_STATUS_AT, 'lost'],
    ['denied', 'signed when lost at erpStatusAt', 'lost', ERP_STATUS_AT, 'signed'],
  ])(
    '%s: a signed lead resolves to %s',
    async (expected, description, fieldStatus, lostAt, status) => {
      const lead = await seedLead(SIGNED_FIELDS);
      const changes = { fieldStatus, lostAt, status };

      expect(await attemptUpdate('owner', 'leads', lead.id, changes)).toBe(expected);
    },
  );
});

describe('soft-deleting a lead', () => {
  test.each(buildActorCases(['owner']))('%s: soft delete by %s', async (expected, actorId) => {
    expect(await attemptSoftDelete(actorId, await seedLead())).toBe(expected);
  });

  test.each([
    ['denied', 'contacted', CONTACTED_FIELDS],
    ['denied', 'lost', LOST_FIELDS],
    ['denied', 'signed', SIGNED_FIELDS],
    ['denied', 'new but imported', { importedAt: NOW }],
    ['denied', 'new but excluded', { exclusion: { authorName: 'Wang Fang', reason: 'Invented' } }],
    ['allowed', 'new and restored', { exclusion: null, reviewedAt: NOW }],
    ['denied', 'new but handed-over', { createdBy: 'teammate' }],
  ])('%s: soft delete of a %s lead', async (expected, description, storedFields) => {
    expect(await attemptSoftDelete('owner', await seedLead(storedFields))).toBe(expected);
  });

  test('denied: soft delete together with a status change', async () => {
    expect(await attemptSoftDelete('owner', await seedLead(), CONTACTED_FIELDS)).toBe('denied');
  });

  test('denied: soft delete that keeps the leadPhones document', async () => {
    const lead = await seedLead();

    expect(await attemptUpdate('owner', 'leads', lead.id, { deleted: true })).toBe('denied');
  });
});
