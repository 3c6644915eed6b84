// The steps of a check-in: the position, then the photo and its submission.

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { evaluateCapture, evaluateFix } from '../../../domain/checkIn/checkIn.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { useAction } from '../app/useAction.js';
import { useUpdateDeferral } from '../update/useUpdateDeferral.js';

/**
 * Returns the `position`, `{ problem, fix, distanceM }`, or null while it is being measured. It is
 * measured on mount, on `measure` and on return from the phone's settings, and then follows the
 * fixes of the running shift.
 */
export function useCheckInPosition(task) {
  const { checkIns, tracker } = useServices();
  const { appState } = useDevice();
  const queryClient = useQueryClient();
  const queryKey = ['checkInPosition', task.id, task.updatedAt];
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: () => checkIns.measurePosition(task),
    gcTime: 0,
  });
  useEffect(() => appState.subscribe((isActive) => isActive && refetch()), [appState, refetch]);

  const handleTrackerChange = useEffectEvent(({ lastFix: fix }, previousState) => {
    if (fix === null || fix === previousState.lastFix) return;
    const trackedPosition = { fix, ...evaluateFix(task, fix) };
    // A single inaccurate fix must not replace the distance with an error.
    if (trackedPosition.problem !== 'inaccurate')
      queryClient.setQueryData(queryKey, trackedPosition);
  });
  useEffect(() => tracker.store.subscribe(handleTrackerChange), [tracker]);

  const position = isError ? { problem: 'noFix', fix: null, distanceM: null } : data;
  return { position: isFetching ? null : position, measure: () => refetch() };
}

function getPositionError(task, capture) {
  const { problem, distanceM } = evaluateCapture(task, capture);
  return problem && { reason: `checkIn:${problem}`, details: { distanceM, radiusM: task.radiusM } };
}

/**
 * Holds the camera's temporary `photo` and the `positionError` of where it was taken, or null.
 * `submission.run()` queues the check-in `checkInId`.
 */
export function useCheckInDraft(task) {
  const { checkIns, database } = useServices();
  const { files } = useDevice();
  const [checkInId] = useState(() => database.createId());
  const [capture, setCapture] = useState(null);
  const photo = capture?.photo ?? null;
  const [isSaved, setIsSaved] = useState(false);
  useUpdateDeferral(photo !== null && !isSaved);

  useEffect(() => {
    if (photo === null) return undefined;
    return () => {
      files.delete(photo.uri).catch(createErrorLogger('Deleting the camera photo'));
    };
  }, [files, photo]);

  const submission = useAction(async () => {
    await checkIns.addCheckIn({ id: checkInId, task, capture });
    setIsSaved(true);
  });

  return {
    checkInId,
    photo,
    positionError: capture && getPositionError(task, capture),
    capturePhoto: async (takePhoto) => setCapture(await checkIns.capturePhoto(takePhoto)),
    discardPhoto: () => setCapture(null),
    submission,
    isSaved,
  };
}
