const DOCUMENT_TABLES = ['proposals', 'invoices'];

// A document's search_text is its number and a copy of its client's, so that
// one index answers a search for both. Neither number nor client_id changes.
const createSearchTextFunctions = database =>
  database.raw(`
    create function set_document_search_text() returns trigger language plpgsql as $$
    begin
      new.search_text = concat_ws(' ', lower(new.number),
        (select search_text from clients where id = new.client_id));
      return new;
    end
    $$;

    -- Assigning the column fires set_document_search_text.
    create function refresh_document_search_texts() returns trigger language plpgsql as $$
    begin
      update proposals set search_text = default where client_id = new.id;
      update invoices set search_text = default where client_id = new.id;
      return null;
    end
    $$;

    create trigger refresh_document_search_texts after update on clients
    for each row when (old.search_text <> new.search_text)
    execute function refresh_document_search_texts();
  `);

const addSearchTextColumn = (database, table) =>
  database.raw(
    `alter table :table: add search_text text not null default '';
     create trigger set_document_search_text
     before insert or update of search_text on :table:
     for each row execute function set_document_search_text();
     update :table: set search_text = default`,
    { table },
  );

// Every search reads the whole pending list, so it has the minimum size (kB).
const createTrigramIndex = (database, table) =>
  database.raw(
    `create index ?? on ?? using gin (company_id, search_text gin_trgm_ops)
     with (gin_pending_list_limit = 64)`,
    [`${table}_search_idx`, table],
  );

export const up = async database => {
  await database.raw(`
    create extension if not exists pg_trgm;
    create extension if not exists btree_gin;
  `);
  await createSearchTextFunctions(database);
  for (const table of DOCUMENT_TABLES) {
    await addSearchTextColumn(database, table);
  }
  for (const table of ['clients', ...DOCUMENT_TABLES]) {
    await createTrigramIndex(database, table);
  }
};

export const down = database =>
  database.raw(`
    drop function set_document_search_text, refresh_document_search_texts cascade;
    drop index clients_search_idx;
    alter table proposals drop search_text;
    alter table invoices drop search_text;
  `);
