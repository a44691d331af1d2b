import { pick } from 'es-toolkit';
import { formatNumber } from '../../domain/formatting.js';
import { LIMITS } from '../../domain/limits.js';
import { insertEmail } from '../../models/emails.js';
import { countHit } from '../../models/rateLimits.js';
import { getRecord, getToday } from '../../models/records.js';
import { findMembers } from '../../models/users.js';
import { HttpError } from '../../utils/HttpError.js';
import { buildInviteEmail } from '../../views/emails/accountEmails.js';
import { getDocumentType } from '../documents/documentTypes.js';
import { scheduleDelivery } from './deliverEmails.js';

const SENDER_FIELDS = [
  'name',
  'email',
  'phone',
  'address',
  'logoUrl',
  'brandColor',
];

/** The email commits or rolls back with `write`. */
const queueEmail = async (write, { sender = write.company, ...fields }) => {
  const emailId = await insertEmail(write, {
    ...fields,
    sender: pick(sender, SENDER_FIELDS),
  });
  await scheduleDelivery(write.database, emailId);
};

/** Counts one email, and returns whether it is within today's limit. */
const consumeDailyQuota = async write => {
  const { hitCount } = await countHit(
    write.database,
    `emails:${write.company.id}:${getToday(write)}`,
    { days: 2 },
  );
  return hitCount <= LIMITS.emailsPerDay;
};

const requireDailyQuota = async write => {
  if (!(await consumeDailyQuota(write))) {
    throw new HttpError(
      429,
      'email_limit_reached',
      `The limit is ${formatNumber(LIMITS.emailsPerDay)} emails a day. Try again tomorrow.`,
    );
  }
};

/** The branding is the document's, but replies go to the current address. */
const getDocumentSender = (write, document) => ({
  ...document.frozenDetails.company,
  email: write.company.email,
});

/** Queues the email whose outcome is the document's `deliveryStatus`. */
export const queueDocumentEmail = async (write, document, content) => {
  await requireDailyQuota(write);
  await queueEmail(write, {
    recipient: document.recipientEmail,
    sender: getDocumentSender(write, document),
    content,
    trackedDocument: {
      recordType: getDocumentType(document).recordType,
      id: document.id,
    },
  });
};

/**
 * Queues a confirmation, receipt or reminder about a frozen document.
 * @param {import('../../views/emails/renderEmail.js').EmailContent} content
 * @returns {Promise<boolean>} False with no address or past the daily limit.
 */
export const queueClientEmail = async (write, document, content) => {
  const recipient =
    document.recipientEmail ??
    (await getRecord(write, 'clients', document.clientId)).email;
  if (!recipient || !(await consumeDailyQuota(write))) {
    return false;
  }
  const sender = getDocumentSender(write, document);
  await queueEmail(write, { recipient, sender, content });
  return true;
};

/** Emails every owner, whatever the daily limit. */
export const queueOwnerEmail = async (write, content) => {
  for (const owner of await findMembers(write, { role: 'owner' })) {
    await queueEmail(write, { recipient: owner.email, content });
  }
};

export const queueInviteEmail = async (write, invite) => {
  await requireDailyQuota(write);
  await queueEmail(write, {
    recipient: invite.email,
    content: buildInviteEmail(write, invite),
  });
};
