const isHttpsUrl = value => URL.canParse(value) && value.startsWith('https://');

/**
 * @param {Record<string, string | undefined>} settings
 * @param {string[]} requiredNames Native settings that must not be empty.
 * @returns {string[]} One message per missing or invalid setting.
 */
const findConfigurationErrors = (settings, requiredNames) => {
  const errors = ['API_URL', ...requiredNames]
    .filter(name => !settings[name]?.trim())
    .map(name => `${name} is required for a release build`);
  if (settings.API_URL && !isHttpsUrl(settings.API_URL)) {
    errors.push(`API_URL must be an https URL, received ${settings.API_URL}`);
  }
  return errors;
};

module.exports = { findConfigurationErrors };
