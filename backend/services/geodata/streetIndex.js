import { uniq } from 'es-toolkit';
import { getSearchTerms } from '../../domain/search.js';
import {
  formatProperName,
  formatRegion,
  removeZipExtension,
  restorePostcode,
} from './addressText.js';
import {
  buildCanonicalText,
  findStateName,
  getSpellings,
} from './addressWords.js';

// Many sources omit these parts, which people type all the same.
export const NO_REGION_LEXEME = '-region';
export const NO_POSTCODE_LEXEME = '-postcode';

/** Keeps the words of a city, region or postcode apart from a street's own. */
export const getLocalityLexeme = word => `@${word}`;

/** Returns the lookup key for an address that names no city or postcode. */
export const getNameOnlyKey = canonicalName => `${canonicalName}.`;

/** Converts a source's street columns to the row and index entries to store. */
export const describeStreet = source => {
  const street = {
    name: formatProperName(source.street),
    city: formatProperName(source.city),
    region: formatRegion(source.region),
    postcode: restorePostcode(
      removeZipExtension(source.postcode.toUpperCase()),
      source.region,
    ),
  };
  const [name, city, region, postcode] = Object.values(street).map(text =>
    buildCanonicalText(getSearchTerms(text)),
  );
  const stateName = findStateName(street.region.toLowerCase()) ?? '';
  return {
    ...street,
    identityKey: [name, city, region, postcode].join(','),
    lexemes: uniq([
      ...getSearchTerms(name).flatMap(getSpellings),
      ...getSearchTerms(`${city} ${region} ${stateName} ${postcode}`)
        .flatMap(getSpellings)
        .map(getLocalityLexeme),
      ...(region ? [] : [NO_REGION_LEXEME]),
      ...(postcode ? [] : [NO_POSTCODE_LEXEME]),
    ]),
    lookupKeys: [
      getNameOnlyKey(name),
      ...[city, postcode]
        .filter(Boolean)
        .map(locality => `${name} ${locality}`),
    ],
  };
};
