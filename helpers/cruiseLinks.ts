export const CRUISES_URL = 'wakeline://cruises';

const CRUISE_URL_PATTERN = new RegExp(`^${CRUISES_URL}(?:/([\\w-]+))?/?$`);

export const createCruiseUrl = (cruiseId: string): string =>
  `${CRUISES_URL}/${cruiseId}`;

/** Returns null for any URL other than My Cruises or a cruise. */
export const parseCruiseUrl = (
  url: string,
): {cruiseId: string | null} | null => {
  const match = CRUISE_URL_PATTERN.exec(url);
  return match && {cruiseId: match[1] ?? null};
};
