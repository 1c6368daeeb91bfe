import type {Page} from '@playwright/test';
import {openTab, pressButton} from './app';

export const openFavourites = async (page: Page): Promise<void> => {
  await openTab(page, 'More');
  await pressButton(page, 'Favourites');
};

/** Stars catalog ships on their Ship Detail. Starts on Favourites while it is empty, and returns there. */
export const starShips = async (page: Page, names: string[]): Promise<void> => {
  await pressButton(page, 'Find a ship');
  for (const name of names) {
    await page.getByRole('searchbox', {name: 'Search ships'}).fill(name);
    await pressButton(page, new RegExp(`^${name}`));
    await pressButton(page, `Add ${name} to favourites`);
    await pressButton(page, 'Back');
  }
  await pressButton(page, 'Cancel');
};
