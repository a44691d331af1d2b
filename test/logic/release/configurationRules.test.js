import { findConfigurationErrors } from '../../../scripts/release/configurationRules';

const settings = {
  API_URL: 'https://api.example.com',
  GOOGLE_MAPS_API_KEY: 'key',
};

test('accepts a complete configuration', () => {
  expect(findConfigurationErrors(settings, ['GOOGLE_MAPS_API_KEY'])).toEqual(
    [],
  );
});

test('names every missing setting', () => {
  expect(
    findConfigurationErrors({ DEVELOPMENT_TEAM: '' }, ['DEVELOPMENT_TEAM']),
  ).toEqual([
    'API_URL is required for a release build',
    'DEVELOPMENT_TEAM is required for a release build',
  ]);
});

test.each(['http://api.example.com', 'api.example.com', 'https://'])(
  'rejects the API_URL %s',
  apiUrl => {
    expect(findConfigurationErrors({ API_URL: apiUrl }, [])).toEqual([
      `API_URL must be an https URL, received ${apiUrl}`,
    ]);
  },
);
