import type {Page} from '@playwright/test';
import {getVisibleScreen, launchApp, openTab, pressButton} from './app';

export const openMap = async (page: Page): Promise<void> => {
  await launchApp(page);
  await openTab(page, 'Map');
};

export const openSearch = async (page: Page): Promise<void> => {
  await openMap(page);
  await getVisibleScreen(page)
    .getByRole('button', {name: 'Search ships'})
    .click();
};

export const searchShips = (page: Page, query: string): Promise<void> =>
  page.getByRole('searchbox', {name: 'Search ships'}).fill(query);

export const openShipDetail = async (
  page: Page,
  name: string,
): Promise<void> => {
  await openSearch(page);
  await searchShips(page, name);
  await pressButton(page, new RegExp(`^${name}`));
  await page.getByRole('button', {name: 'Add to My Cruises'}).waitFor();
};

export const tapMap = (
  page: Page,
  position: {x: number; y: number},
): Promise<void> =>
  page.getByRole('group', {name: 'Map of cruise ships'}).click({position});
