// How the four counts and their shares and changes are presented.

import { COUNT_FIELDS } from '../../../domain/ranking/ranking.js';
import { LEAD_STATUS_TONES } from '../../theme/tones.js';
import { formatNumber } from '../../utils/formatNumber.js';
import { joinCaption } from '../../utils/joinCaption.js';
import { preventLineBreaks } from '../../utils/preventLineBreaks.js';

export const UNKNOWN_VALUE = '–';

export const METRIC_TONES = {
  leadCount: LEAD_STATUS_TONES.new,
  visitCount: LEAD_STATUS_TONES.visited,
  subscriptionCount: LEAD_STATUS_TONES.subscribed,
  signingCount: LEAD_STATUS_TONES.signed,
};

/** Formats a `calculateShare` result. */
export function formatShare(share) {
  if (share === null) return UNKNOWN_VALUE;
  if (share > 0 && share < 0.01) return '<1%';
  return `${Math.round(share * 100)}%`;
}

/** "+12", "−3" or "±0". */
export function formatChange(change) {
  const signs = { 1: '+', 0: '±', '-1': '−' };
  return signs[Math.sign(change)] + formatNumber(Math.abs(change));
}

/** Returns `change` in words for a screen reader, or null when it is unknown. */
export function describeChange(t, change) {
  return change === null ? null : t('ranking:change', { change: formatChange(change) });
}

export function formatRowName(t, row) {
  if (row.subjectType === 'scenario') return t(`task:scenarios.${row.scenario}`);
  if (row.subjectType === 'place') return row.place ?? t('ranking:noPlace');
  return row.subjectName;
}

/** "31 leads · 8 visits · 3 subscribed · 2 signed" */
export function formatCounts(t, counts) {
  const formatCount = (field) => t(`ranking:counts.${field}`, { count: counts[field] });
  return joinCaption(COUNT_FIELDS.map(formatCount).map(preventLineBreaks));
}
