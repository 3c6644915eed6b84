import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useIsScreenVisible } from '../app/useIsScreenVisible.js';

/** Opens the summary of a shift that ended at 23:59, once, when this screen is next visible. */
export function useExpiredShiftSummary() {
  const { tracker } = useServices();
  const { userId } = useSession();
  const navigation = useNavigation();
  const isVisible = useIsScreenVisible();
  const shift = useStore(tracker.expiredShiftStore, (state) => state.shift);

  useEffect(() => {
    if (!isVisible || shift?.userId !== userId) return;
    navigation.navigate('ShiftSummary', { shift });
    tracker.dismissExpiredShift();
  }, [isVisible, shift, userId, navigation, tracker]);
}
