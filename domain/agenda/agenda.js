// The visits, updates and follow-ups that need action. An item is `{ key, type, lead }`, and an item
// of the type 'update' also has the fields of `listUnseenUpdates`.

import { groupBy } from 'es-toolkit/array/groupBy';
import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';

import { getDueGroup, listPlannedLeads } from '../reminder/reminder.js';
import { isNoShow, listBookedLeads } from '../visit/booking.js';

function buildItem(type, lead) {
  return { key: `${type}/${lead.id}`, type, lead };
}

/** Returns the items of the open bookings of `leads`, by group. The latest no-show is first. */
export function groupVisits(leads, { today, nowMs }) {
  const [missedLeads, expectedLeads] = partition(listBookedLeads(leads, today), (lead) =>
    isNoShow(lead, nowMs),
  );
  const [visitsToday, laterVisits] = partition(
    expectedLeads.map((lead) => buildItem('visit', lead)),
    ({ lead }) => lead.bookedVisitAt < today.endAt,
  );
  const noShows = missedLeads.reverse().map((lead) => buildItem('noShow', lead));
  return { visitsToday, noShows, laterVisits };
}

/** Returns the items of the planned follow-ups of leads and major accounts, by group, earliest first. */
export function groupFollowUps(subjects, today) {
  const items = listPlannedLeads(subjects).map((subject) =>
    buildItem(subject.isMajorAccount ? 'majorAccount' : 'followUp', subject),
  );
  const groups = groupBy(items, ({ lead }) => getDueGroup(lead, today));
  return { overdue: [], today: [], upcoming: [], ...groups };
}

export function toUpdateItem(update) {
  return { ...update, ...buildItem('update', update.lead) };
}

/**
 * Returns up to `maxCount` items of `dueLists`, in their order. Every list gets one row before any
 * gets a second, so a long list hides no other. `laterItems` fill the rows that are left.
 */
export function selectPreviewItems(dueLists, laterItems, maxCount) {
  const entries = dueLists.flatMap((items, listIndex) =>
    items.slice(0, maxCount).map((item, itemIndex) => ({ item, listIndex, itemIndex })),
  );
  const selectedEntries = sortBy(entries, ['itemIndex']).slice(0, maxCount);
  const dueItems = sortBy(selectedEntries, ['listIndex']).map(({ item }) => item);
  return [...dueItems, ...laterItems].slice(0, maxCount);
}
