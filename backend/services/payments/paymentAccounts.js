import { validateInput } from '../../domain/fieldSchemas.js';
import { onboardingSchema } from '../../domain/paymentSchemas.js';
import { catchRefusal } from '../../integrations/stripe/ProcessorError.js';
import { findCompany, updateCompany } from '../../models/companies.js';
import { getInstantAfter } from '../../utils/instants.js';
import { createSignedToken, readSignedToken } from '../../utils/tokens.js';
import { buildDisconnectionNotice } from '../../views/emails/paymentEmails.js';
import { runCompanyWrite } from '../companyWrite.js';
import { queueOwnerEmail } from '../emails/queueEmails.js';

const REFRESH_TOKEN_LIFETIME = { hours: 1 };

const getSigner = config => ({
  secret: config.signingSecret,
  purpose: 'onboarding',
});

/** Runs `operation` unless the account changed since `company` was read. */
const writeIfSameAccount = (database, company, operation) =>
  runCompanyWrite({ database, company }, async write => {
    if (write.company.paymentAccountId === company.paymentAccountId) {
      await operation(write);
    }
    return write.company;
  });

/** Stores the status that the processor reports, and returns the company. */
export const refreshAccountStatus = async (
  { database, paymentGateway },
  companyId,
) => {
  const company = await findCompany(database, companyId);
  if (!company.paymentAccountId) {
    return company;
  }
  const paymentAccountStatus =
    (await catchRefusal(
      paymentGateway.getAccountStatus(company.paymentAccountId),
    )) ?? 'not_connected';
  if (paymentAccountStatus === company.paymentAccountStatus) {
    return company;
  }
  return writeIfSameAccount(database, company, write =>
    updateCompany(write, { paymentAccountStatus }),
  );
};

export const disconnectAccount = ({ database }, company) =>
  writeIfSameAccount(database, company, async write => {
    await updateCompany(write, {
      paymentAccountId: null,
      paymentAccountStatus: 'not_connected',
    });
    await queueOwnerEmail(write, buildDisconnectionNotice());
  });

const findOrCreateAccountId = async (dependencies, scope, country) => {
  const company = await refreshAccountStatus(dependencies, scope.company.id);
  if (company.paymentAccountStatus !== 'not_connected') {
    return company.paymentAccountId;
  }
  const createdId = await dependencies.paymentGateway.createAccount({
    name: company.name,
    email: scope.user.email,
    country,
  });
  const { paymentAccountId } = await writeIfSameAccount(
    scope.database,
    company,
    write =>
      updateCompany(write, {
        paymentAccountId: createdId,
        paymentAccountStatus: 'needs_details',
      }),
  );
  return paymentAccountId;
};

const createOnboardingUrl = ({ config, paymentGateway }, accountId, token) =>
  paymentGateway.createOnboardingUrl(accountId, {
    refreshUrl: `${config.publicUrl}/payment-account/refresh/${token}`,
    returnUrl: `${config.publicUrl}/payment-account/return`,
  });

/** Returns the single-use URL of the processor's onboarding. */
export const startOnboarding = async (dependencies, scope, input = {}) => {
  const { country } = validateInput(onboardingSchema, input);
  const accountId = await findOrCreateAccountId(dependencies, scope, country);
  const token = createSignedToken(getSigner(dependencies.config), {
    subject: accountId,
    expiresAt: getInstantAfter(REFRESH_TOKEN_LIFETIME),
  });
  return createOnboardingUrl(dependencies, accountId, token);
};

/** Returns a new onboarding URL, or null if `token` is forged or expired. */
export const resumeOnboarding = async (dependencies, token) => {
  const accountId = readSignedToken(getSigner(dependencies.config), token);
  return accountId && createOnboardingUrl(dependencies, accountId, token);
};
