import {launchApp, pressButton} from '../playwright/app';
import {expect, test} from '../playwright/fixtures';
import {openPort} from '../playwright/ports';

test('a webcam with a broken stream shows "Camera offline" and Retry', async ({
  page,
}) => {
  await launchApp(page);
  await openPort(page, 'Cozumel');

  await pressButton(page, 'Breakwater webcam');

  await expect(page.getByText('Camera offline')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
});
