// An activity is one counted event of a lead: its creation, visit, subscription or signing.

import { getPeriodKeys } from '../period.js';
import { COUNT_FIELDS } from './ranking.js';

const TIME_FIELDS = {
  leadCount: 'createdAt',
  visitCount: 'visitedAt',
  subscriptionCount: 'subscribedAt',
  signingCount: 'signedAt',
};

/** The lead fields on which `listActivities` depends. */
export const RANKED_LEAD_FIELDS = [
  'projectId',
  'teamId',
  'createdBy',
  'createdByName',
  'deleted',
  ...Object.values(TIME_FIELDS),
];

export function getActivityId(leadId, countField) {
  return `${leadId}_${countField}`;
}

/** Returns the activities of `lead`; none when it is null or deleted. */
export function listActivities(lead, utcOffsetMinutes) {
  if (lead === null || lead.deleted) return [];
  return COUNT_FIELDS.flatMap((countField) => {
    const occurredAt = lead[TIME_FIELDS[countField]];
    if (occurredAt === null) return [];
    return {
      id: getActivityId(lead.id, countField),
      projectId: lead.projectId,
      leadId: lead.id,
      memberId: lead.createdBy,
      memberName: lead.createdByName,
      teamId: lead.teamId,
      subjectIds: [lead.createdBy, lead.teamId],
      countField,
      dayKey: getPeriodKeys(occurredAt, utcOffsetMinutes).day,
      occurredAt,
    };
  });
}

/** Returns the latest of `activities`, or null. The greater teamId wins a tie. */
export function findLatestActivity(activities) {
  let latest = null;
  for (const activity of activities) {
    const isLater =
      latest === null ||
      activity.occurredAt > latest.occurredAt ||
      (activity.occurredAt === latest.occurredAt && activity.teamId > latest.teamId);
    if (isLater) latest = activity;
  }
  return latest;
}
