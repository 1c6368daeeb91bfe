import type {Page} from '@playwright/test';
import {
  getVisibleScreen,
  launchApp,
  openTab,
  pressButton,
} from '../playwright/app';
import {captureScreen} from '../playwright/captureScreen';
import {openCruiseEditor} from '../playwright/cruises';
import {expect, test} from '../playwright/fixtures';
import {openPort} from '../playwright/ports';
import {
  createDockedShip,
  createPort,
  createPortEvent,
  createWeather,
  createWebcam,
} from '../stub-api/ports';
import {getMinutesAgo} from '../stub-api/ships';

const PORT_DETAIL_REQUESTS = /\/api\/(ports\/\w+\/|weather|ships\/changes)/;

const waitForText = (page: Page, text: string | RegExp) =>
  expect(getVisibleScreen(page).getByText(text).first()).toBeVisible();

const scrollToText = (page: Page, text: string) =>
  getVisibleScreen(page)
    .getByText(text)
    .first()
    .evaluate(element => element.scrollIntoView({block: 'start'}));

const openPorts = async (page: Page) => {
  await launchApp(page);
  await openTab(page, 'Ports');
};

const openBusiestPort = (page: Page) =>
  getVisibleScreen(page)
    .getByText(/\d in port/)
    .first()
    .click();

test('ports @main', async ({page}) => {
  await openPorts(page);
  await waitForText(page, /\d in port/);
  await captureScreen(page, 'ports');
});

test('ports, filtered and offline', async ({page, context}) => {
  await openPorts(page);
  await waitForText(page, /\d in port/);
  await page.getByRole('radio', {name: 'Favourites'}).click();
  await captureScreen(page, 'ports-no-favourites');

  await pressButton(page, 'Browse ports');
  await page.getByRole('radio', {name: 'Caribbean'}).click();
  await page.getByRole('searchbox').fill('kusadasi');
  await captureScreen(page, 'ports-no-matches');

  await page.getByRole('searchbox').fill('saint');
  await context.setOffline(true);
  await waitForText(page, /You’re offline/);
  await captureScreen(page, 'ports-offline');
});

test('ports, loading', async ({page}) => {
  await page.route('**/api/ports', () => {});
  await openPorts(page);
  await captureScreen(page, 'ports-loading');
});

test('ports, error', async ({page}) => {
  await page.route('**/api/ports', route => route.fulfill({status: 503}));
  await openPorts(page);
  await waitForText(page, 'Couldn’t load this');
  await captureScreen(page, 'ports-error');
});

test('port picker', async ({page}) => {
  await launchApp(page);
  await openCruiseEditor(page);
  await pressButton(page, /^Embark port,/);
  await page.getByRole('searchbox').fill('san');
  await waitForText(page, 'San Juan');
  await captureScreen(page, 'port-picker');
});

test('port detail @main', async ({page}) => {
  await openPorts(page);
  await openBusiestPort(page);
  await waitForText(page, 'Recent calls');
  await captureScreen(page, 'port-detail');
  await scrollToText(page, 'Next 48 hours');
  await captureScreen(page, 'port-detail-expected');
  await scrollToText(page, 'Weather in port');
  await captureScreen(page, 'port-detail-recent');
});

test('port detail, long names and stale data', async ({page}) => {
  const name = 'Петропавловск-Камчатский (Авачинская губа)';
  const port = createPort({
    name,
    terminals: ['Морской вокзал', '国际邮轮中心'],
  });
  const shipName = 'Silver Endeavour of the Southern Ocean';
  const calls = {
    docked: [createDockedShip({shipName, updatedAt: getMinutesAgo(200)})],
    expected: [createPortEvent({shipName, origin: name})],
    recent: [],
  };
  const replies = {
    ports: [port],
    'ports/*/calls': calls,
    'ports/*/webcams': [createWebcam({title: name})],
    'weather?*': createWeather({
      waveM: null,
      isStale: true,
      observedAt: getMinutesAgo(200),
    }),
  };
  for (const [path, json] of Object.entries(replies)) {
    await page.route(`**/api/${path}`, route => route.fulfill({json}));
  }
  await launchApp(page);
  await openPort(page, name);
  await waitForText(page, 'Last seen 3 h ago');
  await captureScreen(page, 'port-detail-stale');
  await scrollToText(page, 'Weather in port');
  await captureScreen(page, 'port-detail-stale-weather');
});

test('port detail, empty', async ({page}) => {
  await launchApp(page);
  await openPort(page, 'Felixstowe');
  await waitForText(page, 'No cruise ships are in port');
  await captureScreen(page, 'port-detail-empty');
});

test('port detail, offline', async ({page, context}) => {
  await openPorts(page);
  await waitForText(page, /\d in port/);
  await context.setOffline(true);
  await openBusiestPort(page);
  await waitForText(page, 'Webcams couldn’t be loaded.');
  await captureScreen(page, 'port-detail-offline');
  await scrollToText(page, 'Next 48 hours');
  await captureScreen(page, 'port-detail-offline-sections');
});

test('port detail, loading', async ({page}) => {
  await page.route(PORT_DETAIL_REQUESTS, () => {});
  await launchApp(page);
  await openPort(page, 'Cozumel');
  await captureScreen(page, 'port-detail-loading');
});

test('port detail, error', async ({page}) => {
  await page.route(PORT_DETAIL_REQUESTS, route => route.fulfill({status: 503}));
  await launchApp(page);
  await openPort(page, 'Cozumel');
  await waitForText(page, 'Couldn’t load this');
  await captureScreen(page, 'port-detail-error');
});

test('webcam @main', async ({page}) => {
  await launchApp(page);
  await openPort(page, 'Cozumel');
  await pressButton(page, 'Breakwater webcam');
  await waitForText(page, 'Camera offline');
  await captureScreen(page, 'webcam-offline');
});

for (const [kind, title] of [
  ['hls', 'Cruise pier'],
  ['image', 'Waterfront'],
  ['page', 'Harbour entrance'],
]) {
  test(`webcam, ${kind}`, async ({page}) => {
    await launchApp(page);
    await openPort(page, 'Cozumel');
    await pressButton(page, `${title} webcam`);
    await expect(page.getByLabel('Connecting to the camera')).toBeHidden();
    await expect(page.getByText('Camera offline')).toBeHidden();
    await captureScreen(page, `webcam-${kind}`);
  });
}

test('webcam, loading', async ({page}) => {
  await page.route('**/live.m3u8', () => {});
  await launchApp(page);
  await openPort(page, 'Cozumel');
  await pressButton(page, 'Cruise pier webcam');
  await captureScreen(page, 'webcam-loading');
});
