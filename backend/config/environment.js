import { ConfigurationError } from './ConfigurationError.js';

const MINIMUM_SECRET_LENGTH = 16;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'fatal', 'silent'];
const URL_SCHEMES = {
  DATABASE_URL: ['postgresql', 'postgres'],
  PUBLIC_URL: ['https', 'http'],
  SMTP_URL: ['smtps', 'smtp'],
};

/** The message leaves out `text`, which can hold a password. */
const assertUrl = (name, text, schemes) => {
  const prefixes = schemes.map(scheme => `${scheme}://`);
  if (
    !URL.canParse(text) ||
    !prefixes.some(prefix => text.startsWith(prefix))
  ) {
    throw new ConfigurationError(
      `${name} must be a valid URL that starts with ${prefixes.join(' or ')}.`,
    );
  }
};

export const readRequiredVariable = (environment, name) => {
  if (!environment[name]) {
    throw new ConfigurationError(
      `The environment variable ${name} is not set.`,
    );
  }
  if (name in URL_SCHEMES) {
    assertUrl(name, environment[name], URL_SCHEMES[name]);
  }
  return environment[name];
};

const parseInteger = (name, text) => {
  if (!/^\d+$/.test(text)) {
    throw new ConfigurationError(
      `${name} must be an integer, received "${text}".`,
    );
  }
  return Number(text);
};

export const readConfig = environment => {
  const readRequired = name => readRequiredVariable(environment, name);
  const config = {
    databaseUrl: readRequired('DATABASE_URL'),
    host: readRequired('HOST'),
    port: parseInteger('PORT', readRequired('PORT')),
    publicUrl: readRequired('PUBLIC_URL').replace(/\/+$/, ''),
    signingSecret: readRequired('SIGNING_SECRET'),
    smtpUrl: readRequired('SMTP_URL'),
    mailFrom: readRequired('MAIL_FROM'),
    mediaDirectory: readRequired('MEDIA_DIRECTORY'),
    imageryUrlTemplate: environment.IMAGERY_URL_TEMPLATE,
    imageryCredit: environment.IMAGERY_CREDIT,
    imageryMaximumZoom: parseInteger(
      'IMAGERY_MAX_ZOOM',
      environment.IMAGERY_MAX_ZOOM || '19',
    ),
    chromiumPath: environment.CHROMIUM_PATH,
    stripeSecretKey: environment.STRIPE_SECRET_KEY,
    stripeWebhookSecret:
      environment.STRIPE_SECRET_KEY && readRequired('STRIPE_WEBHOOK_SECRET'),
    proxyCount: parseInteger('PROXY_COUNT', environment.PROXY_COUNT || '0'),
    logLevel: environment.LOG_LEVEL || 'info',
  };
  if (config.signingSecret.length < MINIMUM_SECRET_LENGTH) {
    throw new ConfigurationError(
      `SIGNING_SECRET must have at least ${MINIMUM_SECRET_LENGTH} characters.`,
    );
  }
  if (!LOG_LEVELS.includes(config.logLevel)) {
    throw new ConfigurationError(
      `LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}, received "${config.logLevel}".`,
    );
  }
  return config;
};
