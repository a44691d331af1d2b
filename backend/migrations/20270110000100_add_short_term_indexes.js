const TABLES = ['clients', 'proposals', 'invoices'];

// A trigram index cannot find a term of one or two characters.
export const up = async database => {
  await database.raw(`
    create function list_short_substrings(search_text text) returns text[]
    language sql immutable parallel safe as $$
      select characters || array(
        select concat(first_character, next_character)
        from unnest(characters, characters[2:]) as pairs(first_character, next_character))
      from string_to_array(search_text, null) as characters
    $$`);
  for (const table of TABLES) {
    await database.raw(
      `create index :index: on :table:
       using gin (company_id, list_short_substrings(search_text))`,
      { index: `${table}_short_term_idx`, table },
    );
  }
};

export const down = database =>
  database.raw('drop function list_short_substrings cascade');
