import { convertToMajorUnits } from '../../domain/money.js';

const FAILED_REFUND_STATUSES = ['failed', 'canceled'];

export const readAccountStatus = ({ closed, configuration }) => {
  if (closed) {
    return 'not_connected';
  }
  const capability = configuration?.merchant?.capabilities?.card_payments;
  return capability?.status === 'active' ? 'connected' : 'needs_details';
};

export const readSession = session => ({
  id: session.id,
  url: session.url,
  status: session.status,
  isPaid: session.payment_status === 'paid',
  amount: convertToMajorUnits(session.amount_total ?? 0),
  paymentIntentId: session.payment_intent,
});

/** `refundId` is our own id, and is absent from a refund made in the dashboard. */
export const readRefund = refund => ({
  externalId: refund.id,
  refundId: refund.metadata?.refund_id,
  amount: convertToMajorUnits(refund.amount),
  status: FAILED_REFUND_STATUSES.includes(refund.status) ? 'failed' : 'issued',
});

export const readDispute = dispute => ({
  amount: convertToMajorUnits(dispute.amount),
  status: dispute.status,
});

/** Returns an event's `topic` and subject, or null for an unused event type. */
export const readEventSubject = ({ type, data: { object } }) => {
  if (type.startsWith('checkout.session.')) {
    return { topic: 'session', session: readSession(object) };
  }
  if (type === 'charge.refunded' || type.startsWith('refund.')) {
    return { topic: 'refund', paymentIntentId: object.payment_intent };
  }
  if (type.startsWith('charge.dispute.')) {
    return { topic: 'dispute', paymentIntentId: object.payment_intent };
  }
  if (type === 'account.application.deauthorized') {
    return { topic: 'deauthorization' };
  }
  return type === 'account.updated' ? { topic: 'account' } : null;
};
