import { formatMoney } from '../../domain/formatting.js';
import { HttpError } from '../../utils/HttpError.js';

export const assertVersion = (current, version) => {
  if (current.version !== version) {
    throw new HttpError(
      409,
      'version_conflict',
      'Someone else changed this in the meantime.',
      { current },
    );
  }
};

/** Catches a send that is repeated after its response was lost. */
const assertNotSentSince = (current, expectedSentAt) => {
  if (expectedSentAt === undefined || !current.sentAt) {
    return;
  }
  if (Date.parse(current.sentAt) !== Date.parse(expectedSentAt)) {
    throw new HttpError(
      409,
      'already_sent',
      `This was already sent to ${current.recipientEmail}.`,
      { current },
    );
  }
};

/** Compares a document with what the user saw before choosing to send it. */
export const assertMatchesPreview = (
  current,
  { version, expectedTotal, expectedSentAt },
) => {
  assertNotSentSince(current, expectedSentAt);
  assertVersion(current, version);
  if (current.total !== expectedTotal) {
    throw new HttpError(
      409,
      'total_changed',
      `The total is now ${formatMoney(current.total, current.currency)}. Check it before you send.`,
      { current },
    );
  }
};

/** Catches a payment that is entered again after its response was lost. */
export const assertExpectedBalance = (current, { expectedBalance }) => {
  if (expectedBalance !== undefined && current.balance !== expectedBalance) {
    throw new HttpError(
      409,
      'balance_changed',
      `The balance is now ${formatMoney(current.balance, current.currency)}. Check the payments before you record another.`,
      { current },
    );
  }
};

export const assertDraft = current => {
  if (current.status !== 'draft') {
    throw new HttpError(
      409,
      'document_frozen',
      `${current.number} is no longer a draft, so it cannot be changed.`,
      { current },
    );
  }
};

/** @param {number} documentCount The property's proposals and invoices. */
export const assertPropertyUnused = documentCount => {
  if (documentCount > 0) {
    throw new HttpError(
      409,
      'property_in_use',
      'This property has estimates or invoices, so it cannot be removed.',
    );
  }
};
