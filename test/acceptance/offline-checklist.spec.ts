import {getVisibleScreen, launchApp, pressButton} from '../playwright/app';
import {
  addChecklist,
  openChecklists,
  tickFirstItems,
} from '../playwright/checklists';
import {launchLinkedDevices} from '../playwright/devices';
import {expect, test} from '../playwright/fixtures';

test('a packing list made offline reaches a linked device after reconnecting', async ({
  page: phone,
  context,
  browser,
}) => {
  const tablet = await launchLinkedDevices(phone, browser);

  await context.setOffline(true);
  await openChecklists(phone);
  await addChecklist(phone, 'Packing');
  await expect(getVisibleScreen(phone).getByRole('checkbox')).toHaveCount(10);
  await tickFirstItems(phone, 3);
  await expect(phone.getByText('3/10 packed')).toBeVisible();

  const syncResponse = phone.waitForResponse('**/sync');
  await context.setOffline(false);
  await syncResponse;

  await launchApp(tablet);
  await openChecklists(tablet);
  await pressButton(tablet, /^Packing/);
  await expect(tablet.getByText('3/10 packed')).toBeVisible();
  await tablet.close();
});
