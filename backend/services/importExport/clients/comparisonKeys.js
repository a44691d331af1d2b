/** Each function returns the same key for every spelling of one value. */
import { getSearchTerms, normalizeSearchText } from '../../../domain/search.js';
import { buildCanonicalText } from '../../geodata/addressWords.js';

export const getNameKey = name => normalizeSearchText(name) || name;

export const getPhoneKey = phone => phone.replace(/\D/g, '').slice(-10);

export const getAddressKey = address =>
  buildCanonicalText(getSearchTerms(address));

export const getContactKeys = ({ email, phone, billingAddress }) => [
  email ?? '',
  getPhoneKey(phone ?? ''),
  getAddressKey(billingAddress ?? ''),
];

/** Rounds to about 10 cm, since a spreadsheet changes the last digits. */
export const getPositionKey = ({ lat, lng }) =>
  [lat, lng].map(degrees => degrees?.toFixed(6)).join();
