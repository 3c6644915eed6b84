const AFTERNOON_HOUR = 13;

/** Returns a whole-hour UTC offset, from -10:00 to +13:00, at which `timestampMs` is 13:xx. */
export function getAfternoonUtcOffsetMinutes(timestampMs) {
  return (AFTERNOON_HOUR - new Date(timestampMs).getUTCHours()) * 60;
}
