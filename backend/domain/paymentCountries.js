const COUNTRY_NAMES = {
  US: 'United States',
  CA: 'Canada',
  AU: 'Australia',
  NZ: 'New Zealand',
  GB: 'United Kingdom',
  IE: 'Ireland',
  AT: 'Austria',
  BE: 'Belgium',
  BR: 'Brazil',
  BG: 'Bulgaria',
  HR: 'Croatia',
  CY: 'Cyprus',
  CZ: 'Czechia',
  DK: 'Denmark',
  EE: 'Estonia',
  FI: 'Finland',
  FR: 'France',
  DE: 'Germany',
  GI: 'Gibraltar',
  GR: 'Greece',
  HK: 'Hong Kong',
  HU: 'Hungary',
  IT: 'Italy',
  LV: 'Latvia',
  LI: 'Liechtenstein',
  LT: 'Lithuania',
  LU: 'Luxembourg',
  MY: 'Malaysia',
  MT: 'Malta',
  MX: 'Mexico',
  NL: 'Netherlands',
  NO: 'Norway',
  PL: 'Poland',
  PT: 'Portugal',
  RO: 'Romania',
  SG: 'Singapore',
  SK: 'Slovakia',
  SI: 'Slovenia',
  ES: 'Spain',
  SE: 'Sweden',
  CH: 'Switzerland',
  TH: 'Thailand',
  AE: 'United Arab Emirates',
};

/**
 * The countries in which any business can open a Stripe account, except Japan,
 * whose currency is not in CURRENCY_CODES.
 */
export const COUNTRY_OPTIONS = Object.entries(COUNTRY_NAMES).map(
  ([value, label]) => ({ value, label }),
);

/** A national currency's code starts with its country's. Otherwise returns ''. */
export const getCurrencyCountry = currency => {
  const country = currency.slice(0, 2);
  return COUNTRY_NAMES[country] ? country : '';
};
