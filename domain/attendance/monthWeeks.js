import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';

import { getPeriodRange } from '../period.js';
import { DAY_MS } from '../time.js';

/** Returns the weeks of `month`, each as seven day indexes from Monday; null outside the month. */
export function listMonthWeeks(month, utcOffsetMinutes) {
  const { startAt } = getPeriodRange('week', month.startAt, utcOffsetMinutes);
  const { endAt } = getPeriodRange('week', month.endAt - 1, utcOffsetMinutes);
  const dayIndexes = range(startAt, endAt, DAY_MS).map((dayAt) =>
    dayAt >= month.startAt && dayAt < month.endAt ? (dayAt - month.startAt) / DAY_MS : null,
  );
  return chunk(dayIndexes, 7);
}
