import { DateTime } from 'luxon';
import { formatDocumentNumber } from '../../domain/formatting.js';
import { findReminderStage } from '../../domain/reminders.js';
import { findRecord } from '../../models/records.js';
import {
  findCompaniesToRemind,
  findReminderCandidates,
  insertSentReminder,
  isReminderSent,
} from '../../models/reminders.js';
import { getCurrentInstant } from '../../utils/instants.js';
import {
  buildInvoiceReminder,
  buildProposalReminder,
} from '../../views/emails/documentEmails.js';
import { runCompanyWrite } from '../companyWrite.js';
import { queueClientEmail } from '../emails/queueEmails.js';
import { addDocumentEntry } from './documentTimeline.js';

const DAYTIME_START_HOUR = 9;
const DAYTIME_END_HOUR = 17;

const EMAIL_BUILDERS = {
  proposals: buildProposalReminder,
  invoices: buildInvoiceReminder,
};

const isDaytime = ({ timeZone }, now) => {
  const { hour } = DateTime.fromISO(now, { zone: timeZone });
  return hour >= DAYTIME_START_HOUR && hour < DAYTIME_END_HOUR;
};

const findUnsentReminder = async (scope, document) => {
  const stage = findReminderStage(document, {
    timeZone: scope.company.timeZone,
    now: scope.now,
  });
  if (!stage || document.deliveryStatus === 'failed') {
    return null;
  }
  const reminder = { documentId: document.id, stage };
  return (await isReminderSent(scope, reminder)) ? null : reminder;
};

/** Checks again under the lock, after any answer, payment or other process. */
const sendReminder = async (write, recordType, documentId) => {
  const document = await findRecord(write, recordType, documentId);
  const reminder = document && (await findUnsentReminder(write, document));
  if (!reminder) {
    return;
  }
  const content = EMAIL_BUILDERS[recordType](document);
  if (await queueClientEmail(write, document, content)) {
    await insertSentReminder(write, reminder);
    await addDocumentEntry(write, document, {
      event: 'reminder_sent',
      text: `Reminder sent for ${formatDocumentNumber(document)}`,
    });
  }
};

const sendCompanyReminders = async scope => {
  for (const recordType of Object.keys(EMAIL_BUILDERS)) {
    for (const document of await findReminderCandidates(scope, recordType)) {
      if (await findUnsentReminder(scope, document)) {
        await runCompanyWrite(scope, write =>
          sendReminder(write, recordType, document.id),
        );
      }
    }
  }
};

/** An hourly task that queues the due reminders of companies in daytime. */
export const sendReminders = async ({ database, logger }) => {
  const now = getCurrentInstant();
  for (const company of await findCompaniesToRemind(database, now)) {
    if (isDaytime(company, now)) {
      await sendCompanyReminders({ database, company, now }).catch(error =>
        logger.error({ err: error, companyId: company.id }, 'Reminders failed'),
      );
    }
  }
};
