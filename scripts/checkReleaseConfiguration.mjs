// Gradle and Xcode run this before a release build. The arguments name the
// environment variables that the native project requires.
import { existsSync } from 'node:fs';
import { reportErrors, resolvePath } from './project.mjs';
import { findConfigurationErrors } from './release/configurationRules.js';

const envFilePath = resolvePath('.env');
if (existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}

const errors = findConfigurationErrors(process.env, process.argv.slice(2));
reportErrors(
  errors.map(error => `${error} (see docs/building-for-the-phone.md)`),
);
