import {launchApp} from '../playwright/app';
import {addCruise, getCruiseDates} from '../playwright/cruises';
import {expect, test} from '../playwright/fixtures';
import {waitUntilStored} from '../playwright/subscription';

test('a cruise that returned yesterday sends one welcome-home push, and a rerun sends none', async ({
  page,
}) => {
  const getDelivered = () =>
    page.evaluate(() => window.recorders.pushSender.getDelivered());
  // Noon in the configured time zone, which is after the delivery time of 10:00.
  await page.clock.install({time: new Date('2026-06-15T12:00-04:00')});
  await launchApp(page);

  await addCruise(page, {
    shipName: 'Noordam',
    ...(await getCruiseDates(page, -8, 7)),
  });

  await expect.poll(getDelivered).toMatchObject([{title: 'Welcome home'}]);

  await waitUntilStored(page, /welcomeSent\W+true/);
  await launchApp(page);
  // The rerun has made its plan once it has checked the permission.
  await page.waitForFunction(
    () => window.recorders.pushSender.getPermissionRequestCount() > 0,
  );

  expect(await getDelivered()).toEqual([]);
});
