import { DateTime } from 'luxon';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const MAX_RELATIVE_DAY_COUNT = 6;

const parseIso = iso => DateTime.fromISO(iso, { locale: 'en-US' });

// Luxon's diff is too slow for list rows. Rounding absorbs daylight saving time.
const countDaysBetween = (start, end) =>
  Math.round((end.startOf('day') - start.startOf('day')) / DAY_MS);

/** Formats an ISO date or timestamp as `May 12`, with the year unless it is the current one. */
export const formatShortDate = (iso, now = DateTime.now()) => {
  const date = parseIso(iso);
  return date.toFormat(date.year === now.year ? 'MMM d' : 'MMM d, yyyy');
};

/** Formats a `YYYY-MM-DD` date as `today`, `tomorrow`, `in 3 days` or `2 days ago`. */
export const formatRelativeDate = (date, today) => {
  const dayCount = countDaysBetween(parseIso(today), parseIso(date));
  if (Math.abs(dayCount) <= 1) {
    return ['yesterday', 'today', 'tomorrow'][dayCount + 1];
  }
  return dayCount > 0 ? `in ${dayCount} days` : `${-dayCount} days ago`;
};

/** Formats a past timestamp as `just now`, `10 min ago`, `3 hr ago`, `yesterday`, `4 days ago` or `Apr 2`. */
export const formatTimeAgo = (timestamp, now = DateTime.now()) => {
  const time = parseIso(timestamp);
  const minuteCount = Math.floor((now - time) / MINUTE_MS);
  const dayCount = countDaysBetween(time, now);
  if (minuteCount < 60) {
    return minuteCount < 1 ? 'just now' : `${minuteCount} min ago`;
  }
  if (dayCount === 0) {
    return `${Math.floor(minuteCount / 60)} hr ago`;
  }
  return dayCount <= MAX_RELATIVE_DAY_COUNT
    ? formatRelativeDate(time.toISODate(), now.toISODate())
    : formatShortDate(timestamp, now);
};

/** Formats a past timestamp as `Today, 9:12 AM`, `Yesterday, 4:30 PM` or `Apr 2`. */
export const formatTimestamp = (timestamp, now = DateTime.now()) => {
  const time = parseIso(timestamp);
  const dayName = ['Today', 'Yesterday'][countDaysBetween(time, now)];
  return dayName
    ? `${dayName}, ${time.toFormat('h:mm a')}`
    : formatShortDate(timestamp, now);
};
