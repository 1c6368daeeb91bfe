import type {Page} from '@playwright/test';
import {getVisibleScreen, openTab} from './app';

/** Opens Port Detail through the search of the Ports tab. */
export const openPort = async (page: Page, name: string): Promise<void> => {
  await openTab(page, 'Ports');
  const screen = getVisibleScreen(page);
  await screen.getByRole('searchbox').fill(name);
  await screen
    .getByRole('button')
    .filter({has: page.getByText(name, {exact: true})})
    .first()
    .click();
};
