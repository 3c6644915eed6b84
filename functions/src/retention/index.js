import { info as logInfo } from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';

import { purgeExpiredRoutes } from './purgeExpiredRoutes.js';

export const purgeRoutePoints = onSchedule(
  { schedule: 'every day 03:00', timeZone: 'Asia/Shanghai', timeoutSeconds: 1800, retryCount: 3 },
  async () => logInfo('Purged expired route data', await purgeExpiredRoutes(Date.now())),
);
