import { getMercatorScale } from '../domain/mercator.js';

/**
 * @typedef {object} Term One typed word. A street matches it with any one of
 *   the alternatives.
 * @property {string[]} lexemes
 * @property {string[]} prefixes
 */

const NEARBY_STREET_COUNT = 200;
const PLACE_COLUMNS = [
  'addresses.streetId',
  'addresses.houseNumber',
  'lat',
  'lng',
  'name',
  'city',
  'region',
  'postcode',
];

/** Lexemes are normalized text, which holds no quote or backslash. */
const formatTextQuery = terms =>
  terms
    .map(({ lexemes, prefixes }) =>
      [
        ...lexemes.map(lexeme => `'${lexeme}'`),
        ...prefixes.map(prefix => `'${prefix}':*`),
      ].join(' | '),
    )
    .map(alternatives => `(${alternatives})`)
    .join(' & ');

const selectNearbyStreets = (database, origin) =>
  database('streets')
    .orderByRaw('location <-> point(?, ?)', [
      origin?.lng ?? 0,
      origin?.lat ?? 0,
    ])
    .limit(NEARBY_STREET_COUNT)
    .as('streets');

/** `lng` and `lat` are SQL expressions. */
const orderByDistance = (query, origin, { lng, lat }) =>
  origin &&
  query.orderByRaw(`((${lng} - ?) * ?) ^ 2 + (${lat} - ?) ^ 2`, [
    origin.lng,
    getMercatorScale(origin.lat),
    origin.lat,
  ]);

const selectMatchingStreets = (
  database,
  { houseNumber, terms, origin, isNearbyOnly, limit },
) => {
  const query = database.from(
    isNearbyOnly ? selectNearbyStreets(database, origin) : 'streets',
  );
  if (terms.length > 0) {
    query.whereRaw('lexemes @@ ?::tsquery', [formatTextQuery(terms)]);
  }
  if (!houseNumber) {
    // Every street has an address, so this many streets fill the result.
    query
      .modify(orderByDistance, origin, {
        lng: 'location[0]',
        lat: 'location[1]',
      })
      .orderBy('name')
      .limit(limit);
  }
  return query.as('streets');
};

/**
 * @param {object} search
 * @param {string | null} search.houseNumber A prefix while `terms` is empty.
 * @param {Term[]} search.terms
 * @param {{ lat: number, lng: number } | null} search.origin
 * @param {boolean} search.isNearbyOnly
 * @param {number} search.limit
 */
export const searchAddresses = (database, search) => {
  const { houseNumber, terms, origin, limit } = search;
  const query = database
    .from(selectMatchingStreets(database, search))
    .join('addresses', 'addresses.streetId', 'streets.id');
  if (houseNumber && terms.length > 0) {
    query.where({ houseNumber });
  } else if (houseNumber) {
    query.whereLike('houseNumber', `${houseNumber}%`);
  }
  return query
    .modify(orderByDistance, origin, { lng: 'lng', lat: 'lat' })
    .orderByRaw('length(name), name, city, length(house_number), house_number')
    .limit(limit)
    .select(PLACE_COLUMNS);
};

export const findKnownLexemes = (database, lexemes) =>
  database('streetLexemes')
    .whereRaw('lexeme = any(?)', [lexemes])
    .pluck('lexeme');

/** @param {{ queryIndex: number, houseNumber: string, lookupKey: string }[]} lookups */
export const findAddressesByKeys = (database, lookups) =>
  database
    .fromRaw(
      'unnest(?::integer[], ?::text[], ?::text[]) as lookups (query_index, house_number, lookup_key)',
      ['queryIndex', 'houseNumber', 'lookupKey'].map(field =>
        lookups.map(lookup => lookup[field]),
      ),
    )
    .join('streetKeys', 'streetKeys.lookupKey', 'lookups.lookupKey')
    .join('addresses', {
      'addresses.streetId': 'streetKeys.streetId',
      'addresses.houseNumber': 'lookups.houseNumber',
    })
    .join('streets', 'streets.id', 'addresses.streetId')
    .select('queryIndex', 'lookups.lookupKey', ...PLACE_COLUMNS);
