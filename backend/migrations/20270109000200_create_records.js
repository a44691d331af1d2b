const RECORD_TABLES = [
  'clients',
  'properties',
  'measurements',
  'price_items',
  'line_item_templates',
  'proposals',
  'invoices',
  'payments',
  'activities',
];

const STAMP_COLUMNS = `
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  version integer not null default 1,
  change_sequence bigint not null,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null
`;

const DOCUMENT_COLUMNS = `
  client_id uuid not null references clients,
  number text not null,
  items jsonb not null,
  currency text not null,
  tax_rate_pct numeric not null,
  items_total numeric not null,
  discount numeric not null,
  subtotal numeric not null,
  tax numeric not null,
  total numeric not null,
  deposit_amount numeric not null default 0,
  notes text not null default '',
  snapshot_url text,
  public_token text not null unique,
  frozen_details jsonb,
  recipient_email text,
  sent_at timestamptz(3),
  delivery_status text,
  reminders_enabled boolean not null default false
`;

const createTables = database =>
  database.raw(`
    create table clients (
      ${STAMP_COLUMNS},
      name text not null,
      email text,
      phone text,
      billing_address text,
      notes text not null default '',
      is_tax_exempt boolean not null default false,
      deleted_at timestamptz(3),
      search_text text not null default ''
    );

    create table properties (
      ${STAMP_COLUMNS},
      client_id uuid not null references clients,
      address text not null,
      lat double precision,
      lng double precision,
      place_id text,
      boundary jsonb,
      boundary_source text
    );

    create table measurements (
      ${STAMP_COLUMNS},
      property_id uuid not null references properties,
      label text not null,
      name text,
      kind text not null,
      geometry jsonb not null,
      value numeric not null,
      source text not null default 'drawn',
      edited boolean not null default false,
      needs_review boolean not null default false,
      area_under_canopy numeric not null default 0
    );

    create table price_items (
      ${STAMP_COLUMNS},
      name text not null,
      label text,
      unit text not null,
      unit_price numeric not null,
      unit_cost numeric,
      default_qty numeric not null default 1,
      is_taxable boolean not null default true,
      active boolean not null default true,
      quantity_rule jsonb,
      visit_pricing jsonb
    );

    create table line_item_templates (
      ${STAMP_COLUMNS},
      name text not null,
      label text,
      items jsonb not null
    );

    -- status is never 'expired': that one is derived on every read.
    create table proposals (
      ${STAMP_COLUMNS},
      ${DOCUMENT_COLUMNS},
      property_id uuid not null references properties,
      revision integer not null default 1,
      status text not null default 'draft',
      status_history jsonb not null,
      deposit_pct numeric not null default 0,
      valid_until date not null,
      accepted_name text,
      decline_reason text,
      answered_at timestamptz(3),
      superseded_by_id uuid,
      invoice_id uuid,
      unique (company_id, number, revision)
    );

    -- status serves SQL filters, and is never 'overdue': that one is derived on
    -- every read.
    create table invoices (
      ${STAMP_COLUMNS},
      ${DOCUMENT_COLUMNS},
      property_id uuid references properties,
      proposal_id uuid references proposals,
      due_date date,
      amount_paid numeric not null default 0,
      issued_at timestamptz(3),
      voided_at timestamptz(3),
      status text not null generated always as (
        case
          when voided_at is not null then 'void'
          when issued_at is null then 'draft'
          when amount_paid >= total then 'paid'
          when amount_paid > 0 then 'partially_paid'
          else 'sent'
        end
      ) stored,
      unique (company_id, number)
    );

    create table payments (
      ${STAMP_COLUMNS},
      invoice_id uuid not null references invoices,
      client_id uuid not null references clients,
      amount numeric not null check (amount > 0),
      method text not null,
      external_id text unique,
      paid_at timestamptz(3) not null,
      reference text,
      refunded_amount numeric not null default 0,
      reversed_at timestamptz(3),
      reversal_reason text,
      dispute_status text
    );

    -- user_name is a copy, so that the history outlives the account.
    create table activities (
      ${STAMP_COLUMNS},
      client_id uuid not null references clients,
      type text not null,
      text text not null,
      at timestamptz(3) not null,
      user_id uuid,
      user_name text,
      event text,
      proposal_id uuid,
      invoice_id uuid
    );

    create table deletions (
      company_id uuid not null references companies on delete cascade,
      record_type text not null,
      id uuid not null,
      version integer not null,
      change_sequence bigint not null,
      primary key (company_id, record_type, id)
    );
  `);

const createIndexes = async database => {
  for (const table of [...RECORD_TABLES, 'deletions']) {
    await database.raw('create index on ?? (company_id, change_sequence, id)', [
      table,
    ]);
  }
  await database.raw(`
    create index on clients (company_id, created_at, id);
    create index on properties (company_id, created_at, id);
    create index on properties (client_id);
    create index on measurements (company_id, created_at, id);
    create index on measurements (property_id);
    create index on price_items (company_id, created_at, id);
    create index on proposals (company_id, created_at, id);
    create index on proposals (company_id, status, created_at, id);
    create index on proposals (company_id, created_at, id, valid_until)
      where status in ('sent', 'viewed');
    create index on proposals (client_id);
    create index on proposals (property_id);
    create unique index on proposals (company_id, number) where status = 'draft';
    create index on invoices (company_id, created_at, id);
    create index on invoices (company_id, status, created_at, id);
    create index on invoices (company_id, created_at, id, due_date)
      where status in ('sent', 'partially_paid');
    create index on invoices (client_id);
    create index on invoices (property_id);
    create index on invoices (proposal_id);
    create index on payments (company_id, paid_at, id);
    create index on payments (invoice_id);
    create index on payments (client_id);
    create index on activities (company_id, at, id);
    create index on activities (client_id, at, id);
  `);
};

export const up = async database => {
  await createTables(database);
  await createIndexes(database);
};

export const down = database =>
  database.raw(`drop table deletions, ${RECORD_TABLES.join(', ')}`);
