import dotenv from 'dotenv';
import { ValidationError } from '../domain/ValidationError.js';
import { ConfigurationError } from './ConfigurationError.js';

/**
 * Runs an entry point with `.env` loaded. A ConfigurationError or
 * ValidationError prints only its message and exits with status 1.
 */
export const runCommand = async command => {
  dotenv.config({ quiet: true });
  try {
    await command();
  } catch (error) {
    if (
      error instanceof ConfigurationError ||
      error instanceof ValidationError
    ) {
      process.stderr.write(`${error.message}\n`);
      process.exit(1);
    }
    throw error;
  }
};
