import { groupBy, range } from 'es-toolkit';
import { findAddressesByKeys } from '../../models/addressSearch.js';
import { parseAddress, presentPlace } from './addressText.js';
import { buildCanonicalText, findStateCode } from './addressWords.js';
import { getNameOnlyKey } from './streetIndex.js';

const MAXIMUM_KEY_WORD_COUNT = 10;
const STATE_NAME_WORD_COUNTS = [3, 2, 1];

const describeQuery = text => {
  const { houseNumber, words: allWords } = parseAddress(text);
  const postcode = /^\d{5}$/.test(allWords.at(-1)) ? allWords.at(-1) : null;
  const words = postcode ? allWords.slice(0, -1) : allWords;
  // The text does not say where the street ends, so every split is tried.
  const prefixes = range(Math.min(words.length, MAXIMUM_KEY_WORD_COUNT)).map(
    index => buildCanonicalText(words.slice(0, index + 1)),
  );
  const lookupKeys = [
    ...prefixes,
    ...(postcode
      ? prefixes.map(prefix => `${prefix} ${postcode}`)
      : [getNameOnlyKey(buildCanonicalText(words))]),
  ];
  return {
    houseNumber,
    words,
    postcode,
    lookupKeys: houseNumber ? lookupKeys : [],
  };
};

/** Tells Dublin, CA from Dublin, OH by the words that follow the city. */
const isInNamedState = ({ words, postcode }, candidate) => {
  const remainingWords = words.slice(candidate.lookupKey.split(' ').length);
  const stateCode = STATE_NAME_WORD_COUNTS.map(wordCount =>
    findStateCode(remainingWords.slice(-wordCount).join(' ')),
  ).find(Boolean);
  if (stateCode && candidate.region) {
    return stateCode === candidate.region.toLowerCase();
  }
  // The first digits of a ZIP code also identify its area.
  return (
    !postcode ||
    !candidate.postcode ||
    candidate.postcode.startsWith(postcode.slice(0, 2))
  );
};

const choosePlace = (query, candidates) => {
  const postcodeMatches = candidates.filter(
    candidate => candidate.postcode === query.postcode,
  );
  const matches =
    postcodeMatches.length > 0
      ? postcodeMatches
      : candidates.filter(candidate => isInNamedState(query, candidate));
  const streetIds = new Set(matches.map(match => match.streetId));
  return streetIds.size === 1 ? presentPlace(matches[0]) : null;
};

/**
 * Returns a Place for each text that names exactly one known address, and null
 * for any other. Nobody confirms the result, so typos are not corrected.
 */
export const locateAddresses = async (database, texts) => {
  const queries = texts.map(describeQuery);
  const candidates = await findAddressesByKeys(
    database,
    queries.flatMap(({ houseNumber, lookupKeys }, queryIndex) =>
      lookupKeys.map(lookupKey => ({ queryIndex, houseNumber, lookupKey })),
    ),
  );
  const candidatesByIndex = groupBy(
    candidates,
    candidate => candidate.queryIndex,
  );
  return queries.map((query, index) =>
    choosePlace(query, candidatesByIndex[index] ?? []),
  );
};
