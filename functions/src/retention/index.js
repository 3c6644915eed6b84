import { info as logInfo } from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';

import { purgeExpiredRoutes } from './purgeExpiredRoutes.js';

// One run a day could not delete a day's points of thousands of prospectors before its timeout.
export const purgeRoutePoints = onSchedule(
  { schedule: 'every 60 minutes', timeoutSeconds: 1800 },
  async () => logInfo('Purged expired route data', await purgeExpiredRoutes(Date.now())),
);
