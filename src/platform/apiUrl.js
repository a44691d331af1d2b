import { TurboModuleRegistry } from 'react-native';

const DEVELOPMENT_API_PORT = 4000;

const getMetroHost = () => {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  return scriptURL.match(/^https?:\/\/([^:/]+)/)?.[1] ?? 'localhost';
};

/**
 * Returns `configuredUrl` without a trailing slash. A debug build defaults to
 * the development server on the host that served its JavaScript bundle.
 */
export const resolveApiUrl = configuredUrl => {
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  if (__DEV__) {
    return `http://${getMetroHost()}:${DEVELOPMENT_API_PORT}`;
  }
  throw new Error('API_URL is required in a release build');
};
