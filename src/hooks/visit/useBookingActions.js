import { useState } from 'react';

import { AppError } from '../../../domain/appError.js';
import { buildBooking, buildCancellation } from '../../../domain/visit/booking.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../app/useAction.js';

/** Returns the action that books `{ visitAt, partySize }` for `lead`, and ends with `onSaved()`. */
export function useBookVisit(lead, onSaved) {
  const { clock, database, leads } = useServices();
  const { haptics } = useDevice();
  const [id] = useState(database.createId);

  return useAction(async (visit) => {
    const nowMs = clock.now();
    if (visit.visitAt <= nowMs) {
      throw new AppError('visit:timePassed', `visitAt ${visit.visitAt} is not after ${nowMs}`);
    }
    await leads.addFollowUp({ id, ...buildBooking(lead, visit, nowMs) });
    haptics.playSuccess();
    onSaved();
  });
}

/** Returns the action that cancels the open booking of `lead`, and ends with `onSaved()`. */
export function useCancelVisit(lead, onSaved) {
  const { clock, database, leads } = useServices();

  return useAction(async () => {
    await leads.addFollowUp({ id: database.createId(), ...buildCancellation(lead, clock.now()) });
    onSaved();
  });
}
