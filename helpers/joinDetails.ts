/** Joins the details that are present with a middle dot. */
export const joinDetails = (details: (string | null | undefined)[]): string =>
  details.filter(Boolean).join(' · ');
