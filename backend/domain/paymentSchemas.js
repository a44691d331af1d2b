import { object, string } from 'yup';
import {
  createNumberSchema,
  createOptionalTextSchema,
  createTextSchema,
} from './fieldSchemas.js';
import { formatDate, formatMoney } from './formatting.js';
import { COUNTRY_OPTIONS } from './paymentCountries.js';
import { getInvoiceBalance } from './statuses.js';

export const EARLIEST_PAYMENT_DATE = '2000-01-01';

const createAmountSchema = invoice => {
  const balance = Math.max(getInvoiceBalance(invoice), 0);
  return createNumberSchema({ decimalCount: 2 })
    .moreThan(0, 'Enter an amount above 0.')
    .max(
      balance,
      balance > 0
        ? `That is more than the ${formatMoney(balance, invoice.currency)} still owed.`
        : 'This invoice is already paid in full.',
    )
    .required('Enter the amount.');
};

/** `today` is the `YYYY-MM-DD` date in the company's time zone. */
export const createPaymentSchema = (invoice, today) =>
  object({
    amount: createAmountSchema(invoice),
    reference: createOptionalTextSchema(100),
    paidOn: string()
      .default(today)
      .test('latest', 'Choose today or an earlier day.', date => date <= today)
      .test(
        'earliest',
        `Choose ${formatDate(EARLIEST_PAYMENT_DATE)} or a later day.`,
        date => date >= EARLIEST_PAYMENT_DATE,
      ),
  });

export const reversalSchema = object({
  reason: createTextSchema(500).required('Enter a reason.'),
});

export const onboardingSchema = object({
  country: string()
    .uppercase()
    .oneOf(
      COUNTRY_OPTIONS.map(({ value }) => value),
      'Choose a country.',
    )
    .default('US'),
});
