export const findCompanyByPaymentAccount = (database, paymentAccountId) =>
  database('companies').where({ paymentAccountId }).first();
