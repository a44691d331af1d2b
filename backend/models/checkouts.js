import { selectRows } from './records.js';

export const insertCheckout = async (write, fields) => {
  const [checkout] = await write
    .database('checkouts')
    .insert({ ...fields, companyId: write.company.id }, '*');
  return checkout;
};

/** Returns the updated rows. */
export const updateCheckouts = (scope, conditions, fields) =>
  selectRows(scope, 'checkouts').where(conditions).update(fields, '*');

/** Searches every company: webhooks and jobs learn theirs from the row. */
export const findCheckout = (database, conditions) =>
  database('checkouts').where(conditions).first();

/** Returns the stale checkouts, then the open ones, of every company. */
export const findUnclosedCheckouts = (database, conditions = {}) =>
  database('checkouts')
    .where(conditions)
    .whereNot({ status: 'closed' })
    .orderByRaw("status = 'open'");

export const findCheckoutsAwaitingRefund = database =>
  database('checkouts').whereIn(
    'paymentIntentId',
    database('refunds')
      .select('paymentIntentId')
      .where({ status: 'requested' }),
  );

/** Returns the scope of the company that `checkout` belongs to. */
export const getCheckoutScope = (database, checkout) => ({
  database,
  company: { id: checkout.companyId },
});
