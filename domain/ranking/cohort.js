// A cohort is a set of leads, counted by how far they have come since, on whatever date.

import { mapValues } from 'es-toolkit/object/mapValues';
import { pickBy } from 'es-toolkit/object/pickBy';

import { getStageCredit } from '../lead/leadCredit.js';
import { COUNT_FIELDS, STAGES_BY_COUNT_FIELD, createCounter } from './ranking.js';

export const QUALIFIED_INTENTIONS = ['A', 'B'];

export const {
  sum: sumCohorts,
  encode: encodeCohort,
  decode: decodeCohort,
} = createCounter([...COUNT_FIELDS, 'qualifiedCount']);

/** Returns the cohort that consists of `lead`. A stage counts when it earns points. */
export function getLeadCohort(lead) {
  return {
    leadCount: 1,
    ...mapValues(STAGES_BY_COUNT_FIELD, (stage) => Number(getStageCredit(lead, stage) !== null)),
    qualifiedCount: Number(QUALIFIED_INTENTIONS.includes(lead.intention)),
  };
}

/** Returns encoded `cohorts` by group, after `added` and `removed`, each `{ groupKey, cohort }`. */
export function updateCohorts(cohorts, { added, removed }) {
  const updatedCohorts = mapValues(cohorts, decodeCohort);
  function addCohort({ groupKey, cohort }, sign) {
    const delta = mapValues(decodeCohort(cohort), (count) => sign * count);
    updatedCohorts[groupKey] = sumCohorts([updatedCohorts[groupKey] ?? sumCohorts([]), delta]);
  }
  for (const entry of added) addCohort(entry, 1);
  for (const entry of removed) addCohort(entry, -1);
  return mapValues(
    pickBy(updatedCohorts, ({ leadCount }) => leadCount > 0),
    encodeCohort,
  );
}

/** Returns `[groupKey, cohort]` for each group of `rankings`. One from 1.1.1 has no `cohorts`. */
export function listCohortGroups(rankings) {
  return rankings
    .flatMap((ranking) => Object.entries(ranking.cohorts ?? {}))
    .map(([groupKey, cohort]) => [groupKey, decodeCohort(cohort)]);
}

/** Returns the cohort of all leads of `rankings`, or of those in the group `groupKey`. */
export function sumRankingCohorts(rankings, groupKey = null) {
  const groups = listCohortGroups(rankings).filter(
    ([key]) => groupKey === null || key === groupKey,
  );
  return sumCohorts(groups.map(([, cohort]) => cohort));
}

/** Returns the share of `cohort`, from 0 to 1, that `countField` counts; null without leads. */
export function calculateShare(cohort, countField) {
  return cohort.leadCount === 0 ? null : cohort[countField] / cohort.leadCount;
}

/** Returns the difference of the rounded shares in percentage points; null when one has no leads. */
export function calculateShareChange(cohort, previousCohort, countField) {
  const shares = [cohort, previousCohort].map((counts) => calculateShare(counts, countField));
  if (shares.includes(null)) return null;
  return Math.round(100 * shares[0]) - Math.round(100 * shares[1]);
}
