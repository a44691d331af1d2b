import { getCurrentInstant, getInstantAfter } from '../../utils/instants.js';
import { createObjectId } from './store.js';
import { StripeApiError } from './StripeApiError.js';

const LINK_LIFETIME = { minutes: 10 };

const buildConfiguration = status => ({
  merchant: {
    applied: true,
    capabilities: { card_payments: { status, status_details: [] } },
  },
});

export const createAccounts = ({ store, webhooks, url }) => {
  const linksByToken = new Map();

  const getAccount = accountId => {
    const entry = store.findEntry(accountId);
    if (!entry || entry.isDeauthorized) {
      throw new StripeApiError(
        403,
        'account_invalid',
        `The provided key does not have access to account '${accountId}'.`,
      );
    }
    return entry.object;
  };

  return {
    getAccount,

    createAccount: (parameters, capabilityStatus = 'restricted') =>
      store.saveEntry({
        object: {
          id: createObjectId('acct'),
          object: 'v2.core.account',
          applied_configurations: ['merchant'],
          closed: false,
          configuration: buildConfiguration(capabilityStatus),
          contact_email: parameters.contact_email,
          created: getCurrentInstant(),
          dashboard: parameters.dashboard,
          display_name: parameters.display_name,
          livemode: false,
        },
      }),

    createLink: ({ account, use_case }) => {
      const token = createObjectId('link');
      linksByToken.set(token, {
        object: 'v2.core.account_link',
        account: getAccount(account).id,
        created: getCurrentInstant(),
        expires_at: getInstantAfter(LINK_LIFETIME),
        livemode: false,
        url: `${url}/onboarding/${token}`,
        use_case,
      });
      return linksByToken.get(token);
    },

    findLink: token => linksByToken.get(token),

    /** @param {'active' | 'pending' | 'restricted'} status */
    setCapabilityStatus: (accountId, status) => {
      store.updateObject(accountId, {
        configuration: buildConfiguration(status),
      });
      webhooks.queueEvent('account.updated', accountId, {
        id: accountId,
        object: 'account',
        charges_enabled: status === 'active',
      });
    },

    deauthorizeAccount: accountId => {
      store.saveEntry({ ...store.getEntry(accountId), isDeauthorized: true });
      webhooks.queueEvent('account.application.deauthorized', accountId, {
        id: createObjectId('ca'),
        object: 'application',
        name: 'Yardmark',
      });
    },
  };
};
