import { DateTime } from 'luxon';

// The native pickers exchange instants and display them in the device's zone.
const parseLocalDate = isoDate =>
  isoDate ? DateTime.fromISO(isoDate).toJSDate() : undefined;

export const formatLocalDate = date => DateTime.fromJSDate(date).toISODate();

/** Converts `YYYY-MM-DD` props to the Date props of the native pickers. */
export const createPickerDates = ({ value, minimumDate, maximumDate }) => ({
  value: parseLocalDate(value),
  minimumDate: parseLocalDate(minimumDate),
  maximumDate: parseLocalDate(maximumDate),
});

/** Returns the `YYYY-MM-DD` date nearest to `value` within the optional limits. */
export const clampDate = ({ value, minimumDate, maximumDate }) => {
  if (minimumDate && value < minimumDate) {
    return minimumDate;
  }
  return maximumDate && value > maximumDate ? maximumDate : value;
};
