import type {Page} from '@playwright/test';
import {
  getVisibleScreen,
  launchApp,
  openTab,
  pressButton,
} from '../playwright/app';
import {captureScreen} from '../playwright/captureScreen';
import {openFavourites, starShips} from '../playwright/favourites';
import {test} from '../playwright/fixtures';
import {startRowDrag, swipeLeft} from '../playwright/gestures';

const SHIP_NAMES = [
  'Icon of the Seas',
  'Disney Wish',
  'Sun Princess',
  'Queen Mary 2',
];

const openFavouriteShips = async (page: Page, names: string[]) => {
  await launchApp(page);
  await openFavourites(page);
  await starShips(page, names);
};

test('no favourites @main', async ({page}) => {
  await launchApp(page);
  await openFavourites(page);
  await captureScreen(page, 'favourites-ships-empty');
  await page.getByRole('radio', {name: 'Ports'}).click();
  await captureScreen(page, 'favourites-ports-empty');
});

test('favourite ships @main', async ({page, context}) => {
  await openFavouriteShips(page, SHIP_NAMES);
  await captureScreen(page, 'favourites-ships');
  await context.setOffline(true);
  await captureScreen(page, 'favourites-offline');
});

test('swiping and dragging', async ({page}) => {
  await openFavouriteShips(page, SHIP_NAMES);
  await swipeLeft(
    getVisibleScreen(page).getByRole('button', {name: /^Disney Wish/}),
  );
  await page.getByText('Disney Wish removed').waitFor();
  await captureScreen(page, 'favourites-undo');
  await startRowDrag(page, 'Icon of the Seas', 45);
  await captureScreen(page, 'favourites-drag');
});

test('favourite ports', async ({page}) => {
  await launchApp(page);
  await openTab(page, 'Ports');
  for (const name of ['Cozumel', 'Charlotte Amalie', 'Kuşadası']) {
    await getVisibleScreen(page).getByRole('searchbox').fill(name);
    await page
      .getByRole('button', {name: new RegExp(`^Add ${name}.* to favourites`)})
      .first()
      .click();
  }
  await openFavourites(page);
  await page.getByRole('radio', {name: 'Ports'}).click();
  await captureScreen(page, 'favourites-ports');
});

test('favourites before the ships have been downloaded', async ({page}) => {
  await openFavouriteShips(page, ['Noordam']);
  await page.getByRole('button', {name: 'Reorder Noordam'}).waitFor();
  await page.addInitScript(() => localStorage.removeItem('persist:fleet'));
  await page.route('**/ships/changes*', () => {});
  await launchApp(page);
  await openFavourites(page);
  await captureScreen(page, 'favourites-loading');

  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'favourites-error');

  const noShips = {cursor: '1', isComplete: true, ships: [], positions: []};
  await page.route('**/ships/changes*', route =>
    route.fulfill({json: noShips}),
  );
  await pressButton(page, 'Retry');
  await captureScreen(page, 'favourites-unlisted');
});
