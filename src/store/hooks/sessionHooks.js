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

/** Returns the `YYYY-MM-DD` date in the company's time zone. */
export const useToday = () =>
  useStoreState(state => getDateInZone(state.company.timeZone));
