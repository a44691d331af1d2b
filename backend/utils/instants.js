import { DateTime } from 'luxon';

export const getCurrentInstant = () => new Date().toISOString();

/** @param {import('luxon').DurationLikeObject} duration Negative for the past. */
export const getInstantAfter = duration =>
  DateTime.utc().plus(duration).toISO();
