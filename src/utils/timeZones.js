const TIME_ZONE_NAMES = {
  'America/St_Johns': 'Newfoundland',
  'America/Halifax': 'Atlantic',
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
};

export const COMMON_TIME_ZONES = Object.keys(TIME_ZONE_NAMES);

export const getPhoneTimeZone = () =>
  new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Formats an IANA name: `Eastern time`, `Buenos Aires time`. */
export const formatTimeZone = timeZone => {
  const cityName = timeZone.split('/').at(-1).replaceAll('_', ' ');
  return `${TIME_ZONE_NAMES[timeZone] ?? cityName} time`;
};
