import { pick } from 'es-toolkit';
import { companySchema } from '../../domain/accountSchemas.js';
import { validateInput } from '../../domain/fieldSchemas.js';
import { STARTER_PRICE_ITEMS } from '../../domain/starterPriceList.js';
import { ValidationError } from '../../domain/ValidationError.js';
import { insertCompany, updateCompany } from '../../models/companies.js';
import { assertOwnMedia } from '../../models/media.js';
import { insertRecords } from '../../models/records.js';
import { updateUser } from '../../models/users.js';
import { HttpError } from '../../utils/HttpError.js';
import { updateDraftTaxRates } from '../records/draftPricing.js';

const INITIAL_FIELDS = ['name', 'currency', 'taxRatePct', 'timeZone'];

const SETTINGS_FIELDS = [
  ...INITIAL_FIELDS,
  'logoUrl',
  'brandColor',
  'terms',
  'paymentInstructions',
  'email',
  'phone',
  'address',
  'remindersEnabled',
];

export const assertWithoutCompany = user => {
  if (user.companyId) {
    throw new HttpError(
      409,
      'already_member',
      'This account already belongs to a company.',
    );
  }
};

/** @param {object} write From runAccountWrite. */
export const registerCompany = async (write, input) => {
  const { database, user } = write;
  assertWithoutCompany(user);
  const company = await insertCompany(database, {
    ...validateInput(companySchema, pick(input, INITIAL_FIELDS)),
    email: user.email,
  });
  await updateUser(database, user.id, { companyId: company.id, role: 'owner' });
  await insertRecords({ ...write, company }, 'priceItems', STARTER_PRICE_ITEMS);
  return company;
};

export const changeCompanySettings = async (write, input) => {
  const settings = validateInput(companySchema, pick(input, SETTINGS_FIELDS));
  const { currency, taxRatePct, isCurrencyLocked } = write.company;
  if (isCurrencyLocked && settings.currency && settings.currency !== currency) {
    throw new ValidationError(
      'currency',
      'The currency cannot change once a proposal or invoice has been sent.',
    );
  }
  if (settings.logoUrl !== undefined && settings.logoUrl !== null) {
    await assertOwnMedia(write, settings.logoUrl, 'logoUrl');
  }
  const company = await updateCompany(write, settings);
  if (company.taxRatePct !== taxRatePct || company.currency !== currency) {
    await updateDraftTaxRates(write);
  }
  return company;
};
