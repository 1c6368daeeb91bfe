import type {BrowserContext, Page} from '@playwright/test';
import {
  getVisibleScreen,
  launchApp,
  openTab,
  pressButton,
} from '../playwright/app';
import {captureScreen} from '../playwright/captureScreen';
import {addCruise, getCruiseDates} from '../playwright/cruises';
import {test} from '../playwright/fixtures';
import {
  createFleetReply,
  createShip,
  defaultShips,
  getMinutesAgo,
  NO_POSITION,
} from '../stub-api/ships';

const FLEET_URL = '**/api/ships/changes*';
const MIAMI_BEACH = {latitude: 25.77, longitude: -80.21};

const ships = [
  ...defaultShips,
  createShip({
    id: '9824992',
    name: 'Norwegian Aqua',
    line: 'Norwegian',
    lat: 25.95,
    lon: -79.95,
    speedKn: 14.2,
    headingDeg: 60,
    destination: null,
  }),
  createShip({
    id: '9226891',
    name: 'Mein Schiff Herz der Sieben Weltmeere',
    line: 'TUI Cruises',
    updatedAt: getMinutesAgo(190),
  }),
  createShip({
    id: '8806204',
    name: '飛鳥II',
    line: 'Asuka Cruise',
    ...NO_POSITION,
  }),
];

const launchWithFixedFleet = async (page: Page) => {
  await page.route(FLEET_URL, route =>
    route.fulfill({json: createFleetReply(ships)}),
  );
  await page.routeWebSocket(/ships\/live/, () => {});
  await launchApp(page);
};

const grantLocation = async (
  context: BrowserContext,
  position = MIAMI_BEACH,
) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(position);
};

const starShip = async (page: Page, name: string) => {
  await pressButton(page, 'Search ships');
  await page.getByRole('searchbox').fill(name);
  await pressButton(page, new RegExp(`^${name}`));
  await pressButton(page, `Add ${name} to favourites`);
  await pressButton(page, 'Back');
  await pressButton(page, 'Cancel');
};

const addIconCruise = async (page: Page, daysAhead: number, nightCount = 7) => {
  await addCruise(page, {
    shipName: 'Icon of the Seas',
    embarkPort: 'Miami',
    ...(await getCruiseDates(page, daysAhead, nightCount)),
  });
  await openTab(page, 'Home');
};

test('home at first launch @main', async ({page}) => {
  await launchApp(page);
  await captureScreen(page, 'home-empty');
});

test('home before a cruise @main', async ({page, context}) => {
  await grantLocation(context);
  await launchWithFixedFleet(page);
  for (const name of [
    'Icon of the Seas',
    'Carnival Celebration',
    'Norwegian Aqua',
  ]) {
    await starShip(page, name);
  }
  await addIconCruise(page, 30);
  await captureScreen(page, 'home');

  await getVisibleScreen(page).getByText('north-east').scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-end');
});

test('home on board @main', async ({page, context}) => {
  await launchWithFixedFleet(page);
  await addIconCruise(page, -1);
  await getVisibleScreen(page)
    .getByText(/wind \d+ kn/)
    .waitFor();
  await captureScreen(page, 'home-on-board');

  await context.setOffline(true);
  await captureScreen(page, 'home-offline');
});

test('home on the departure day of a one-night cruise, with stale favourites', async ({
  page,
  context,
}) => {
  await grantLocation(context, {latitude: 48.85, longitude: 2.35});
  await launchWithFixedFleet(page);
  await starShip(page, 'Mein Schiff Herz der Sieben Weltmeere');
  await starShip(page, '飛鳥II');
  await addIconCruise(page, 0, 1);
  await captureScreen(page, 'home-today');
});

test('home after a 120-night cruise @main', async ({page}) => {
  await launchWithFixedFleet(page);
  await addIconCruise(page, -122, 120);
  await captureScreen(page, 'home-welcome');
});

test('home while the first fleet loads', async ({page, context}) => {
  await grantLocation(context);
  await page.route(FLEET_URL, () => {});
  await launchApp(page);
  await captureScreen(page, 'home-loading');
});

test('home when the first fleet fails to load', async ({page, context}) => {
  await grantLocation(context);
  await page.route(FLEET_URL, route =>
    route.fulfill({status: 503, json: {detail: 'Unavailable.'}}),
  );
  await launchApp(page);
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'home-error');
});
