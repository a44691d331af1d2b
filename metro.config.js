const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Without backend/node_modules, the imports of backend/domain resolve to the
// app's copy of each library.
const IGNORED_DIRECTORIES = [
  'android',
  'backend/dev/data',
  'backend/node_modules',
  'build',
  'coverage',
  'ios',
  'test-results',
  'training',
  'vendor',
];

const createDirectoryPattern = directory => {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
};

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...IGNORED_DIRECTORIES.map(createDirectoryPattern),
    ],
  },
});
