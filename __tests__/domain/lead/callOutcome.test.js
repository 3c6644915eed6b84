import { listCallOutcomes } from '../../../domain/lead/callOutcome.js';
import { getInitialNextAt } from '../../../domain/lead/followUp.js';

const toTime = (text) => Date.parse(`2027-01-${text}:00+08:00`);

const LEAD = { ownerId: 'owner', status: 'contacted', nextFollowUpAt: toTime('04T17:00') };

function getOutcome(name, overrides) {
  const outcomes = listCallOutcomes({
    subject: LEAD,
    userId: 'owner',
    nextAt: null,
    nowMs: toTime('04T13:33'),
    todayStartAt: toTime('04T00:00'),
    ...overrides,
  });
  return outcomes.find((outcome) => outcome.name === name);
}

test.each([
  ['noAnswer', '04T13:33', '05T10:00'],
  ['callLater', '04T13:33', '04T16:00'],
  ['callLater', '04T19:10', '05T10:00'],
])('%s at %s plans the next call for %s', (name, now, expectedTime) => {
  expect(getOutcome(name, { nowMs: toTime(now) }).nextAt).toBe(toTime(expectedTime));
});

test.each(['noAnswer', 'callLater'])("%s keeps the form's date", (name) => {
  expect(getOutcome(name, { nextAt: toTime('09T11:00') }).nextAt).toBe(toTime('09T11:00'));
});

test.each([
  [true, "the user's contacted lead", {}],
  [false, "a colleague's lead", { userId: 'colleague' }],
  [false, 'a lead that has visited', { subject: { ...LEAD, status: 'visited' } }],
  [false, 'a major account', { subject: { ownerId: 'owner', isMajorAccount: true } }],
])('notInterested has marksLost %s for %s', (expected, description, overrides) => {
  expect(getOutcome('notInterested', overrides).marksLost).toBe(expected);
});

test.each([
  ['keeps a reminder later today', '04T13:33', LEAD.nextFollowUpAt],
  ['fulfills a reminder that has passed', '04T17:01', null],
])('a follow-up %s', (description, now, expectedNextAt) => {
  const nextAt = getInitialNextAt({ subject: LEAD, authorId: 'owner', nowMs: toTime(now) });

  expect(nextAt).toBe(expectedNextAt);
});
