import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext.js';

/**
 * Listens to the server's leads for a memoized `filter`, or to nothing when it is null. `result`,
 * `{ filter, leads, hasMore }`, stays that of the previous filter until the new one has loaded.
 */
export function useLeadPages(filter) {
  const { listenToPages } = useServices().leads;
  const [result, setResult] = useState(null);
  const [failure, setFailure] = useState(null);
  const [retryCount, setRetryCount] = useState(0);
  const pagesRef = useRef(null);

  useEffect(() => {
    if (filter === null) return undefined;
    const pages = listenToPages(filter, {
      onData(data) {
        setResult({ ...data, filter });
        setFailure(null);
      },
      onError: (error) => setFailure({ error, filter }),
    });
    pagesRef.current = pages;
    return () => {
      pagesRef.current = null;
      pages.stop();
    };
  }, [listenToPages, filter, retryCount]);

  const loadNextPage = useCallback(() => pagesRef.current?.loadNextPage(), []);

  function retry() {
    setFailure(null);
    setRetryCount(retryCount + 1);
  }

  return { result, error: failure?.filter === filter ? failure.error : null, loadNextPage, retry };
}
