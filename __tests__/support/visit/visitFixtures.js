// Follow-ups and bookings as they are after the ERP sync's trigger has run.

import { DAY_MS } from '../../../domain/time.js';
import { handleFollowUpCreate } from '../../../functions/src/erp/pushHandlers.js';
import { createPushSettings } from '../erp/erpFixtures.js';
import { createFollowUp } from '../lead/leadFixtures.js';

const QUEUE_ONLY_SETTINGS = { ...createPushSettings(), url: '' };

/** Saves a follow-up by `author` and runs its trigger, which pushes only with `settings`. */
export async function deliverFollowUp(lead, author, overrides, settings = QUEUE_ONLY_SETTINGS) {
  const values = { authorId: author.id, authorName: author.displayName, ...overrides };
  await handleFollowUpCreate(await createFollowUp(lead, values), settings);
}

/** Like `deliverFollowUp`, for a visit of two people in 24 hours. */
export function deliverBooking(lead, author, overrides, settings) {
  const booking = { booking: 'booked', visitAt: Date.now() + DAY_MS, partySize: 2 };
  return deliverFollowUp(
    lead,
    author,
    { method: null, note: '', ...booking, ...overrides },
    settings,
  );
}
