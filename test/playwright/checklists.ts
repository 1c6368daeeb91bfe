import type {Page} from '@playwright/test';
import {openTab, pressButton} from './app';
import {fillField} from './cruises';

export const openChecklists = async (page: Page): Promise<void> => {
  await openTab(page, 'More');
  await pressButton(page, /^Checklists/);
};

/** Creates a list from Checklists or Cruise Detail, and ends on the new list. */
export const addChecklist = async (
  page: Page,
  template: 'Packing' | 'Shore excursions' | 'Blank',
  title: string = template,
): Promise<void> => {
  await pressButton(page, 'New checklist');
  await page.getByRole('radio', {name: template}).click();
  await fillField(page, 'Name', title);
  await pressButton(page, 'Create checklist');
  await page.getByRole('textbox', {name: 'Add an item'}).waitFor();
};

export const addChecklistItem = async (
  page: Page,
  text: string,
): Promise<void> => {
  await fillField(page, 'Add an item', text);
  await pressButton(page, 'Add');
  await page.getByRole('checkbox', {name: text}).waitFor();
};

export const tickFirstItems = async (
  page: Page,
  itemCount: number,
): Promise<void> => {
  for (let index = 0; index < itemCount; index += 1) {
    await page.getByRole('checkbox').nth(index).check();
  }
};
