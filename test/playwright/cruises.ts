import {expect, type Page} from '@playwright/test';
import {getVisibleScreen, openTab, pressButton} from './app';

export interface CruiseInput {
  /** The exact name of a catalog ship links the cruise to it. */
  shipName: string;
  departDate: string;
  returnDate: string;
  embarkPort?: string;
  destinations?: string[];
  cabin?: string;
  memories?: string;
}

/** Returns the `YYYY-MM-DD` date `dayCount` days from today, on the page's clock and in its time zone. */
export const getDateFromToday = (
  page: Page,
  dayCount: number,
): Promise<string> =>
  page.evaluate(offset => {
    const now = new Date();
    return new Date(
      Date.UTC(now.getFullYear(), now.getMonth(), now.getDate() + offset),
    )
      .toISOString()
      .slice(0, 10);
  }, dayCount);

/** Returns the dates of a cruise that departs `daysAhead` days from today. */
export const getCruiseDates = async (
  page: Page,
  daysAhead: number,
  nightCount = 7,
) => ({
  departDate: await getDateFromToday(page, daysAhead),
  returnDate: await getDateFromToday(page, daysAhead + nightCount),
});

export const fillField = (
  page: Page,
  name: string,
  text: string,
): Promise<void> =>
  getVisibleScreen(page).getByRole('textbox', {name, exact: true}).fill(text);

export const pickDate = async (
  page: Page,
  label: 'Departure' | 'Return',
  date: string,
) => {
  await pressButton(page, new RegExp(`^${label},`));
  await getVisibleScreen(page).getByLabel(label, {exact: true}).fill(date);
  await pressButton(page, 'Done');
};

const pickPort = async (
  page: Page,
  buttonName: string | RegExp,
  portName: string,
) => {
  await pressButton(page, buttonName);
  await page.getByRole('searchbox').fill(portName);
  await getVisibleScreen(page)
    .getByText(portName, {exact: true})
    .first()
    .click();
};

export const openCruiseEditor = async (page: Page): Promise<void> => {
  await openTab(page, 'My Cruises');
  await pressButton(page, 'Add a cruise');
};

export const fillCruise = async (
  page: Page,
  cruise: CruiseInput,
): Promise<void> => {
  await fillField(page, 'Ship', cruise.shipName);
  await pickDate(page, 'Departure', cruise.departDate);
  await pickDate(page, 'Return', cruise.returnDate);
  if (cruise.embarkPort) {
    await pickPort(page, /^Embark port,/, cruise.embarkPort);
  }
  for (const destination of cruise.destinations ?? []) {
    await pickPort(page, 'Add port', destination);
  }
  await fillField(page, 'Cabin', cruise.cabin ?? '');
  await fillField(page, 'Memories', cruise.memories ?? '');
};

/** Adds a cruise through the editor, starting on any tab and ending on My Cruises. */
export const addCruise = async (
  page: Page,
  cruise: CruiseInput,
): Promise<void> => {
  await openCruiseEditor(page);
  await fillCruise(page, cruise);
  await pressButton(page, 'Save');
  await expect(page.getByRole('tablist')).toBeVisible();
};
