// Rankings with six-digit counts. No leads are stored for them.

import { PERIOD_TYPES, getPeriodKeys } from '../../domain/period.js';
import { encodeCohort } from '../../domain/ranking/cohort.js';
import { encodeCounts } from '../../domain/ranking/ranking.js';
import { buildRanking } from '../../domain/ranking/rankingDocument.js';

const MAX_LEAD_COUNT = 480_000;

function buildCounts(index) {
  const leadCount = MAX_LEAD_COUNT - 1789 * index;
  return {
    leadCount,
    visitCount: Math.round(leadCount / 2),
    subscriptionCount: Math.round(leadCount / 3),
    signingCount: Math.round(leadCount / 4),
  };
}

/** Returns the current day, week and month rankings of `subjects`, which are users or teams. */
export function buildStressRankings({ project, subjectType, subjects, nowMs }) {
  const periodKeys = getPeriodKeys(nowMs, project.utcOffsetMinutes);
  return PERIOD_TYPES.flatMap((periodType) =>
    subjects.map((subject, index) =>
      buildRanking({
        key: {
          projectId: project.id,
          periodType,
          periodKey: periodKeys[periodType],
          subjectType,
          subjectId: subject.id,
          teamId: subjectType === 'team' ? subject.id : subject.teamId,
        },
        subject,
        totals: {
          dailyCounts: { [periodKeys.day]: encodeCounts(buildCounts(index)) },
          cohorts: { all: encodeCohort({ ...buildCounts(index), qualifiedCount: 0 }) },
        },
        latestActivity: { occurredAt: nowMs },
      }),
    ),
  );
}
