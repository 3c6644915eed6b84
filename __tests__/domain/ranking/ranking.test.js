import { calculateScore, sortRankings, sumCounts } from '../../../domain/ranking/ranking.js';

function sortSubjectIds(rankings) {
  return sortRankings(rankings).map((ranking) => ranking.subjectId);
}

test('weights leads, visits, subscriptions and signings by 1, 3, 5 and 10', () => {
  const counts = { leadCount: 31, visitCount: 8, subscriptionCount: 3, signingCount: 2 };

  expect(calculateScore(counts)).toBe(90);
});

test('sums each count over the rows', () => {
  const row = { leadCount: 4, visitCount: 3, subscriptionCount: 2, signingCount: 1, score: 33 };

  expect(sumCounts([row, row])).toEqual({
    leadCount: 8,
    visitCount: 6,
    subscriptionCount: 4,
    signingCount: 2,
  });
});

test('ranks the higher score first', () => {
  const rankings = [
    { subjectId: 'low', score: 4, lastActivityAt: 1 },
    { subjectId: 'high', score: 14, lastActivityAt: 2 },
  ];

  expect(sortSubjectIds(rankings)).toEqual(['high', 'low']);
});

test('breaks a tie by the earlier last activity', () => {
  const rankings = [
    { subjectId: 'a', score: 14, lastActivityAt: 2 },
    { subjectId: 'b', score: 14, lastActivityAt: 1 },
  ];

  expect(sortSubjectIds(rankings)).toEqual(['b', 'a']);
});

test('orders a complete tie by subject ID', () => {
  const rankings = [
    { subjectId: 'b', score: 14, lastActivityAt: 1 },
    { subjectId: 'a', score: 14, lastActivityAt: 1 },
  ];

  expect(sortSubjectIds(rankings)).toEqual(['a', 'b']);
});
