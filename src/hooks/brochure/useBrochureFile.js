import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { AppError } from '../../../domain/appError.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../app/useAction.js';

/**
 * Returns the local `uri` of `brochure`, or null with the download's `progress` or an `error`.
 * `retry` deletes the local file and downloads it again.
 */
export function useBrochureFile(brochure) {
  const { store, deleteFiles, fetchFile } = useServices().brochureDownloads;
  const { sharing } = useDevice();
  const [retryCount, setRetryCount] = useState(0);
  const [renderError, setRenderError] = useState(null);
  const progress = useStore(store, (state) => state.progressById[brochure.id] ?? null);

  const query = useQuery({
    queryKey: ['brochureFile', brochure.id, retryCount],
    async queryFn() {
      if (retryCount > 0) await deleteFiles([brochure.id]);
      return fetchFile(brochure);
    },
    staleTime: Infinity,
    gcTime: 0,
  });
  const error = query.error ?? renderError;
  const uri = error === null ? (query.data ?? null) : null;

  const share = useAction(() =>
    sharing.shareFile(uri, { mimeType: 'application/pdf', dialogTitle: brochure.title }),
  );

  function retry() {
    setRenderError(null);
    setRetryCount(retryCount + 1);
  }

  function reportRenderError(cause) {
    setRenderError(new AppError('brochure:unreadable', `Rendering failed: ${cause.message}`));
  }

  return { uri, progress, error, share, retry, reportRenderError };
}
