// Open data that the operator loads. It belongs to no company. Every point and
// box is in degrees, longitude first.
export const up = database =>
  database.raw(`
    create table streets (
      id integer primary key generated always as identity,
      identity_key text not null unique,
      name text not null,
      city text not null,
      region text not null,
      postcode text not null,
      location point not null,
      lexemes tsvector not null
    );
    create index on streets using gist (location);
    create index on streets using gin (lexemes) with (fastupdate = off);

    -- The distinct lexemes of all streets, for correcting typos.
    create table street_lexemes (lexeme text collate "C" primary key);

    -- The ways to name a street in full, for locating a written address.
    create table street_keys (
      lookup_key text collate "C" not null,
      street_id integer not null references streets on delete cascade,
      primary key (lookup_key, street_id)
    );

    create table addresses (
      street_id integer not null references streets on delete cascade,
      house_number text collate "C" not null,
      lat double precision not null,
      lng double precision not null,
      primary key (street_id, house_number)
    );
    create index on addresses (house_number, street_id) include (lat, lng);

    create table parcels (
      geometry_hash text primary key,
      geometry jsonb not null,
      bounds box not null
    );
    create index on parcels using gist (bounds);

    create table imagery_blocks (
      id text primary key,
      source text not null,
      captured_on text,
      meters_per_pixel double precision not null,
      projection text not null,
      pixel_transform double precision[] not null,
      width integer not null,
      height integer not null,
      level_count integer not null,
      bounds box not null
    );
    create index on imagery_blocks using gist (bounds);
  `);

export const down = database =>
  database.raw(`
    drop table imagery_blocks, parcels, addresses, street_keys, street_lexemes,
      streets
  `);
