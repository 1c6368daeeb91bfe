import type {Page} from '@playwright/test';
import {getVisibleScreen, pressButton} from '../playwright/app';
import {captureScreen} from '../playwright/captureScreen';
import {stubFleet} from '../playwright/caribbeanFleet';
import {test} from '../playwright/fixtures';
import {openMap, tapMap} from '../playwright/ships';

const waitForText = (page: Page, text: string | RegExp) =>
  getVisibleScreen(page).getByText(text).first().waitFor();

const waitForPorts = (page: Page) =>
  page
    .getByRole('button', {name: /^Port of/})
    .first()
    .waitFor();

const openCaribbeanMap = async (page: Page) => {
  await stubFleet(page);
  await openMap(page);
  await waitForPorts(page);
};

test('map of the simulated fleet @main', async ({page}) => {
  await openMap(page);
  await waitForPorts(page);
  await captureScreen(page, 'map');
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'map-world');
});

test('ship sheet @main', async ({page}) => {
  await openCaribbeanMap(page);
  await pressButton(page, /^Icon of the Seas/);
  await captureScreen(page, 'map-ship');
  await pressButton(page, 'View ship');
  await waitForText(page, 'Wind from');
  await captureScreen(page, 'map-ship-expanded');
});

test('sheet of a ship with a long name', async ({page}) => {
  await openCaribbeanMap(page);
  await pressButton(page, /^飛鳥/);
  await captureScreen(page, 'map-ship-long-name');
});

test('sheet of a stale ship', async ({page}) => {
  await openCaribbeanMap(page);
  await pressButton(page, /^Enchantment/);
  await captureScreen(page, 'map-ship-stale');
});

test('port level', async ({page}) => {
  await openCaribbeanMap(page);
  await pressButton(page, /^5 ships/);
  await captureScreen(page, 'map-port-level');
});

test('line filter @main', async ({page}) => {
  await openCaribbeanMap(page);
  await pressButton(page, 'All lines');
  await page.getByRole('checkbox', {name: /^Carnival/}).click();
  await captureScreen(page, 'map-filter');
});

test('near me @main', async ({page, context}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({latitude: 25.86, longitude: -80.2});
  await openCaribbeanMap(page);
  await pressButton(page, 'Near me');
  await waitForText(page, 'Near you');
  await captureScreen(page, 'map-near-me');
});

test('near me without permission @main', async ({page, context}) => {
  await context.grantPermissions([]);
  await openCaribbeanMap(page);
  await pressButton(page, 'Near me');
  await waitForText(page, 'Location is turned off');
  await captureScreen(page, 'map-location-denied');
  await pressButton(page, 'Pick a point on the map');
  await captureScreen(page, 'map-pick-point');
  await tapMap(page, {x: 20, y: 290});
  await waitForText(page, 'Near this point');
  await captureScreen(page, 'map-near-point');
});

test('offline with a cache', async ({page, context}) => {
  await openCaribbeanMap(page);
  await page.locator('[aria-busy=true]').waitFor({state: 'detached'});
  await context.setOffline(true);
  await waitForText(page, /Showing positions from/);
  await captureScreen(page, 'map-offline');
});

test('first load', async ({page}) => {
  await page.route('**/ships/changes*', () => {});
  await openMap(page);
  await captureScreen(page, 'map-loading');
  await waitForText(page, 'Retry');
  await captureScreen(page, 'map-error');
});

test('no positions', async ({page}) => {
  await stubFleet(page, []);
  await openMap(page);
  await waitForText(page, /No ship has reported/);
  await captureScreen(page, 'map-empty');
});

test('tile failure', async ({page}) => {
  await page.route('**/countries-*.json', route => route.abort());
  await openCaribbeanMap(page);
  await waitForText(page, /The map isn’t loading/);
  await captureScreen(page, 'map-tile-failure');
});
