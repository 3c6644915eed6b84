import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { listNews } from '../../../domain/reminder/news.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useOwnLeads } from '../lead/useOwnLeads.js';

/** Returns the `newsItems` of `listNews` for the user's leads, and `markLeadsSeen(leads)`. */
export function useNews() {
  const { news } = useServices();
  const { userId } = useSession();
  const { leads } = useOwnLeads();
  const seenStages = useStore(news.store, (state) => state[userId]);

  useEffect(() => {
    news.registerLeads(userId, leads);
  }, [news, userId, leads]);

  return {
    newsItems: useMemo(() => listNews(leads, seenStages ?? {}), [leads, seenStages]),
    markLeadsSeen: (seenLeads) => news.markLeadsSeen(userId, seenLeads),
  };
}
