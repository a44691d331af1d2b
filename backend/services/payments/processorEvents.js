import { findCheckout, findUnclosedCheckouts } from '../../models/checkouts.js';
import { findCompanyByPaymentAccount } from '../../models/companies.js';
import { applySession, synchronizeCheckout } from './cardPayments.js';
import { synchronizeDisputes } from './disputes.js';
import { disconnectAccount, refreshAccountStatus } from './paymentAccounts.js';
import { synchronizeRefunds } from './refunds.js';

const findSessionCheckout = ({ database }, { accountId, session }) =>
  findCheckout(database, { id: session.id, accountId });

/** A refund or dispute can be reported before the payment that it concerns. */
const findPaidCheckout = async (
  dependencies,
  { accountId, paymentIntentId },
) => {
  if (!paymentIntentId) {
    return null;
  }
  const { database } = dependencies;
  const recordedCheckout = await findCheckout(database, {
    accountId,
    paymentIntentId,
  });
  if (recordedCheckout) {
    return recordedCheckout;
  }
  for (const checkout of await findUnclosedCheckouts(database, { accountId })) {
    await synchronizeCheckout(dependencies, checkout);
  }
  return findCheckout(database, { accountId, paymentIntentId });
};

const findAccountCompany = ({ database }, { accountId }) =>
  findCompanyByPaymentAccount(database, accountId);

const HANDLERS_BY_TOPIC = {
  session: {
    findTarget: findSessionCheckout,
    applyEvent: ({ database }, checkout, { session }) =>
      applySession(database, checkout, session),
  },
  refund: { findTarget: findPaidCheckout, applyEvent: synchronizeRefunds },
  dispute: { findTarget: findPaidCheckout, applyEvent: synchronizeDisputes },
  account: {
    findTarget: findAccountCompany,
    applyEvent: (dependencies, company) =>
      refreshAccountStatus(dependencies, company.id),
  },
  deauthorization: {
    findTarget: findAccountCompany,
    applyEvent: disconnectAccount,
  },
};

/** Ignores an event about an account or a charge that this server did not create. */
export const applyProcessorEvent = async (dependencies, event) => {
  const { findTarget, applyEvent } = HANDLERS_BY_TOPIC[event.topic];
  const target = await findTarget(dependencies, event);
  if (target) {
    await applyEvent(dependencies, target, event);
  }
};
