import { addDays, getDateInZone } from '../domain/dates.js';
import {
  INVOICE_REMINDER_DAYS,
  MAXIMUM_REMINDER_DELAY_DAYS,
} from '../domain/reminders.js';
import { findRecords, selectRows } from './records.js';

const LAST_INVOICE_REMINDER_DAY =
  Math.max(...INVOICE_REMINDER_DAYS) + MAXIMUM_REMINDER_DELAY_DAYS;

/** Returns `where` callbacks that admit every document that may be due. */
const buildCandidateConditions = now => {
  const earliestLocalDate = addDays(getDateInZone('UTC', now), -1);
  return {
    proposals: query =>
      query
        .whereRaw("reminders_enabled and status in ('sent', 'viewed')")
        .where('validUntil', '>=', earliestLocalDate),
    invoices: query =>
      query
        .whereRaw("reminders_enabled and status in ('sent', 'partially_paid')")
        .whereBetween('dueDate', [
          addDays(earliestLocalDate, -LAST_INVOICE_REMINDER_DAY),
          addDays(earliestLocalDate, 2),
        ]),
  };
};

export const findCompaniesToRemind = (database, now) => {
  const companyIdQueries = Object.entries(buildCandidateConditions(now)).map(
    ([table, conditions]) =>
      database(table).where(conditions).select('companyId'),
  );
  return database('companies')
    .whereIn('id', database.union(companyIdQueries))
    .select('id', 'timeZone');
};

export const findReminderCandidates = (scope, recordType) =>
  findRecords(
    scope,
    recordType,
    buildCandidateConditions(scope.now)[recordType],
  );

/** @param {{ documentId: string, stage: string }} reminder */
export const isReminderSent = async (scope, reminder) =>
  Boolean(await selectRows(scope, 'sentReminders').where(reminder).first());

export const insertSentReminder = ({ database, company }, reminder) =>
  database('sentReminders').insert({ ...reminder, companyId: company.id });
