// How the four counts and their conversion rates are presented.

import { COUNT_FIELDS } from '../../../domain/ranking/ranking.js';
import { LEAD_STATUS_TONES } from '../../theme/tones.js';
import { joinCaption } from '../../utils/joinCaption.js';
import { preventLineBreaks } from '../../utils/preventLineBreaks.js';

export const UNKNOWN_VALUE = '–';

export const METRIC_TONES = {
  leadCount: LEAD_STATUS_TONES.new,
  visitCount: LEAD_STATUS_TONES.visited,
  subscriptionCount: LEAD_STATUS_TONES.subscribed,
  signingCount: LEAD_STATUS_TONES.signed,
};

/** Formats a `listConversions` rate. */
export function formatRate(rate) {
  if (rate === null) return UNKNOWN_VALUE;
  if (rate > 1) return '100%+';
  if (rate > 0 && rate < 0.01) return '<1%';
  return `${Math.round(rate * 100)}%`;
}

/** "31 leads · 8 visits · 3 subscribed · 2 signed" */
export function formatCounts(t, counts) {
  const formatCount = (field) => t(`ranking:counts.${field}`, { count: counts[field] });
  return joinCaption(COUNT_FIELDS.map(formatCount).map(preventLineBreaks));
}
