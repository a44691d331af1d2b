const buildEntryFunction = netAmount => `
  create or replace function list_summary_entries(payment payments)
  returns table (metric text, date date, amount numeric) language sql immutable
  as $$
    select 'collected', (payment.paid_at at time zone 'UTC')::date, ${netAmount}
    where payment.reversed_at is null
  $$;
`;

// Disputes that are already lost keep 0: their owners were told to send a new
// invoice, so reopening the first one would bill the client twice.
export const up = database =>
  database.raw(`
    alter table payments add chargeback_amount numeric not null default 0;
    ${buildEntryFunction(
      'greatest(payment.amount - payment.refunded_amount - payment.chargeback_amount, 0)',
    )}
  `);

// The update returns the chargebacks to daily_totals, through the trigger.
export const down = database =>
  database.raw(`
    update payments set chargeback_amount = 0 where chargeback_amount > 0;
    ${buildEntryFunction('payment.amount - payment.refunded_amount')}
    alter table payments drop chargeback_amount;
  `);
