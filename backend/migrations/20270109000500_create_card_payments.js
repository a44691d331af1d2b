export const up = database =>
  database.raw(`
    -- id is the processor's session id. A 'stale' checkout has yet to be expired
    -- at the processor, and a 'closed' one is paid or expired there.
    create table checkouts (
      id text primary key,
      company_id uuid not null references companies on delete cascade,
      invoice_id uuid not null references invoices on delete cascade,
      account_id text not null,
      amount numeric not null,
      status text not null check (status in ('open', 'stale', 'closed')),
      payment_intent_id text unique
    );
    create index on checkouts (company_id);
    create index on checkouts (invoice_id);
    create index on checkouts (account_id) where status <> 'closed';
    create unique index on checkouts (invoice_id) where status = 'open';

    -- A 'requested' refund has yet to be created at the processor.
    create table refunds (
      id uuid primary key default gen_random_uuid(),
      company_id uuid not null references companies on delete cascade,
      payment_intent_id text not null
        references payments (external_id) on delete cascade,
      external_id text unique,
      amount numeric not null check (amount > 0),
      status text not null check (status in ('requested', 'issued', 'failed'))
    );
    create index on refunds (company_id);
    create index on refunds (payment_intent_id);
    create index on refunds (status) where status = 'requested';
  `);

export const down = database => database.raw('drop table refunds, checkouts');
