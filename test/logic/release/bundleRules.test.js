import { findBundleErrors } from '../../../scripts/release/bundleRules';

const testLogins = [
  { role: 'owner', email: 'owner@example.com', password: 'sample-password' },
];

const findErrors = ({ sources = [], code = '' }) =>
  findBundleErrors({ sources, code }, testLogins);

test('accepts app code, domain rules and their libraries', () => {
  const sources = [
    'index.js',
    'App.js',
    'src/platform/files.js',
    'backend/domain/pricing.js',
    'node_modules/big.js/big.mjs',
  ];

  expect(findErrors({ sources })).toEqual([]);
});

test.each([
  'dev/preview/platform/files.js',
  'test/support/createFakePlatform.js',
  'backend/app.js',
  'backend/node_modules/big.js/big.mjs',
])('rejects the source %s', source => {
  expect(findErrors({ sources: [source] })).toEqual([
    `contains ${source}, which is not app code`,
  ]);
});

test('rejects a web library', () => {
  expect(
    findErrors({ sources: ['node_modules/leaflet/dist/leaflet.js'] }),
  ).toEqual(['contains the web library leaflet']);
});

test.each(['owner@example.com', 'sample-password'])(
  'rejects code that contains %s',
  value => {
    expect(findErrors({ code: `const value = "${value}";` })).toEqual([
      'contains the test login of the owner role',
    ]);
  },
);
