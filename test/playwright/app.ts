import type {Locator, Page} from '@playwright/test';

type TabLabel = 'Home' | 'Map' | 'Ports' | 'My Cruises' | 'More';

/** The top screen; covered screens stay mounted. */
export const getVisibleScreen = (page: Page): Locator =>
  page.getByTestId('visible-screen');

export const openTab = (page: Page, name: TabLabel): Promise<void> =>
  page.getByRole('tab', {name, exact: true}).click();

export const pressButton = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('button', {name, exact: true}).click();

/** Opens the app as a subscriber and waits for the tabs. */
export const launchApp = async (page: Page): Promise<void> => {
  await page.goto('/');
  await page.getByRole('tablist').waitFor();
};
