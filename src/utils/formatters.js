// Dates, durations and distances in the interface language and the project's time zone.

import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';

import { toProjectDate } from '../../domain/period.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time.js';

const DATE_LOCALES = { en: enUS, zh: zhCN };
const RELATIVE_DAY_KEYS = {
  '-1': 'common:time.yesterday',
  0: 'common:time.today',
  1: 'common:time.tomorrow',
};

export function createFormatters({ t, language, utcOffsetMinutes, todayStartAt }) {
  function formatPattern(timestampMs, pattern) {
    return format(toProjectDate(timestampMs, utcOffsetMinutes), pattern, {
      locale: DATE_LOCALES[language],
    });
  }

  /** Returns -1 for yesterday, 0 for today, 1 for tomorrow, and so on. */
  function getDayOffset(timestampMs) {
    return Math.floor((timestampMs - todayStartAt) / DAY_MS);
  }

  /** "11:20" */
  function formatTime(timestampMs) {
    return formatPattern(timestampMs, 'HH:mm');
  }

  /** "7 Jan", with the year when it is not the current one. */
  function formatDate(timestampMs) {
    const isCurrentYear = formatPattern(timestampMs, 'y') === formatPattern(todayStartAt, 'y');
    return formatPattern(
      timestampMs,
      isCurrentYear ? t('common:patterns.date') : t('common:patterns.dateWithYear'),
    );
  }

  /** "Sat 9 Jan" */
  function formatWeekdayDate(timestampMs) {
    return formatPattern(timestampMs, t('common:patterns.weekdayDate'));
  }

  /** "Today", "Yesterday", "Tomorrow" or "7 Jan". */
  function formatDay(timestampMs) {
    const key = RELATIVE_DAY_KEYS[getDayOffset(timestampMs)];
    return key ? t(key) : formatDate(timestampMs);
  }

  /** "Today 11:20" */
  function formatDayTime(timestampMs) {
    return `${formatDay(timestampMs)} ${formatTime(timestampMs)}`;
  }

  /** "Just now", "5 min ago" or "2 h ago" for today, otherwise the day. */
  function formatAge(timestampMs, now) {
    const ageMs = now - timestampMs;
    if (ageMs < MINUTE_MS) return t('common:time.justNow');
    if (ageMs < HOUR_MS)
      return t('common:time.minutesAgo', { minutes: Math.floor(ageMs / MINUTE_MS) });
    if (getDayOffset(timestampMs) === 0)
      return t('common:time.hoursAgo', { hours: Math.floor(ageMs / HOUR_MS) });
    return formatDay(timestampMs);
  }

  /** "6 min", "4h" or "4h 26m". */
  function formatDuration(durationMs) {
    const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
    const parts = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
    if (parts.hours === 0) return t('common:units.minutes', parts);
    if (parts.minutes === 0) return t('common:units.hours', parts);
    return t('common:units.hoursAndMinutes', parts);
  }

  /** "5.8" */
  function formatKilometers(distanceM) {
    return (distanceM / 1000).toFixed(1);
  }

  /** "350 m" or "5.8 km". */
  function formatDistance(distanceM) {
    const meters = Math.round(distanceM);
    return meters < 1000
      ? t('common:units.meters', { meters })
      : t('common:units.kilometers', { kilometers: formatKilometers(distanceM) });
  }

  return {
    getDayOffset,
    formatPattern,
    formatTime,
    formatDate,
    formatWeekdayDate,
    formatDay,
    formatDayTime,
    formatAge,
    formatDuration,
    formatKilometers,
    formatDistance,
  };
}
