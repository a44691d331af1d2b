/**
 * Stores the streets that are new, with their index entries.
 * @param {object[]} streets From describeStreet, with `lat` and `lng`.
 * @returns {Promise<Map<string, number>>} Every street's id by `identityKey`.
 */
export const saveStreets = async (database, streets) => {
  await database.raw(
    `with input as (
       select * from jsonb_to_recordset(?) as input (
         "identityKey" text, name text, city text, region text, postcode text,
         lat float8, lng float8, lexemes text[], "lookupKeys" text[])
     ), inserted as (
       insert into streets (identity_key, name, city, region, postcode, location, lexemes)
       select "identityKey", name, city, region, postcode, point(lng, lat),
         array_to_tsvector(lexemes)
       from input
       on conflict do nothing
       returning id, identity_key as "identityKey"
     ), inserted_keys as (
       insert into street_keys
       select distinct unnest("lookupKeys"), id
       from inserted join input using ("identityKey")
     )
     insert into street_lexemes
     select distinct unnest(lexemes) from inserted join input using ("identityKey")
     on conflict do nothing`,
    [JSON.stringify(streets)],
  );
  const rows = await database('streets')
    .whereRaw('identity_key = any(?)', [
      streets.map(street => street.identityKey),
    ])
    .select('identityKey', 'id');
  return new Map(rows.map(({ identityKey, id }) => [identityKey, id]));
};

/** Returns how many of the addresses were new. */
export const insertAddresses = async (database, addresses) => {
  const { rowCount } = await database.raw(
    `insert into addresses (street_id, house_number, lat, lng)
     select * from unnest(?::integer[], ?::text[], ?::float8[], ?::float8[])
     on conflict do nothing`,
    ['streetId', 'houseNumber', 'lat', 'lng'].map(field =>
      addresses.map(address => address[field]),
    ),
  );
  return rowCount;
};

/** Updates the planner's statistics and the visibility map after an import. */
export const analyzeAddressTables = database =>
  database.raw(
    'vacuum analyze streets, street_lexemes, street_keys, addresses',
  );
