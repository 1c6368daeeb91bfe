import {getVisibleScreen, launchApp, pressButton} from '../playwright/app';
import {captureScreen} from '../playwright/captureScreen';
import {stubFleet} from '../playwright/caribbeanFleet';
import {openCruiseEditor} from '../playwright/cruises';
import {test} from '../playwright/fixtures';
import {openSearch, openShipDetail, searchShips} from '../playwright/ships';

test.beforeEach(({page}) => stubFleet(page));

test('search results @main', async ({page}) => {
  await openSearch(page);
  await searchShips(page, 'ha');
  await captureScreen(page, 'search');
});

test('search without results', async ({page}) => {
  await openSearch(page);
  await captureScreen(page, 'search-start');
  await searchShips(page, 'zq');
  await captureScreen(page, 'search-empty');
});

test('search offline', async ({page, context}) => {
  await openSearch(page);
  await searchShips(page, 'seas');
  await getVisibleScreen(page).getByText('Underway').first().waitFor();
  await context.setOffline(true);
  await captureScreen(page, 'search-offline');
});

test('search before the first load', async ({page}) => {
  await page.route('**/ships/changes*', () => {});
  await openSearch(page);
  await captureScreen(page, 'search-loading');
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'search-error');
});

test('ship picker', async ({page}) => {
  await launchApp(page);
  await openCruiseEditor(page);
  await pressButton(page, 'Find a ship');
  await searchShips(page, 'Norwegian');
  await captureScreen(page, 'ship-picker');
});

test('ship detail @main', async ({page}) => {
  await openShipDetail(page, 'Icon of the Seas');
  await page.getByText('Wind from').waitFor();
  await captureScreen(page, 'ship-detail');
  await page.getByText('IMO number').scrollIntoViewIfNeeded();
  await captureScreen(page, 'ship-detail-end');
});

for (const [state, name] of [
  ['docked', 'Carnival Celebration'],
  ['stale', 'Enchantment of the Seas'],
  ['no-destination', 'Viking Sea'],
  ['no-position', 'Hanseatic Spirit'],
  ['long-name', '飛鳥'],
] as const) {
  test(`ship detail, ${state}`, async ({page}) => {
    await openShipDetail(page, name);
    await captureScreen(page, `ship-detail-${state}`);
  });
}

test('ship detail while its sections load', async ({page}) => {
  await page.route(/\/(weather|calls|track)/, () => {});
  await openShipDetail(page, 'Icon of the Seas');
  await captureScreen(page, 'ship-detail-loading');
});

test('ship detail offline', async ({page, context}) => {
  await page.route(/\/(weather|calls|track)/, route => route.abort());
  await openSearch(page);
  await searchShips(page, 'icon');
  await pressButton(page, /^Icon of the Seas/);
  await page.locator('[aria-busy=true]').waitFor({state: 'detached'});
  await context.setOffline(true);
  await captureScreen(page, 'ship-detail-offline');
});
