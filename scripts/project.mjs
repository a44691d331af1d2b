import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'];
export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');

export const resolvePath = (...segments) =>
  path.resolve(ROOT_DIRECTORY, ...segments);

export const readText = (...segments) =>
  readFileSync(resolvePath(...segments), 'utf8');

export const readJson = (...segments) => JSON.parse(readText(...segments));

/** Returns the command's standard output. Throws on a nonzero exit code. */
export const runReactNativeCli = args =>
  execFileSync(
    process.execPath,
    [resolvePath('node_modules/react-native/cli.js'), ...args],
    { cwd: ROOT_DIRECTORY, encoding: 'utf8' },
  );

/** Sets a failing exit code if `errors` is not empty. Xcode parses the prefix. */
export const reportErrors = errors => {
  for (const error of errors) {
    console.error(`error: ${error}`);
    process.exitCode = 1;
  }
};
