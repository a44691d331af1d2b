import { capitalize } from 'es-toolkit';
import { getSearchTerms, normalizeSearchText } from '../../domain/search.js';
import { removeNumberFormatting } from '../csv/cellNumbers.js';
import { findStateCode } from './addressWords.js';

// 12, 12B, 104-20, N64W23 or 123 1/2, but not the ordinal of "5th St".
const HOUSE_NUMBER =
  /^(?!\d+(?:st|nd|rd|th)\b)([a-z]?\d[a-z\d-]*(?: \d\/\d)?)(?:[ ,]|$)/i;
const UNIT =
  /(?:\b(?:apt|apartment|unit|suite|ste)\b\.? ?#?|#) ?(?:[a-z]?-?\d[\w-]*|[a-z])\b/gi;
const COUNTRY = /(?:, ?us|[, ]usa|[, ]united states(?: of america)?)$/i;
const ZIP_EXTENSION = /(?<=\b\d{5})-\d{0,4}$/;
const UPPERCASE_WORD = /^(?:ne|nw|se|sw|us|sr|fm|ii|iii|jfk|mlk)$/;

export const collapseSpaces = text => text.replace(/\s+/g, ' ').trim();

const capitalizeWord = word =>
  UPPERCASE_WORD.test(word)
    ? word.toUpperCase()
    : capitalize(word).replace(/(?<=^(?:Mc|[OD]'))\p{L}/u, letter =>
        letter.toUpperCase(),
      );

/** Title-cases a name that is all in one case, and keeps any other as it is. */
export const formatProperName = text => {
  const name = collapseSpaces(text);
  return name === name.toUpperCase() || name === name.toLowerCase()
    ? name.toLowerCase().replace(/[\p{L}\p{M}\d']+/gu, capitalizeWord)
    : name;
};

/** Returns the code of a US state, and any other region as it is written. */
export const formatRegion = text => {
  const region =
    findStateCode(normalizeSearchText(text)) ?? collapseSpaces(text);
  return region.length <= 3 ? region.toUpperCase() : formatProperName(region);
};

/** Restores a ZIP code that a spreadsheet saved as a number, without its leading zero. */
export const restorePostcode = (text, region) => {
  const postcode = removeNumberFormatting(text);
  return /^\d{4}$/.test(postcode) &&
    /^(?:CT|MA|ME|NH|NJ|RI|VT)$/.test(formatRegion(region))
    ? `0${postcode}`
    : postcode;
};

export const removeZipExtension = text => text.replace(ZIP_EXTENSION, '');

/** Returns `18 Cedar Ct, Dublin, OH 43017`, without the parts that are blank. */
export const formatAddress = ({ streetLines, city, region, postcode }) =>
  `${[...streetLines, city, region].filter(Boolean).join(', ')} ${postcode}`.trim();

/** Converts a row of an address and its street to the API's Place. */
export const presentPlace = row => ({
  address: formatAddress({
    ...row,
    streetLines: [`${row.houseNumber} ${row.name}`],
  }),
  lat: row.lat,
  lng: row.lng,
  placeId: `${row.streetId}:${row.houseNumber}`,
});

/**
 * Splits a typed address, leaving out its unit and country.
 * @returns {{ houseNumber: string | null, words: string[] }}
 */
export const parseAddress = text => {
  const address = removeZipExtension(
    collapseSpaces(text)
      .replace(UNIT, '')
      .replace(COUNTRY, '')
      .replace(/[ ,]+$/, ''),
  );
  const houseNumber = HOUSE_NUMBER.exec(address)?.[1] ?? '';
  return {
    houseNumber: houseNumber.toUpperCase() || null,
    words: getSearchTerms(address.slice(houseNumber.length)),
  };
};
