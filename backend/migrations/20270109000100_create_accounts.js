export const up = database =>
  database.raw(`
    create table companies (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      logo_url text,
      brand_color text not null default '#047857',
      currency text not null,
      is_currency_locked boolean not null default false,
      tax_rate_pct numeric not null check (tax_rate_pct between 0 and 30),
      time_zone text not null,
      terms text not null default '',
      payment_instructions text not null default '',
      email text,
      phone text,
      address text,
      reminders_enabled boolean not null default true,
      payment_account_id text unique,
      payment_account_status text not null default 'not_connected',
      next_proposal_number integer not null default 1,
      next_invoice_number integer not null default 1,
      change_sequence bigint not null default 1
    );

    create table users (
      id uuid primary key default gen_random_uuid(),
      company_id uuid references companies on delete cascade,
      role text check (role in ('owner', 'estimator')),
      email text not null unique,
      display_name text not null,
      password_hash text not null,
      check ((company_id is null) = (role is null))
    );
    create index on users (company_id);

    -- A null user_id marks the session of a removed member or deleted account.
    create table sessions (
      token_hash text primary key,
      user_id uuid references users on delete set null,
      expires_at timestamptz(3) not null
    );
    create index on sessions (user_id);

    create table password_resets (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz(3) not null
    );

    create table invites (
      id uuid primary key default gen_random_uuid(),
      company_id uuid not null references companies on delete cascade,
      invite_code text not null unique,
      email text,
      role text not null,
      expires_at timestamptz(3) not null
    );
    create index on invites (company_id);

    create table idempotency_keys (
      user_id uuid not null references users on delete cascade,
      key text not null,
      request_hash text not null,
      result json,
      expires_at timestamptz(3) not null,
      primary key (user_id, key)
    );

    create table rate_limits (
      key text primary key,
      hit_count integer not null,
      expires_at timestamptz(3) not null
    );

    create table media (
      url text primary key,
      company_id uuid not null references companies on delete cascade,
      created_at timestamptz(3) not null default now()
    );
    create index on media (company_id);
  `);

export const down = database =>
  database.raw(`
    drop table media, rate_limits, idempotency_keys, invites, password_resets,
      sessions, users, companies
  `);
