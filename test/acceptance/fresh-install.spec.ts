import {pressButton} from '../playwright/app';
import {expect, test} from '../playwright/fixtures';
import {openPaywall} from '../playwright/subscription';

test('a fresh install shows the Paywall and no tab until the user subscribes', async ({
  page,
}) => {
  await openPaywall(page);

  await expect(page.getByRole('radio')).toHaveCount(2);
  await expect(page.getByRole('tab')).toHaveCount(0);

  await pressButton(page, 'Start free trial');

  await expect(page.getByRole('tab')).toHaveCount(5);
});
