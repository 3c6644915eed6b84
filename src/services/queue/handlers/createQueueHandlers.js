// The handler of each queue item type. uploadBatch.js describes a handler.

import { createMajorAccountFollowUpHandler } from './majorAccountFollowUpHandler.js';
import { createCheckInHandler } from './checkInHandler.js';
import { createLeadHandlers } from './leadHandlers.js';
import { createLeadReviewHandler } from './leadReviewHandler.js';
import { createMajorAccountHandler } from './majorAccountHandler.js';
import { createRouteHandlers } from './routeHandlers.js';

export function createQueueHandlers(dependencies) {
  return {
    ...createLeadHandlers(dependencies),
    ...createRouteHandlers(dependencies),
    accountFollowUp: createMajorAccountFollowUpHandler(dependencies),
    checkIn: createCheckInHandler(dependencies),
    leadReview: createLeadReviewHandler(dependencies),
    majorAccount: createMajorAccountHandler(dependencies),
  };
}
