const COMBINING_MARKS_AND_APOSTROPHES = /[\u0300-\u036f]|['’]/g;
const SEPARATORS = /[\s!-/:-@[-`{-~]+/g;

// Unicode gives these letters no decomposition.
const BASE_LETTERS = { ł: 'l', đ: 'd', ø: 'o', ß: 'ss', æ: 'ae', œ: 'oe' };

/** Returns lowercase words without accents or punctuation. */
export const normalizeSearchText = text =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(COMBINING_MARKS_AND_APOSTROPHES, '')
    .replace(/[łđøßæœ]/g, letter => BASE_LETTERS[letter])
    .replace(SEPARATORS, ' ')
    .trim();

export const getSearchTerms = query =>
  normalizeSearchText(query).split(' ').filter(Boolean);

/** @param {(string | null | undefined)[]} values */
export const buildSearchText = values =>
  normalizeSearchText(values.filter(Boolean).join(' '));

export const buildClientSearchText = (client, properties = []) =>
  buildSearchText([
    client.name,
    client.email,
    client.phone?.replace(/\D/g, ''),
    client.billingAddress,
    ...properties.map(property => property.address),
  ]);

export const matchesSearchTerms = (searchText, terms) =>
  terms.every(term => searchText.includes(term));
