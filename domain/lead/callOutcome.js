// The outcomes of a call that are saved in one tap.

import { HOUR_MS, MINUTE_MS } from '../time.js';
import { getDefaultNextAt } from './followUp.js';

const CALL_LATER_DELAY_MS = 2 * HOUR_MS;
const ROUNDING_MS = 30 * MINUTE_MS;
const LAST_CALL_HOUR = 21;

function getCallLaterAt(nowMs, todayStartAt) {
  const laterAt = Math.ceil((nowMs + CALL_LATER_DELAY_MS) / ROUNDING_MS) * ROUNDING_MS;
  const isTooLate = laterAt > todayStartAt + LAST_CALL_HOUR * HOUR_MS;
  return isTooLate ? getDefaultNextAt(todayStartAt, 1) : laterAt;
}

/** Reopening does not restore a stage that the ERP reported, so one tap must not end it. */
function canMarkLost(subject, userId) {
  return subject.ownerId === userId && ['new', 'contacted'].includes(subject.status);
}

/**
 * Returns `{ name, nextAt, marksLost }` for each outcome. `nextAt`, the form's date or null, is
 * kept by the outcomes that need another call.
 */
export function listCallOutcomes({ subject, userId, nextAt, nowMs, todayStartAt }) {
  return [
    { name: 'noAnswer', nextAt: nextAt ?? getDefaultNextAt(todayStartAt, 1), marksLost: false },
    { name: 'callLater', nextAt: nextAt ?? getCallLaterAt(nowMs, todayStartAt), marksLost: false },
    { name: 'notInterested', nextAt: null, marksLost: canMarkLost(subject, userId) },
  ];
}
