import type {Page} from '@playwright/test';
import {
  getVisibleScreen,
  launchApp,
  openTab,
  pressButton,
} from '../playwright/app';
import {captureScreen} from '../playwright/captureScreen';
import {
  addCruise,
  getCruiseDates,
  type CruiseInput,
} from '../playwright/cruises';
import {test} from '../playwright/fixtures';
import {addPhotos} from '../playwright/photos';

const VOYAGE_URL = '**/voyage?*';

const openNewCruise = async (
  page: Page,
  [daysAhead, nightCount]: [number, number],
  cruise: Partial<CruiseInput> = {},
) => {
  const {shipName = 'Icon of the Seas'} = cruise;
  await launchApp(page);
  const dates = await getCruiseDates(page, daysAhead, nightCount);
  await addCruise(page, {shipName, ...dates, ...cruise});
  await pressButton(page, new RegExp(shipName, 'i'));
};

const waitForText = (page: Page, text: string | RegExp) =>
  getVisibleScreen(page).getByText(text).first().waitFor();

test('before the cruise @main', async ({page}) => {
  await openNewCruise(page, [30, 7], {
    embarkPort: 'Miami',
    destinations: ['Cozumel', 'Roatán'],
    cabin: '10264',
  });
  await captureScreen(page, 'cruise-before');
  await pressButton(page, 'Share');
  await captureScreen(page, 'share-countdown');
});

test('during the cruise @main', async ({page}) => {
  await openNewCruise(page, [-2, 7], {cabin: '10264'});
  await waitForText(page, 'Port times');
  await captureScreen(page, 'cruise-during');
  await page.context().setOffline(true);
  await captureScreen(page, 'cruise-during-offline');
});

test('after the cruise @main', async ({page}) => {
  await openNewCruise(page, [-4, 3], {
    memories: 'Watched the skyline slip away from deck 15.',
  });
  await waitForText(page, /Nautical miles/);
  await captureScreen(page, 'cruise-after');
  await pressButton(page, 'Share');
  await captureScreen(page, 'share-finished');
  await pressButton(page, 'Close');
  await addPhotos(page, ['#0A2F5C', '#4FA8E8', '#5A2A6B']);
  await page.getByText('Add to calendar').scrollIntoViewIfNeeded();
  await captureScreen(page, 'cruise-memories');
  await pressButton(page, 'Photo 1 of 3');
  await captureScreen(page, 'photo-viewer');
});

test('a past cruise without a track, and the statistics @main', async ({
  page,
}) => {
  await openNewCruise(page, [-400, 7], {
    shipName: 'Iona',
    embarkPort: 'Southampton',
    destinations: ['Stavanger', 'Olden', 'Ålesund'],
  });
  await waitForText(page, 'No route was recorded');
  await captureScreen(page, 'cruise-no-track');
  await pressButton(page, 'Back');
  await pressButton(page, /Nights/);
  await captureScreen(page, 'statistics');
});

test('a typed ship with no ports', async ({page}) => {
  await openNewCruise(page, [-40, 1], {shipName: '飛鳥Ⅱ 世界一周クルーズ'});
  await captureScreen(page, 'cruise-empty');
});

test('the route while it loads', async ({page}) => {
  await page.route(VOYAGE_URL, () => {});
  await openNewCruise(page, [-40, 7], {embarkPort: 'Miami'});
  await captureScreen(page, 'cruise-loading');
});

test('the route after a failure', async ({page}) => {
  await page.route(VOYAGE_URL, route => route.fulfill({status: 503, json: {}}));
  await openNewCruise(page, [-40, 7], {embarkPort: 'Miami'});
  await waitForText(page, 'Retry');
  await captureScreen(page, 'cruise-error');
});

test('units', async ({page}) => {
  await launchApp(page);
  await openTab(page, 'More');
  await pressButton(page, 'Units');
  await captureScreen(page, 'units');
});
