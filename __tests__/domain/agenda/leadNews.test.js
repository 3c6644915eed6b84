import {
  getInitialSeenNews,
  getNewsIdsByLeadId,
  listUnseenNews,
} from '../../../domain/agenda/leadNews.js';
import { DAY_MS, HOUR_MS } from '../../../domain/time.js';

const NOW = 100 * DAY_MS;

function buildStagedLead(id, stageTimes = {}) {
  return { id, visitedAt: null, subscribedAt: null, signedAt: null, ...stageTimes };
}

function listKinds(leads, seenNews) {
  return listUnseenNews(leads, seenNews).map(({ lead, kind }) => [lead.id, kind]);
}

test('a first sign-in shows only the last two days', () => {
  const leads = [
    buildStagedLead('old', { signedAt: NOW - 3 * DAY_MS }),
    buildStagedLead('recent', { visitedAt: NOW - HOUR_MS }),
  ];

  expect(listKinds(leads, getInitialSeenNews(leads, {}, NOW))).toEqual([['recent', 'visited']]);
});

test('shows an event that is reported a week late', () => {
  const seenNews = getNewsIdsByLeadId([buildStagedLead('a')]);
  const leads = [buildStagedLead('a', { visitedAt: NOW - 7 * DAY_MS })];

  const nextSeenNews = { ...seenNews, ...getInitialSeenNews(leads, seenNews, NOW) };

  expect(listKinds(leads, nextSeenNews)).toEqual([['a', 'visited']]);
});

test('shows only the furthest unseen stage of a lead', () => {
  const lead = buildStagedLead('a', { visitedAt: 1, subscribedAt: 2, signedAt: 3 });

  expect(listKinds([lead], { a: ['visited'] })).toEqual([['a', 'signed']]);
});

test('lists the newest event first', () => {
  const leads = [buildStagedLead('a', { signedAt: 1 }), buildStagedLead('b', { visitedAt: 2 })];

  expect(listKinds(leads, { a: [], b: [] })).toEqual([
    ['b', 'visited'],
    ['a', 'signed'],
  ]);
});
