import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { listUnseenNews } from '../../../domain/agenda/leadNews.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useIsScreenVisible } from '../app/useIsScreenVisible.js';

const NO_SEEN_NEWS = {};

function useSeenNews() {
  const { userId } = useSession();
  return useStore(useServices().seenNews.store, (state) => state[userId] ?? NO_SEEN_NEWS);
}

/** Returns the `unseenNews` of the user's `ownLeads`, and `markAllSeen()`. */
export function useLeadNews(ownLeads) {
  const { registerLeads, markLeadsSeen } = useServices().seenNews;
  const { userId } = useSession();
  const seenNews = useSeenNews();
  const unseenNews = useMemo(() => listUnseenNews(ownLeads, seenNews), [ownLeads, seenNews]);

  useEffect(() => {
    registerLeads(userId, ownLeads);
  }, [registerLeads, userId, ownLeads]);

  return {
    unseenNews,
    markAllSeen: () =>
      markLeadsSeen(
        userId,
        unseenNews.map(({ lead }) => lead),
      ),
  };
}

/** Marks the news of `lead` as seen while its owner looks at its timeline `entries`. */
export function useMarkNewsSeen(lead, entries) {
  const { markLeadsSeen } = useServices().seenNews;
  const { userId } = useSession();
  const isVisible = useIsScreenVisible();
  const [news] = listUnseenNews([lead], useSeenNews());
  // Offline, the stored timeline can lack the note.
  const isNoteMissing =
    news?.hasNote && !entries.some(({ createdAt }) => createdAt === lead.noteForOwnerAt);
  const shouldMark = isVisible && news !== undefined && !isNoteMissing;

  useEffect(() => {
    if (shouldMark) markLeadsSeen(userId, [lead]);
  }, [markLeadsSeen, userId, lead, shouldMark]);
}
