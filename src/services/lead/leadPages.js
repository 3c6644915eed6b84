// A live lead list that is read one page at a time. Each page has its own listener, which keeps
// its cursors and its limit until the list stops, so loading a page reads no earlier one again.

import { uniqBy } from 'es-toolkit/array/uniqBy';

import { LEAD_PAGE_SIZE, buildLeadPageQuery, getLeadCursor } from '../queries/leads.query.js';

function isFull(page) {
  return page.leads?.length === LEAD_PAGE_SIZE;
}

function isBeforeCursor(lead, [createdAt, id]) {
  return lead.createdAt === createdAt ? lead.id > id : lead.createdAt > createdAt;
}

/** Calls `onData({ leads, hasMore })` on each change. Returns `{ loadNextPage, stop }`. */
export function listenToLeadPages(listeners, filter, { onData, onError }) {
  const pages = [];

  function insertPage(index, cursors) {
    const page = { ...cursors, leads: null };
    page.stop = listeners.listenToQuery(buildLeadPageQuery({ ...filter, ...cursors }), {
      onData(leads) {
        page.leads = leads;
        fillGapAfter(page);
        publishLeads();
      },
      onError,
    });
    pages.splice(index, 0, page);
  }

  // A new lead pushes the last one out of a full page. The page that covers the gap starts in the
  // middle of the full one, so that half a page of further leads needs no further listener.
  function fillGapAfter(page) {
    const nextIndex = pages.indexOf(page) + 1;
    const endAt = pages[nextIndex]?.startAfter;
    if (endAt && isFull(page) && isBeforeCursor(page.leads.at(-1), endAt)) {
      insertPage(nextIndex, { startAfter: getLeadCursor(page.leads[LEAD_PAGE_SIZE / 2]), endAt });
    }
  }

  function publishLeads() {
    if (pages.some((page) => page.leads === null)) return;
    const leads = pages.flatMap((page) => page.leads);
    onData({ leads: uniqBy(leads, (lead) => lead.id), hasMore: isFull(pages.at(-1)) });
  }

  insertPage(0, {});

  return {
    loadNextPage() {
      const lastPage = pages.at(-1);
      if (!isFull(lastPage)) return;
      insertPage(pages.length, { startAfter: getLeadCursor(lastPage.leads.at(-1)) });
    },

    stop() {
      for (const page of pages) page.stop();
    },
  };
}
