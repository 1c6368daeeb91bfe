/** For recently named zones, an older zone with the same current offset. */
const EQUIVALENT_ZONES: Record<string, string> = {
  'America/Coyhaique': 'America/Argentina/Ushuaia',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'America/Argentina/Ushuaia',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

const supportedZones = new Map<string, string>();

const isSupportedZone = (timeZone: string): boolean => {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', {timeZone}));
  } catch {
    return false;
  }
};

/**
 * Returns `timeZone` if this phone knows it, else an equivalent zone, else UTC.
 * Hermes reads the operating system's zone database, and throws on a name that it lacks.
 */
export const getSupportedZone = (timeZone: string): string => {
  const zone =
    supportedZones.get(timeZone) ??
    [timeZone, EQUIVALENT_ZONES[timeZone] ?? 'UTC'].find(isSupportedZone) ??
    'UTC';
  supportedZones.set(timeZone, zone);
  return zone;
};
