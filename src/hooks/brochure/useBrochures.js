import { orderBy } from 'es-toolkit/array/orderBy';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { getScope } from '../../../domain/scope.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { buildAttachmentsQuery } from '../../services/queries/attachments.query.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { useLiveQuery } from '../app/useLiveQuery.js';

/** Returns the project's complete attachments as `brochures`, newest first. Works offline. */
export function useBrochures() {
  const scope = getScope(useSession().profile);
  const query = useLiveQuery(buildAttachmentsQuery({ scope }), { isPersisted: true });
  const brochures = useMemo(() => {
    const completeAttachments = (query.data ?? []).filter((attachment) => attachment.isComplete);
    return orderBy(completeAttachments, ['createdAt'], ['desc']);
  }, [query.data]);
  return { brochures, ...query };
}

export function useIsBrochureDownloaded(attachmentId) {
  const { store } = useServices().brochureDownloads;
  return useStore(store, (state) => state.downloadedIds.includes(attachmentId));
}

/** Deletes the files of removed brochures, and the user's abandoned attachments. */
export function useBrochureCleanup() {
  const { brochureDownloads, brochureUploads } = useServices();
  const { brochures, data: attachments, isSynced } = useBrochures();

  useEffect(() => {
    if (!isSynced || attachments === undefined) return;
    Promise.all([
      brochureDownloads.deleteFilesExcept(brochures.map((brochure) => brochure.id)),
      brochureUploads.removeAbandoned(attachments),
    ]).catch(createErrorLogger('Cleaning up brochures'));
  }, [brochureDownloads, brochureUploads, brochures, attachments, isSynced]);
}
