import { range } from 'es-toolkit';
import {
  findKnownLexemes,
  searchAddresses,
} from '../../models/addressSearch.js';
import { parseAddress, presentPlace } from './addressText.js';
import { findStateCode } from './addressWords.js';
import {
  getLocalityLexeme,
  NO_POSTCODE_LEXEME,
  NO_REGION_LEXEME,
} from './streetIndex.js';

const SUGGESTION_COUNT = 8;
const MAXIMUM_WORD_COUNT = 12;
// Fewer letters match too many streets to be of use beyond the neighborhood.
const MINIMUM_LETTERS_FOR_WIDE_SEARCH = 3;
const CORRECTABLE_WORD = /^\D{3,20}$/;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** Returns every word that is one deletion, swap, change or insertion away. */
const listSingleEdits = word =>
  range(word.length + 1).flatMap(index => {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...ALPHABET.flatMap(letter => [
        head + letter + tail.slice(1),
        head + letter + tail,
      ]),
    ];
  });

/** The first word belongs to the street's name; any other may be a locality's. */
const getLexemes = (word, index) =>
  index === 0 ? [word] : [word, getLocalityLexeme(word)];

/** @returns {import('../../models/addressSearch.js').Term[]} */
const buildExactTerms = words =>
  words.map((word, index) =>
    index === words.length - 1
      ? { lexemes: [], prefixes: getLexemes(word, index) }
      : { lexemes: getLexemes(word, index), prefixes: [] },
  );

/** Also accepts one typo a word, shortened words and parts that the data lacks. */
const buildTolerantTerms = async (database, words) => {
  const candidates = words.map((word, index) =>
    CORRECTABLE_WORD.test(word)
      ? listSingleEdits(word).flatMap(edit => getLexemes(edit, index))
      : [],
  );
  const knownLexemes = new Set(
    await findKnownLexemes(database, candidates.flat()),
  );
  return words.map((word, index) => ({
    prefixes: getLexemes(word, index),
    lexemes: [
      ...new Set(candidates[index].filter(lexeme => knownLexemes.has(lexeme))),
      ...(index > 1 && findStateCode(word) ? [NO_REGION_LEXEME] : []),
      ...(index > 1 && /^\d+$/.test(word) ? [NO_POSTCODE_LEXEME] : []),
    ],
  }));
};

/**
 * Completes a partly typed address.
 * @param {{ lat: number, lng: number } | null} origin The nearest come first.
 */
export const suggestPlaces = async (database, text, origin) => {
  const { houseNumber, words: allWords } = parseAddress(text);
  const words = allWords.slice(0, MAXIMUM_WORD_COUNT);
  if (!houseNumber && words.length === 0) {
    return [];
  }
  const isNearbyOnly = words.join('').length < MINIMUM_LETTERS_FOR_WIDE_SEARCH;
  const findMatches = terms =>
    searchAddresses(database, {
      houseNumber,
      terms,
      origin,
      isNearbyOnly,
      limit: SUGGESTION_COUNT,
    });

  const exactMatches = await findMatches(buildExactTerms(words));
  const matches =
    exactMatches.length > 0 || isNearbyOnly
      ? exactMatches
      : await findMatches(await buildTolerantTerms(database, words));
  return matches.map(presentPlace);
};
