const NATIVE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@env',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-share',
].map(name => ({ name, message: 'Use the adapter from usePlatform().' }));

const DEVELOPMENT_IMPORTS = {
  group: [
    '**/dev/**',
    '**/test/**',
    'leaflet',
    'react-dom',
    'react-native-web',
  ],
  message: 'Product code does not import development or test code.',
};

const SERVER_IMPORTS = {
  group: ['**/backend/*', '!**/backend/domain'],
  message: 'The app imports only backend/domain from the server.',
};

const NON_PORTABLE_IMPORTS = {
  group: ['node:*', '../*'],
  message: 'backend/domain does no I/O and also runs on the phone.',
};

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'crypto', 'TextDecoder', 'URL'].map(name => ({
      name,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: HERMES_MESSAGE },
    { property: 'formatToParts', message: HERMES_MESSAGE },
    { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
    { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'Property[key.name=/^(notation|signDisplay)$/]',
      message: HERMES_MESSAGE,
    },
  ],
};

const restrictImports = options => ({
  'no-restricted-imports': ['error', options],
});

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['build/', 'coverage/', 'test-results/', '!.*.js'],
  rules: {
    'no-console': 'error',
    'no-unused-vars': ['error', { args: 'none', ignoreRestSiblings: true }],
    'prefer-const': 'error',
  },
  overrides: [
    {
      files: ['*.mjs', 'backend/**/*.js', 'training/**/*.js'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
      env: { node: true },
    },
    {
      files: ['index.js', 'App.js', 'src/**/*.js'],
      rules: {
        ...HERMES_RULES,
        ...restrictImports({
          paths: NATIVE_ONLY_LIBRARIES,
          patterns: [DEVELOPMENT_IMPORTS, SERVER_IMPORTS],
        }),
      },
    },
    {
      files: ['src/platform/**/*.js'],
      rules: restrictImports({
        patterns: [DEVELOPMENT_IMPORTS, SERVER_IMPORTS],
      }),
    },
    {
      files: ['backend/**/*.js'],
      excludedFiles: ['backend/dev/**', 'backend/test/**'],
      rules: restrictImports({ patterns: [DEVELOPMENT_IMPORTS] }),
    },
    {
      files: ['backend/domain/*.js'],
      rules: {
        ...HERMES_RULES,
        ...restrictImports({ patterns: [NON_PORTABLE_IMPORTS] }),
      },
    },
    {
      files: ['backend/public/**', 'dev/**', 'test/e2e/**', 'benchmarks/**'],
      env: { browser: true },
    },
    { files: ['test/**'], env: { jest: true, node: true } },
    {
      files: ['**/scripts/**', '**/dev/**', 'benchmarks/**', 'training/**'],
      env: { node: true },
      rules: { 'no-console': 'off' },
    },
  ],
};
