/** By the `notice` query parameter, with which a card checkout returns. */
const CHECKOUT_NOTICES = {
  payment_pending: {
    tone: 'neutral',
    heading: 'We are confirming your payment',
    text: 'There is no need to pay again. Reload this page in a minute.',
  },
  payment_canceled: {
    tone: 'neutral',
    heading: 'Payment canceled',
    text: 'Your card was not charged.',
  },
  card_unavailable: {
    tone: 'error',
    heading: 'Card payments are unavailable',
    text: 'Your card was not charged. Try again in a few minutes, or pay another way.',
  },
  amount_too_small: {
    tone: 'warning',
    heading: 'This amount is too small to pay by card',
    text: 'Please pay another way.',
  },
  amount_too_large: {
    tone: 'warning',
    heading: 'This amount is too large to pay by card',
    text: 'Please pay another way.',
  },
};

/** The invoice's own state comes first, since a URL can be stale or edited. */
export const buildInvoiceNotice = (invoice, noticeCode) => {
  const companyName = invoice.frozenDetails.company.name;
  if (invoice.status === 'void') {
    return {
      tone: 'neutral',
      heading: 'This invoice is void',
      text: `${companyName} canceled it, so there is nothing to pay here.`,
    };
  }
  if (invoice.status === 'paid') {
    return {
      tone: 'success',
      heading: 'Paid in full',
      text: 'Thank you! Nothing more is due on this invoice.',
    };
  }
  if (noticeCode === 'payment_received' && invoice.amountPaid > 0) {
    return {
      tone: 'success',
      heading: 'Payment received',
      text: 'Thank you! The balance shown here includes it.',
    };
  }
  if (Object.hasOwn(CHECKOUT_NOTICES, noticeCode)) {
    return CHECKOUT_NOTICES[noticeCode];
  }
  if (!invoice.dueDate && invoice.amountPaid === 0) {
    return {
      tone: 'success',
      heading: 'Proposal accepted',
      text: 'Thank you! The last step is your deposit.',
    };
  }
  return null;
};
