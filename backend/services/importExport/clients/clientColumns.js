import { defineColumn } from '../columnRules.js';

// The patterns cover Yardmark, Jobber, QuickBooks, Yardbook, Google Contacts and
// the usual headers of a handmade spreadsheet.
const OWNER = '(?:customer|client|contact|main|primary)?';
const NUMBER = '(?:s|no|numbers?)?';

const ADDRESS_KINDS = [
  { kind: 'general', label: 'Address', prefix: '(?:home|customer|client)?' },
  {
    kind: 'billing',
    label: 'Billing address',
    prefix: '(?:billing|billto|bill|mailing)',
  },
  {
    kind: 'service',
    label: 'Property',
    prefix: '(?:service|property|site|jobsite|job)',
  },
  { kind: 'shipping', label: 'Property', prefix: '(?:shipping|shipto|ship)' },
];

const ADDRESS_PART_PATTERNS = {
  street: '(?:(?:street)?address|street)(?:line)?1?|address1?street',
  secondLine: '(?:(?:street)?address|street)(?:line)?2|address1extendedaddress',
  city: '(?:address1?)?(?:city|town)',
  region: '(?:address1?)?(?:state|province|stateprovince|region)',
  postcode: '(?:address1?)?(?:zip|zipcode|postcode|postalcode|zippostalcode)',
  formatted: 'address1formatted|fulladdress',
};

// QuickBooks Desktop has a column for each line of a mailing label.
export const LABEL_LINE_NUMBERS = [1, 2, 3, 4, 5];

export const CLIENT_COLUMNS = [
  defineColumn('recordId', 'Client ID', 'yardmarkid'),
  defineColumn('jobberId', 'Client ID', 'jid'),
  defineColumn(
    'name',
    'Name',
    '(?:customer|client)(?:display|full)?(?:name)?|displayname',
  ),
  defineColumn('name', 'Name', 'name'),
  defineColumn(
    'companyName',
    'Name',
    '(?:company|business|organization1?)(?:name)?',
  ),
  defineColumn('contactName', 'Name', 'fullname|(?:primary)?contact(?:name)?'),
  defineColumn('firstName', 'Name', `${OWNER}(?:first|firstname|givenname)`),
  defineColumn(
    'lastName',
    'Name',
    `${OWNER}(?:last|lastname|familyname|surname)`,
  ),
  defineColumn('email', 'Email', `${OWNER}email(?:s|address|1|1value)?`),
  defineColumn(
    'phone',
    'Phone',
    `${OWNER}(?:phone|telephone|tel)${NUMBER}|phone1(?:value)?`,
  ),
  defineColumn(
    'mobilePhone',
    'Phone',
    `(?:mobile|cell)(?:phone)?${NUMBER}|phone2(?:value)?`,
  ),
  defineColumn('homePhone', 'Phone', `homephone${NUMBER}`),
  defineColumn('workPhone', 'Phone', `(?:work|business)phone${NUMBER}`),
  defineColumn('otherPhone', 'Phone', `(?:other|alt)phone${NUMBER}`),
  defineColumn('notes', 'Notes', 'notes?|comments?'),
  defineColumn('isTaxExempt', 'Tax exempt', '(?:is)?taxexempt'),
  defineColumn('lat', 'Location', 'lat|latitude'),
  defineColumn('lng', 'Location', 'lng|lon|longitude'),
  ...ADDRESS_KINDS.flatMap(({ kind, label, prefix }) =>
    Object.entries(ADDRESS_PART_PATTERNS).map(([part, pattern]) =>
      defineColumn(`${kind}.${part}`, label, `${prefix}(?:${pattern})`),
    ),
  ),
  ...LABEL_LINE_NUMBERS.flatMap(number => [
    defineColumn(`billing.line${number}`, 'Billing address', `billto${number}`),
    defineColumn(`shipping.line${number}`, 'Property', `shipto${number}`),
  ]),
  defineColumn('service.street', 'Property', 'property|jobsite'),
];

const STREET_COLUMNS = CLIENT_COLUMNS.filter(({ key }) =>
  key.endsWith('.street'),
);

const { secondLine, city, region, postcode } = ADDRESS_PART_PATTERNS;
const UNQUALIFIED_PART = new RegExp(
  `^(?:${secondLine}|${city}|${region}|${postcode})$`,
);

const findStreetKind = name =>
  STREET_COLUMNS.find(({ pattern }) => pattern.test(name))?.key.split('.')[0];

/**
 * A plain City, State or Zip column belongs to the street column before it, or
 * else to the first one: after `propertyaddress`, `city` becomes `servicecity`.
 */
export const qualifyAddressHeaders = names => {
  const streetKinds = names.map(findStreetKind);
  let kind = streetKinds.find(Boolean) ?? 'general';
  return names.map((name, index) => {
    kind = streetKinds[index] ?? kind;
    return kind !== 'general' && UNQUALIFIED_PART.test(name)
      ? `${kind}${name}`
      : name;
  });
};
