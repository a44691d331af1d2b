import { readAccountStatus } from './readObjects.js';

export const createAccountCalls = stripe => ({
  /** Returns the new account's id. */
  createAccount: async ({ name, email, country }) => {
    const account = await stripe.v2.core.accounts.create({
      contact_email: email,
      display_name: name,
      identity: { country },
      dashboard: 'full',
      defaults: {
        responsibilities: {
          fees_collector: 'stripe',
          losses_collector: 'stripe',
        },
      },
      configuration: {
        merchant: { capabilities: { card_payments: { requested: true } } },
      },
    });
    return account.id;
  },

  getAccountStatus: async accountId =>
    readAccountStatus(
      await stripe.v2.core.accounts.retrieve(accountId, {
        include: ['configuration.merchant'],
      }),
    ),

  createOnboardingUrl: async (accountId, { refreshUrl, returnUrl }) => {
    const link = await stripe.v2.core.accountLinks.create({
      account: accountId,
      use_case: {
        type: 'account_onboarding',
        account_onboarding: { refresh_url: refreshUrl, return_url: returnUrl },
      },
    });
    return link.url;
  },
});
