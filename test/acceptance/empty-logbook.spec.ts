import {getVisibleScreen, launchApp} from '../playwright/app';
import {expect, test} from '../playwright/fixtures';

test('with an empty logbook, the countdown card on Home reads "Add your next cruise"', async ({
  page,
}) => {
  await launchApp(page);

  await expect(
    getVisibleScreen(page).getByRole('button', {name: 'Add your next cruise'}),
  ).toBeVisible();
});
