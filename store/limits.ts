/** Maximum sizes that the server accepts. Text lengths are in Unicode code points. */
export const LIMITS = {
  shipNameLength: 100,
  lineLength: 100,
  cabinLength: 30,
  memoriesLength: 20000,
  destinationCount: 300,
  checklistTitleLength: 60,
  checklistItemTextLength: 200,
} as const;

/** Enforced by the app only: one list's items are one stored value, which must stay under 2 MB. */
export const MAX_ITEMS_PER_CHECKLIST = 1000;
