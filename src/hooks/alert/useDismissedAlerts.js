import { pickBy } from 'es-toolkit/object/pickBy';

import { useSession } from '../../context/SessionContext.js';
import { useToday } from '../app/useClock.js';
import { usePreference } from '../app/usePreference.js';

/** The alerts that the user has dismissed on this phone. An alert lasts no longer than its day. */
export function useDismissedAlerts() {
  const { userId } = useSession();
  const { dayKey } = useToday();
  const [dayKeysByAlertKey, setDayKeysByAlertKey] = usePreference('dismissedAlerts');
  const getAlertKey = (alert) => `${userId}_${alert.id}`;

  return {
    isDismissed: (alert) => dayKeysByAlertKey[getAlertKey(alert)] === dayKey,

    dismissAlert(alert) {
      const currentEntries = pickBy(dayKeysByAlertKey, (value) => value === dayKey);
      setDayKeysByAlertKey({ ...currentEntries, [getAlertKey(alert)]: dayKey });
    },
  };
}
