import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../app/useAction.js';

/** Returns the action and its `progress`, null before the first page. Unmounting cancels it. */
export function useLeadExport({ filter, onShared }) {
  const { csvExport } = useServices();
  const [progress, setProgress] = useState(null);
  useEffect(() => () => csvExport.cancel(), [csvExport]);

  const action = useAction(async () => {
    setProgress(null);
    const isShared = await csvExport.exportLeads(filter, { onProgress: setProgress });
    if (isShared) onShared();
  });
  return { ...action, progress };
}

export function useRankingExport() {
  return useAction(useServices().csvExport.exportRanking);
}
