import { addDays, getDateInZone } from './dates.js';
import { isAwaitingReply, isInvoiceOutstanding } from './statuses.js';

export const PROPOSAL_REMINDER_DAYS = 3;
export const INVOICE_REMINDER_DAYS = [0, 7, 14];

/** A reminder that could not go out on its day is dropped after this long. */
export const MAXIMUM_REMINDER_DELAY_DAYS = 6;

const listProposalReminders = (proposal, sentOn) => {
  const scheduledDate = addDays(sentOn, PROPOSAL_REMINDER_DAYS);
  const date =
    scheduledDate < proposal.validUntil ? scheduledDate : proposal.validUntil;
  return [{ stage: 'unanswered', date }];
};

const listInvoiceReminders = invoice =>
  INVOICE_REMINDER_DAYS.map(dayCount => ({
    stage: `due_plus_${dayCount}`,
    date: addDays(invoice.dueDate, dayCount),
  }));

const listReminders = (document, { sentOn, today }) => {
  if (document.validUntil) {
    return isAwaitingReply(document, today)
      ? listProposalReminders(document, sentOn)
      : [];
  }
  return isInvoiceOutstanding(document) ? listInvoiceReminders(document) : [];
};

/**
 * Returns the name of the reminder that a proposal or invoice is due for at the
 * instant `now`, if any. None falls on or before the day it was last sent.
 */
export const findReminderStage = (document, { timeZone, now }) => {
  if (!document.remindersEnabled || !document.sentAt) {
    return undefined;
  }
  const sentOn = getDateInZone(timeZone, document.sentAt);
  const today = getDateInZone(timeZone, now);
  return listReminders(document, { sentOn, today }).find(
    ({ date }) =>
      sentOn < date &&
      date <= today &&
      today <= addDays(date, MAXIMUM_REMINDER_DELAY_DAYS),
  )?.stage;
};
