import {
  getInitialSeenUpdates,
  getUpdateIdsByLeadId,
  listUnseenUpdates,
} from '../../../domain/agenda/leadUpdates.js';
import { applyErpEvent } from '../../../domain/erp/erpLeadUpdate.js';
import { getOwnerNoteFields } from '../../../domain/lead/ownerNote.js';
import { DAY_MS, HOUR_MS } from '../../../domain/time.js';

const NOW = 100 * DAY_MS;

function buildStagedLead(id, stageTimes = {}) {
  return { id, visitedAt: null, subscribedAt: null, signedAt: null, ...stageTimes };
}

function listKinds(leads, seenUpdates) {
  return listUnseenUpdates(leads, seenUpdates).map(({ lead, kind }) => [lead.id, kind]);
}

test('a first sign-in shows only the last two days', () => {
  const leads = [
    buildStagedLead('old', { signedAt: NOW - 3 * DAY_MS }),
    buildStagedLead('recent', { visitedAt: NOW - HOUR_MS }),
  ];

  expect(listKinds(leads, getInitialSeenUpdates(leads, {}, NOW))).toEqual([['recent', 'visited']]);
});

test('shows an event that is reported a week late', () => {
  const seenUpdates = getUpdateIdsByLeadId([buildStagedLead('a')]);
  const leads = [buildStagedLead('a', { visitedAt: NOW - 7 * DAY_MS })];

  const nextSeenUpdates = { ...seenUpdates, ...getInitialSeenUpdates(leads, seenUpdates, NOW) };

  expect(listKinds(leads, nextSeenUpdates)).toEqual([['a', 'visited']]);
});

test('shows only the furthest unseen stage of a lead', () => {
  const lead = buildStagedLead('a', { visitedAt: 1, subscribedAt: 2, signedAt: 3 });

  expect(listKinds([lead], { a: ['visited'] })).toEqual([['a', 'signed']]);
});

test('lists a signing first, and then the newest event', () => {
  const leads = [
    buildStagedLead('a', { subscribedAt: 2 }),
    buildStagedLead('b', { visitedAt: 3 }),
    buildStagedLead('c', { signedAt: 1 }),
  ];

  expect(listKinds(leads, { a: [], b: [], c: [] })).toEqual([
    ['c', 'signed'],
    ['b', 'visited'],
    ['a', 'subscribed'],
  ]);
});

describe('after the owner has seen a visited lead', () => {
  const lead = buildStagedLead('a', {
    ownerId: 'owner',
    fieldStatus: 'contacted',
    lostAt: null,
    erpStatus: 'visited',
    visitedAt: NOW - DAY_MS,
  });
  const seenUpdates = getUpdateIdsByLeadId([lead]);
  const visit = { eventId: 'e-1', status: 'visited', followUp: null, updatedAt: NOW };

  function addNote(notedLead, id, authorId = 'manager') {
    const note = { id, authorId, authorName: 'Wang Fang', note: 'Call her', createdAt: NOW };
    return { ...notedLead, ...getOwnerNoteFields(notedLead, note) };
  }

  test('shows a repeat visit', () => {
    expect(listKinds([applyErpEvent(lead, visit)], seenUpdates)).toEqual([['a', 'revisited']]);
  });

  test.each(['visited', 'subscribed'])('shows a lost lead that is reported as %s', (status) => {
    const lostLead = { ...lead, subscribedAt: 1, fieldStatus: 'lost', lostAt: NOW - HOUR_MS };

    const returnedLead = applyErpEvent(lostLead, { ...visit, status });

    expect(listKinds([returnedLead], getUpdateIdsByLeadId([lostLead]))).toEqual([
      ['a', 'returned'],
    ]);
  });

  test('shows a second note after the first was read', () => {
    const notedLead = addNote(lead, 'first');

    const kinds = listKinds([addNote(notedLead, 'second')], getUpdateIdsByLeadId([notedLead]));

    expect(kinds).toEqual([['a', 'note']]);
  });

  test('keeps an unread note beside a repeat visit', () => {
    const [update] = listUnseenUpdates([applyErpEvent(addNote(lead, 'first'), visit)], seenUpdates);

    expect(update).toMatchObject({ kind: 'revisited', hasNote: true });
  });

  test('hides a note from its author once the lead is theirs', () => {
    expect(listKinds([{ ...addNote(lead, 'first'), ownerId: 'manager' }], seenUpdates)).toEqual([]);
  });
});
