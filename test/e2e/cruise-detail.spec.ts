import {readFile} from 'node:fs/promises';
import {
  getVisibleScreen,
  launchApp,
  openTab,
  pressButton,
} from '../playwright/app';
import {addCruise, getCruiseDates} from '../playwright/cruises';
import {launchLinkedDevices} from '../playwright/devices';
import {expect, test} from '../playwright/fixtures';
import {addPhotos} from '../playwright/photos';

const shipName = 'Icon of the Seas';

test('a finished cruise shows the distance from the ship’s stored track', async ({
  page,
}) => {
  await launchApp(page);
  await addCruise(page, {shipName, ...(await getCruiseDates(page, -4, 3))});

  await pressButton(page, new RegExp(shipName));

  await expect(
    getVisibleScreen(page).getByText(/^Nautical miles/),
  ).toBeVisible();
});

test('a photo added offline appears on a linked device', async ({
  page: phone,
  context,
  browser,
}) => {
  const tablet = await launchLinkedDevices(phone, browser);
  await addCruise(phone, {shipName, ...(await getCruiseDates(phone, -40))});
  await pressButton(phone, new RegExp(shipName));
  await context.setOffline(true);
  await addPhotos(phone, ['#0A2F5C']);

  const uploadResponse = phone.waitForResponse('**/photos/*');
  await context.setOffline(false);
  await uploadResponse;

  await launchApp(tablet);
  await openTab(tablet, 'My Cruises');
  await pressButton(tablet, new RegExp(shipName));
  await expect(tablet.getByTestId('photo-image')).toBeVisible();
  await tablet.close();
});

test('the exported JSON holds the logbook', async ({page}) => {
  await launchApp(page);
  await addCruise(page, {shipName, ...(await getCruiseDates(page, 30))});
  await openTab(page, 'More');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Export my data');
  await pressButton(page, 'JSON');

  const content = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(content).cruises).toMatchObject([{shipName}]);
});
