/** The numbers that have the same outcomes in Stripe's test mode. */
export const TEST_CARDS = {
  approved: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
  disputed: '4000 0000 0000 0259',
};

const removeSeparators = cardNumber => cardNumber.replace(/\D/g, '');

/** Returns the key of TEST_CARDS, or undefined for any other number. */
export const findCardOutcome = (cardNumber = '') =>
  Object.keys(TEST_CARDS).find(
    outcome =>
      removeSeparators(TEST_CARDS[outcome]) === removeSeparators(cardNumber),
  );
