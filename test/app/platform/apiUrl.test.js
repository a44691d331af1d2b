import { NativeModules } from 'react-native';
import { resolveApiUrl } from '../../../src/platform/apiUrl';

const mockScriptUrl = scriptURL =>
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL });

afterEach(() => jest.restoreAllMocks());

test('returns the configured URL without a trailing slash', () => {
  expect(resolveApiUrl('https://api.example.com/')).toBe(
    'https://api.example.com',
  );
});

test.each([
  ['http://192.168.1.20:8081/index.bundle', 'http://192.168.1.20:4000'],
  ['http://10.0.2.2:8081/index.bundle', 'http://10.0.2.2:4000'],
  ['file:///Yardmark.app/main.jsbundle', 'http://localhost:4000'],
])('a debug build loaded from %s defaults to %s', (scriptUrl, expectedUrl) => {
  mockScriptUrl(scriptUrl);

  expect(resolveApiUrl(undefined)).toBe(expectedUrl);
});

test('a release build has no default', () => {
  jest.replaceProperty(global, '__DEV__', false);

  expect(() => resolveApiUrl(undefined)).toThrow(
    'API_URL is required in a release build',
  );
});
