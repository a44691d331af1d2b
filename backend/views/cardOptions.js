import { findChargeRefusal, getChargeAmount } from '../domain/cardCharges.js';
import { formatMoney } from '../domain/formatting.js';

const REFUSAL_TEXTS = {
  amount_too_small: 'The balance is too small to pay by card.',
  amount_too_large: 'The balance is too large to pay by card.',
};

const listCharges = invoice => {
  const deposit = getChargeAmount(invoice, 'deposit');
  const balance = getChargeAmount(invoice, 'balance');
  if (deposit === 0 || deposit === balance) {
    return [{ portion: 'balance', amount: balance, labelSuffix: 'by card' }];
  }
  return [
    { portion: 'deposit', amount: deposit, labelSuffix: 'deposit' },
    { portion: 'balance', amount: balance, labelSuffix: 'in full' },
  ];
};

/**
 * Returns a button for each part of an outstanding invoice that a card can pay,
 * and `cardRefusal`, which says why the balance has none.
 */
export const buildCardOptions = invoice => {
  const { balance, currency } = invoice;
  return {
    payButtons: listCharges(invoice)
      .filter(({ amount }) => !findChargeRefusal(amount, currency))
      .map(({ portion, amount, labelSuffix }) => ({
        portion,
        label: `Pay ${formatMoney(amount, currency)} ${labelSuffix}`,
      })),
    cardRefusal: REFUSAL_TEXTS[findChargeRefusal(balance, currency)],
  };
};
