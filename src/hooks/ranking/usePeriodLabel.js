import { useTranslation } from 'react-i18next';

import { useFormatters } from '../app/useFormatters.js';

/** "Sat 9 Jan", "4–10 Jan", "28 Dec–3 Jan" or "January 2027". */
export function usePeriodLabel({ periodType, startAt, endAt }) {
  const { t } = useTranslation('ranking');
  const { formatPattern, formatWeekdayDate } = useFormatters();

  if (periodType === 'day') return formatWeekdayDate(startAt);
  if (periodType === 'month') return formatPattern(startAt, t('patterns.month'));
  const lastDayAt = endAt - 1;
  const isOneMonth = formatPattern(startAt, 'M') === formatPattern(lastDayAt, 'M');
  return [
    formatPattern(startAt, t(isOneMonth ? 'patterns.rangeStart' : 'common:patterns.date')),
    formatPattern(lastDayAt, t(isOneMonth ? 'patterns.rangeEnd' : 'common:patterns.date')),
  ].join('–');
}
