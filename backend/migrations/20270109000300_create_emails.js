export const up = database =>
  database.raw(`
    -- A row exists until its email is delivered or has failed for good.
    create table emails (
      id uuid primary key default gen_random_uuid(),
      company_id uuid not null references companies on delete cascade,
      recipient text not null,
      sender jsonb not null,
      content jsonb not null,
      tracked_document jsonb,
      attempt_count integer not null default 0,
      next_attempt_at timestamptz(3),
      created_at timestamptz(3) not null
    );

    create table sent_reminders (
      document_id uuid not null,
      stage text not null,
      company_id uuid not null references companies on delete cascade,
      primary key (company_id, document_id, stage)
    );

    create index proposals_reminder_idx on proposals (valid_until)
      where reminders_enabled and status in ('sent', 'viewed');
    create index invoices_reminder_idx on invoices (due_date)
      where reminders_enabled and status in ('sent', 'partially_paid');
  `);

export const down = database =>
  database.raw(`
    drop index proposals_reminder_idx, invoices_reminder_idx;
    drop table sent_reminders, emails;
  `);
