import { getDateInZone } from '../../../backend/domain/dates';
import { useStoreState } from './storeContext';

/**
 * @returns {{
 *   status: 'loading' | 'signedOut' | 'needsCompany' | 'signedIn',
 *   user: object | null,
 *   signOutReason: 'expired' | 'membership_ended' | null,
 * }}
 */
export const useSession = () => useStoreState(state => state.session);

export const useCompany = () => useStoreState(state => state.company);

export const useIsOwner = () =>
  useStoreState(state => state.session.user?.role === 'owner');

export const useIsLoadingRecords = () =>
  useStoreState(state => state.isLoadingRecords);

let cachedToday = {};

// Every list row runs this selector on every store update, and Intl is slow.
const selectToday = ({ company: { timeZone } }) => {
  const minute = Math.floor(Date.now() / 60_000);
  if (cachedToday.minute !== minute || cachedToday.timeZone !== timeZone) {
    cachedToday = { minute, timeZone, date: getDateInZone(timeZone) };
  }
  return cachedToday.date;
};

/** Returns the `YYYY-MM-DD` date in the company's time zone. */
export const useToday = () => useStoreState(selectToday);
