import { DateTime } from 'luxon';
import { subtractAmount, sumAmounts } from '../domain/money.js';
import { sumByDeadline, sumSinceInstants } from '../models/dailyTotals.js';
import { getToday } from '../models/records.js';

const CHART_MONTH_OFFSETS = [-5, -4, -3, -2, -1, 0];

const getMonthStart = ({ now, company }, monthOffset = 0) =>
  DateTime.fromISO(now, { zone: company.timeZone })
    .plus({ months: monthOffset })
    .startOf('month');

export const summarizeJobs = async scope => {
  const monthStart = getMonthStart(scope).toISO();
  const [unanswered, [accepted], [declined]] = await Promise.all([
    sumByDeadline(scope, 'awaiting_reply', getToday(scope)),
    sumSinceInstants(scope, 'accepted', [monthStart]),
    sumSinceInstants(scope, 'declined', [monthStart]),
  ]);
  return {
    awaitingReplyTotal: unanswered.current.amount,
    awaitingReplyCount: unanswered.current.count,
    wonThisMonthTotal: accepted.amount,
    wonThisMonthCount: accepted.count,
    answeredThisMonthCount: accepted.count + declined.count,
  };
};

const sumCollectedByMonth = async scope => {
  const monthStarts = CHART_MONTH_OFFSETS.map(offset =>
    getMonthStart(scope, offset),
  );
  const totalsSince = await sumSinceInstants(
    scope,
    'collected',
    monthStarts.map(monthStart => monthStart.toISO()),
  );
  return monthStarts.map((monthStart, index) => ({
    month: monthStart.toFormat('yyyy-MM'),
    amount: subtractAmount(
      totalsSince[index].amount,
      totalsSince[index + 1]?.amount ?? 0,
    ),
  }));
};

export const summarizeInvoices = async scope => {
  const [{ past, current }, collectedByMonth] = await Promise.all([
    sumByDeadline(scope, 'outstanding', getToday(scope)),
    sumCollectedByMonth(scope),
  ]);
  return {
    outstandingTotal: sumAmounts([past.amount, current.amount]),
    outstandingCount: past.count + current.count,
    overdueTotal: past.amount,
    overdueCount: past.count,
    collectedByMonth,
  };
};
