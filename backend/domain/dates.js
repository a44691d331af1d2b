import { DateTime } from 'luxon';

const DEFAULT_TERM_DAYS = 30;

const dateFormatByTimeZone = new Map();

const createDateFormat = timeZone =>
  new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });

export const isValidTimeZone = timeZone => {
  try {
    createDateFormat(timeZone);
    return true;
  } catch {
    return false;
  }
};

/** A phone whose system does not list `timeZone` uses its own zone. */
const getDateFormat = timeZone => {
  // Zone names ignore case, so the key must too for the cache to stay bounded.
  const key = timeZone?.toLowerCase();
  if (!dateFormatByTimeZone.has(key)) {
    dateFormatByTimeZone.set(
      key,
      createDateFormat(isValidTimeZone(timeZone) ? timeZone : undefined),
    );
  }
  return dateFormatByTimeZone.get(key);
};

/**
 * Returns the `YYYY-MM-DD` date that `instant` falls on in `timeZone`.
 * @param {string} timeZone An IANA name.
 * @param {Date | string | number} [instant] Defaults to now.
 */
export const getDateInZone = (timeZone, instant = Date.now()) => {
  const [month, day, year] = getDateFormat(timeZone)
    .format(new Date(instant))
    .match(/\d+/g);
  return `${year}-${month}-${day}`;
};

export const addDays = (date, dayCount) =>
  DateTime.fromISO(date, { zone: 'utc' }).plus({ days: dayCount }).toISODate();

/** Returns the default `validUntil` or `dueDate` of a document made `today`. */
export const getDefaultTermDate = today => addDays(today, DEFAULT_TERM_DAYS);
