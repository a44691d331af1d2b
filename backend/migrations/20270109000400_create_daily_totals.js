const SUMMARIZED_TABLES = ['proposals', 'invoices', 'payments'];

const ENTRY_FUNCTION_CLAUSES = `
  returns table (metric text, date date, amount numeric) language sql immutable
`;

// list_summary_entries(row) is what one row contributes to the summaries.
const createEntryFunctions = database =>
  database.raw(`
    create function list_summary_entries(proposal proposals)
    ${ENTRY_FUNCTION_CLAUSES} as $$
      select 'awaiting_reply', proposal.valid_until, proposal.total
      where proposal.status in ('sent', 'viewed')
        and proposal.superseded_by_id is null
      union all
      select proposal.status, (proposal.answered_at at time zone 'UTC')::date,
        proposal.total
      where proposal.answered_at is not null
        and proposal.superseded_by_id is null
    $$;

    create function list_summary_entries(invoice invoices)
    ${ENTRY_FUNCTION_CLAUSES} as $$
      select 'outstanding', coalesce(invoice.due_date, 'infinity'),
        invoice.total - invoice.amount_paid
      where invoice.status in ('sent', 'partially_paid')
    $$;

    create function list_summary_entries(payment payments)
    ${ENTRY_FUNCTION_CLAUSES} as $$
      select 'collected', (payment.paid_at at time zone 'UTC')::date,
        payment.amount - payment.refunded_amount
      where payment.reversed_at is null
    $$;
  `);

const createTotalsTable = database =>
  database.raw(`
    -- Triggers keep one row per metric and date, so that the cost of a summary
    -- does not grow with the number of documents.
    create table daily_totals (
      company_id uuid not null references companies on delete cascade,
      metric text not null,
      date date not null,
      record_count integer not null,
      amount numeric not null,
      primary key (company_id, metric, date)
    );

    -- The join with companies skips the rows of a company being deleted.
    create function update_daily_totals() returns trigger language plpgsql as $$
    begin
      insert into daily_totals as totals
      select companies.id, metric, date, sum(sign), sum(sign * amount)
      from companies, (
        select -1 as sign, * from list_summary_entries(old) where tg_op <> 'INSERT'
        union all
        select 1, * from list_summary_entries(new) where tg_op <> 'DELETE'
      ) as entries
      where companies.id = coalesce(new.company_id, old.company_id)
      group by companies.id, metric, date
      on conflict (company_id, metric, date) do update set
        record_count = totals.record_count + excluded.record_count,
        amount = totals.amount + excluded.amount;
      return null;
    end
    $$;

    create index proposals_answered_idx on proposals (company_id, answered_at);
  `);

export const up = async database => {
  await createEntryFunctions(database);
  await createTotalsTable(database);
  for (const table of SUMMARIZED_TABLES) {
    await database.raw(
      `create trigger update_daily_totals after insert or update or delete on ??
       for each row execute function update_daily_totals()`,
      [table],
    );
  }
};

export const down = database =>
  database.raw(`
    drop function update_daily_totals, list_summary_entries(proposals),
      list_summary_entries(invoices), list_summary_entries(payments) cascade;
    drop index proposals_answered_idx;
    drop table daily_totals;
  `);
