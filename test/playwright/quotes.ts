import type {Page} from '@playwright/test';
import {getVisibleScreen, launchApp, openTab, pressButton} from './app';

export const QUOTE_MONTH = `July ${new Date().getFullYear() + 1}`;

export const openQuoteRequest = async (page: Page): Promise<void> => {
  await launchApp(page);
  await openTab(page, 'More');
  await pressButton(page, 'Plan Your Next Cruise');
};

export const fillQuoteForm = async (
  page: Page,
  {email = 'traveller@example.com', region = 'Alaska'} = {},
): Promise<void> => {
  await getVisibleScreen(page).getByLabel('Name').fill('Test Traveller');
  await getVisibleScreen(page).getByLabel('E-mail').fill(email);
  await pressButton(page, 'Region, Choose');
  await page.getByRole('radio', {name: region}).click();
  await pressButton(page, 'Month, Choose');
  await page.getByRole('radio', {name: QUOTE_MONTH}).click();
};
