const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@dr.pogodin',
  'uuid',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  clearMocks: true,
};

const createPhoneProject = platform => ({
  ...sharedOptions,
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/app/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpAppTests.js'],
});

module.exports = {
  testTimeout: 180000,
  // Freeing a larger heap takes longer than the 500 ms that Jest gives a worker
  // to exit, which Jest reports as a leaked handle.
  workerIdleMemoryLimit: '400MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/logic/**/*.test.js'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
