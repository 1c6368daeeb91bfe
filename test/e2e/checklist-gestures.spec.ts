import type {Page} from '@playwright/test';
import {launchApp, pressButton} from '../playwright/app';
import {
  addChecklist,
  addChecklistItem,
  openChecklists,
} from '../playwright/checklists';
import {fillField} from '../playwright/cruises';
import {expect, test} from '../playwright/fixtures';
import {startRowDrag, swipeLeft} from '../playwright/gestures';

const ROW_HEIGHT = 49;

const getItems = (page: Page) => page.getByRole('checkbox');

test.beforeEach(async ({page}) => {
  await launchApp(page);
  await openChecklists(page);
  await addChecklist(page, 'Packing');
});

test('dragging an item moves it', async ({page}) => {
  await startRowDrag(page, 'Passport', 2 * ROW_HEIGHT);
  await page.mouse.up();

  await expect(getItems(page).nth(2)).toHaveAccessibleName('Passport');
});

test('swiping an item deletes it until Undo is pressed', async ({page}) => {
  await swipeLeft(page.getByRole('button', {name: 'Edit Medication'}));
  await expect(getItems(page)).toHaveCount(9);

  await pressButton(page, 'Undo');

  await expect(getItems(page).nth(3)).toHaveAccessibleName('Medication');
});

test('an item added below the fold scrolls into view', async ({page}) => {
  for (const text of ['Hat', 'Camera', 'Binoculars', 'Lanyard']) {
    await addChecklistItem(page, text);
  }

  await expect(getItems(page).last()).toBeInViewport();
});

test('"Keep editing" after a tap outside the sheet keeps the typed text', async ({
  page,
}) => {
  await pressButton(page, 'Edit Passport');
  await fillField(page, 'Item', 'Two passports');
  await page
    .getByRole('button', {name: 'Close'})
    .click({position: {x: 20, y: 20}});

  await pressButton(page, 'Keep editing');

  await expect(
    page.getByRole('textbox', {name: 'Item', exact: true}),
  ).toHaveValue('Two passports');
});
