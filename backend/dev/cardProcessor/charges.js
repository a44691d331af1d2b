import { sumBy } from 'es-toolkit';
import { createObjectId, getEpochSeconds } from './store.js';
import { StripeApiError } from './StripeApiError.js';

/** Refunds and disputes. Amounts are in minor units. */
export const createCharges = ({ store, webhooks }) => {
  const listRefunds = paymentIntentId =>
    store.listObjects({ object: 'refund', payment_intent: paymentIntentId });

  const listDisputes = paymentIntentId =>
    store.listObjects({ object: 'dispute', payment_intent: paymentIntentId });

  const getCharge = (accountId, paymentIntentId) => {
    const [session] = store.listObjects({
      object: 'checkout.session',
      payment_intent: paymentIntentId,
    });
    const { amount_total, currency } = store.getEntry(
      session?.id,
      accountId,
    ).object;
    const refundedAmount = sumBy(listRefunds(paymentIntentId), refund =>
      refund.status === 'failed' ? 0 : refund.amount,
    );
    return {
      id: paymentIntentId.replace('pi_', 'ch_'),
      object: 'charge',
      amount: amount_total,
      amount_refunded: refundedAmount,
      currency,
      payment_intent: paymentIntentId,
      refunded: refundedAmount === amount_total,
    };
  };

  const saveChargeObject = (accountId, charge, fields) =>
    store.saveEntry({
      accountId,
      object: {
        ...fields,
        charge: charge.id,
        created: getEpochSeconds(),
        currency: charge.currency,
        payment_intent: charge.payment_intent,
      },
    });

  const updateAndNotify = (id, eventType, fields) =>
    webhooks.queueEvent(
      eventType,
      store.getEntry(id).accountId,
      store.updateObject(id, fields),
    );

  return {
    listRefunds,
    listDisputes,
    getCharge,

    createRefund: (accountId, { payment_intent, amount, metadata = {} }) => {
      const charge = getCharge(accountId, payment_intent);
      const remainingAmount = charge.amount - charge.amount_refunded;
      if (charge.refunded) {
        throw new StripeApiError(
          400,
          'charge_already_refunded',
          `Charge ${charge.id} has already been refunded.`,
        );
      }
      if (amount > remainingAmount) {
        throw new StripeApiError(
          400,
          'amount_too_large',
          `amount must be at most ${remainingAmount}, received ${amount}.`,
        );
      }
      const refund = saveChargeObject(accountId, charge, {
        id: createObjectId('re'),
        object: 'refund',
        amount: amount ?? remainingAmount,
        metadata,
        status: 'succeeded',
      });
      webhooks.queueEvent('refund.created', accountId, refund);
      webhooks.queueEvent(
        'charge.refunded',
        accountId,
        getCharge(accountId, payment_intent),
      );
      return refund;
    },

    failRefund: id =>
      updateAndNotify(id, 'refund.failed', {
        status: 'failed',
        failure_reason: 'expired_or_canceled_card',
      }),

    createDispute: (accountId, paymentIntentId, amount) => {
      const charge = getCharge(accountId, paymentIntentId);
      const dispute = saveChargeObject(accountId, charge, {
        id: createObjectId('du'),
        object: 'dispute',
        amount: amount ?? charge.amount,
        livemode: false,
        reason: 'fraudulent',
        status: 'needs_response',
      });
      webhooks.queueEvent('charge.dispute.created', accountId, dispute);
      return dispute;
    },

    /** @param {'won' | 'lost' | 'warning_closed'} status */
    closeDispute: (id, status) =>
      updateAndNotify(id, 'charge.dispute.closed', { status }),
  };
};
