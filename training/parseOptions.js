import { parseArgs } from 'node:util';

/** Marks an option that has no default value. */
export const REQUIRED = Symbol('required');

const formatFlag = name =>
  name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);

const parseValue = (name, text, defaultValue) => {
  if (text === undefined && defaultValue === REQUIRED) {
    throw new TypeError(`--${formatFlag(name)} is required`);
  }
  if (text === undefined || typeof defaultValue !== 'number') {
    return text ?? defaultValue;
  }
  if (!Number.isFinite(Number(text))) {
    throw new TypeError(
      `--${formatFlag(name)} must be a number, received ${text}`,
    );
  }
  return Number(text);
};

/**
 * Reads command-line options: `--crop-size 128` sets `cropSize`. An option
 * with a numeric default is parsed as a number.
 */
export const parseOptions = defaults => {
  const names = Object.keys(defaults);
  const { values } = parseArgs({
    options: Object.fromEntries(
      names.map(name => [formatFlag(name), { type: 'string' }]),
    ),
  });
  return Object.fromEntries(
    names.map(name => [
      name,
      parseValue(name, values[formatFlag(name)], defaults[name]),
    ]),
  );
};
