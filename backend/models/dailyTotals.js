import { selectRows } from './records.js';

/** @typedef {{ count: number, amount: number }} Total */

const METRIC_SOURCES = {
  accepted: { table: 'proposals', instantColumn: 'answeredAt' },
  declined: { table: 'proposals', instantColumn: 'answeredAt' },
  collected: { table: 'payments', instantColumn: 'paidAt' },
};

/**
 * Sums a metric that is dated by a deadline: `validUntil` or `dueDate`.
 * @param {'awaiting_reply' | 'outstanding'} metric
 * @returns {Promise<{ past: Total, current: Total }>} Split at `today`.
 */
export const sumByDeadline = async (scope, metric, today) => {
  const rows = await selectRows(scope, 'dailyTotals')
    .where({ metric })
    .select(scope.database.raw('date < ? as is_past', [today]))
    .sum({ count: 'recordCount' })
    .sum({ amount: 'amount' })
    .groupBy('isPast');
  const getTotal = isPast =>
    rows.find(row => row.isPast === isPast) ?? { count: 0, amount: 0 };
  return { past: getTotal(true), current: getTotal(false) };
};

/**
 * Sums a metric from each of `instants` until now. Totals are kept by UTC date,
 * so the records of an instant's date that precede it are subtracted.
 * @param {keyof METRIC_SOURCES} metric
 * @param {string[]} instants In ascending order.
 * @returns {Promise<Total[]>}
 */
export const sumSinceInstants = async (scope, metric, instants) => {
  const { rows } = await scope.database.raw(
    `select totals.count - preceding.count as count,
       totals.amount - preceding.amount as amount
     from unnest(cast(:instants as timestamptz[])) as instant,
       lateral (
         select coalesce(sum(record_count), 0) as count,
           coalesce(sum(amount), 0) as amount
         from daily_totals
         where company_id = :companyId and metric = :metric
           and date >= cast(instant at time zone 'UTC' as date)
       ) as totals,
       lateral (
         select count(*), coalesce(sum(entry.amount), 0) as amount
         from :table: as record, list_summary_entries(record) as entry
         where company_id = :companyId and metric = :metric
           and :instantColumn: >= date_trunc('day', instant, 'UTC')
           and :instantColumn: < instant
       ) as preceding
     order by instant`,
    {
      ...METRIC_SOURCES[metric],
      companyId: scope.company.id,
      metric,
      instants,
    },
  );
  return rows;
};
