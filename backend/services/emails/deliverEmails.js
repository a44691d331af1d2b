import { retry } from 'es-toolkit';
import { isDatabaseUnavailable } from '../../config/isDatabaseUnavailable.js';
import { isPermanentRejection } from '../../integrations/mailer.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import {
  claimEmail,
  deleteEmail,
  findDueEmailIds,
  markEmailSent,
  postponeEmail,
} from '../../models/emails.js';
import { findRecord, updateRecord } from '../../models/records.js';
import { getInstantAfter } from '../../utils/instants.js';
import { renderEmail } from '../../views/emails/renderEmail.js';
import { runCompanyWrite } from '../companyWrite.js';
import { addDocumentEntry } from '../documents/documentTimeline.js';
import { formatDocumentTitle } from '../documents/documentTypes.js';

// Longer than the mailer's timeouts, so that a live attempt is not repeated.
const LEASE_SECONDS = 90;
const MAXIMUM_RETRY_DELAY_SECONDS = 300;
const RETRY_PERIOD_HOURS = 48;
// An email that was sent but not recorded goes out again when its lease expires.
const RECORDING_RETRY_OPTIONS = {
  retries: 30,
  delay: 2_000,
  shouldRetry: isDatabaseUnavailable,
};

export const scheduleDelivery = (database, emailId, runAt) =>
  enqueueJob(
    database,
    'deliverEmail',
    { emailId },
    { runAt, jobKey: `email:${emailId}` },
  );

const updateDeliveryStatus = async (write, email, deliveryStatus) => {
  const { recordType, id } = email.trackedDocument;
  const document = await findRecord(write, recordType, id);
  if (document?.recipientEmail === email.recipient) {
    await updateRecord(write, recordType, id, { deliveryStatus });
  }
  if (document && deliveryStatus === 'failed') {
    await addDocumentEntry(write, document, {
      event: 'delivery_failed',
      text: `${formatDocumentTitle(document)} could not be delivered to ${email.recipient}`,
    });
  }
};

const finishDelivery = async (database, email, deliveryStatus) => {
  if (!email.trackedDocument) {
    await deleteEmail(database, email.id);
    return;
  }
  const scope = { database, company: { id: email.companyId } };
  await runCompanyWrite(scope, async write => {
    await deleteEmail(write.database, email.id);
    await updateDeliveryStatus(write, email, deliveryStatus);
  });
};

/**
 * A process that dies before the first statement commits repeats the email, so
 * that statement does not wait for the company lock.
 */
const recordSentEmail = async (database, email) => {
  await markEmailSent(database, email.id);
  await finishDelivery(database, email, 'sent');
};

const handleFailedAttempt = async ({ database, logger }, email, error) => {
  logger.warn({ err: error, emailId: email.id }, 'Email attempt failed');
  const isRetryPeriodOver =
    email.createdAt < getInstantAfter({ hours: -RETRY_PERIOD_HOURS });
  if (isPermanentRejection(error) || isRetryPeriodOver) {
    await finishDelivery(database, email, 'failed');
    return;
  }
  const nextAttemptAt = getInstantAfter({
    seconds: Math.min(2 ** email.attemptCount, MAXIMUM_RETRY_DELAY_SECONDS),
  });
  await postponeEmail(database, email.id, nextAttemptAt);
  await scheduleDelivery(database, email.id, nextAttemptAt);
};

/** A task that makes one attempt to deliver a queued email. */
export const deliverEmail = async (dependencies, { emailId }) => {
  const { database, mailer } = dependencies;
  const leaseExpiresAt = getInstantAfter({ seconds: LEASE_SECONDS });
  const email = await claimEmail(database, emailId, leaseExpiresAt);
  if (!email) {
    return;
  }
  if (!email.sentAt) {
    try {
      const message = await renderEmail(dependencies, email);
      await mailer.sendMail({ ...message, id: email.id });
    } catch (error) {
      await handleFailedAttempt(dependencies, email, error);
      return;
    }
  }
  await retry(() => recordSentEmail(database, email), RECORDING_RETRY_OPTIONS);
};

/**
 * A task that runs every minute and recovers the emails whose lease expired,
 * because their process was killed or lost the database.
 */
export const requeueEmails = async ({ database }) => {
  for (const emailId of await findDueEmailIds(database)) {
    await scheduleDelivery(database, emailId);
  }
};
