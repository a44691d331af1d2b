import { object, string } from 'yup';
import { CURRENCY_CODES } from './currencies.js';
import { isValidTimeZone } from './dates.js';
import {
  createNumberSchema,
  createOptionalTextSchema,
  createTextSchema,
  optionalEmailSchema,
} from './fieldSchemas.js';

const emailSchema = optionalEmailSchema.required('Enter your email.');
const passwordSchema = string().required('Enter your password.');
const displayNameSchema = createTextSchema(200).required('Enter your name.');
const newPasswordSchema = string()
  .required('Use at least 8 characters.')
  .min(8, 'Use at least 8 characters.')
  .max(200, 'Use at most 200 characters.');

export const signInSchema = object({
  email: emailSchema,
  password: passwordSchema,
});

export const signUpSchema = object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const passwordResetRequestSchema = object({ email: emailSchema });

export const passwordResetSchema = object({ password: newPasswordSchema });

export const passwordChangeSchema = object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export const accountSchema = object({ displayName: displayNameSchema });

export const accountDeletionSchema = object({ password: passwordSchema });

export const inviteSchema = object({ email: optionalEmailSchema });

export const inviteAcceptanceSchema = object({
  inviteCode: createTextSchema(64).required('Enter your invite code.'),
});

/** Every field may be absent, since a PATCH carries only the changed ones. */
export const companySchema = object({
  name: createTextSchema(200).min(1, 'Enter your company name.'),
  currency: string()
    .uppercase()
    .oneOf(CURRENCY_CODES, 'Choose a currency that has two decimal places.'),
  taxRatePct: createNumberSchema({ maximum: 30 }).nonNullable(
    'Enter a tax rate, or 0.',
  ),
  timeZone: string().test(
    'timeZone',
    'Choose a time zone such as America/Chicago.',
    timeZone => timeZone === undefined || isValidTimeZone(timeZone),
  ),
  brandColor: string()
    .trim()
    .matches(/^#[0-9A-F]{6}$/i, 'Enter a color like #1E3A5F.'),
  terms: createTextSchema(20_000),
  paymentInstructions: createTextSchema(2_000),
  email: optionalEmailSchema,
  phone: createOptionalTextSchema(50),
  address: createOptionalTextSchema(500),
});
