const PRODUCT_SOURCE_PATTERN =
  /^(index\.js$|App\.js$|app\.json$|src\/|backend\/domain\/|node_modules\/)/;

const WEB_LIBRARIES = [
  'idb-keyval',
  'leaflet',
  'react-dom',
  'react-native-web',
];

const findSourceErrors = sources =>
  sources
    .filter(source => !PRODUCT_SOURCE_PATTERN.test(source))
    .map(source => `contains ${source}, which is not app code`);

const findWebLibraryErrors = sources =>
  WEB_LIBRARIES.filter(library =>
    sources.some(source => source.includes(`node_modules/${library}/`)),
  ).map(library => `contains the web library ${library}`);

const findTestLoginErrors = (code, testLogins) =>
  testLogins
    .filter(
      ({ email, password }) => code.includes(email) || code.includes(password),
    )
    .map(({ role }) => `contains the test login of the ${role} role`);

/**
 * @param {object} bundle
 * @param {string[]} bundle.sources POSIX paths relative to the repository root.
 * @param {string} bundle.code
 * @param {{ role: string, email: string, password: string }[]} testLogins
 * @returns {string[]} One message per item that a release must not contain.
 */
const findBundleErrors = ({ sources, code }, testLogins) => [
  ...findSourceErrors(sources),
  ...findWebLibraryErrors(sources),
  ...findTestLoginErrors(code, testLogins),
];

module.exports = { findBundleErrors };
