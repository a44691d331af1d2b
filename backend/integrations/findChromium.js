import { existsSync } from 'node:fs';
import path from 'node:path';
import { ConfigurationError } from '../config/ConfigurationError.js';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome-stable',
  'google-chrome',
];

const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const listUsualPaths = () => [
  ...EXECUTABLE_NAMES.flatMap(name =>
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .map(directory => path.join(directory, name)),
  ),
  ...MACOS_PATHS,
];

/**
 * Returns the path of the Chromium executable, or throws a ConfigurationError.
 * @param {string} [chromiumPath] The value of CHROMIUM_PATH.
 */
export const findChromium = chromiumPath => {
  const candidates = chromiumPath ? [chromiumPath] : listUsualPaths();
  const executablePath = candidates.find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new ConfigurationError(
      `Cannot find Chromium ${chromiumPath ? `at ${chromiumPath}` : 'on PATH'}; install it or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
};
