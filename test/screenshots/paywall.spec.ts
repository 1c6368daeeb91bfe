import {launchApp, pressButton} from '../playwright/app';
import {captureScreen} from '../playwright/captureScreen';
import {expect, test} from '../playwright/fixtures';
import {openPaywall, waitUntilStored} from '../playwright/subscription';

test('with a trial @main', async ({page}) => {
  await openPaywall(page);
  await expect(page.getByRole('radio')).toHaveCount(2);
  await captureScreen(page, 'paywall');
  await page.getByRole('button', {name: 'Privacy'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'paywall-scrolled');
});

for (const scenario of ['ineligible', 'loading', 'unreachable']) {
  test(`plans ${scenario}`, async ({page}) => {
    await openPaywall(page, scenario);
    await captureScreen(page, `paywall-${scenario}`);
  });
}

for (const [name, scenario, button] of [
  ['cancelled', 'cancelled', 'Start free trial'],
  ['pending', 'pending', 'Start free trial'],
  ['failed', 'failed', 'Start free trial'],
  ['nothing-to-restore', 'new', 'Restore purchase'],
] as const) {
  test(`notice ${name}`, async ({page}) => {
    await openPaywall(page, scenario);
    await pressButton(page, button);
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, `paywall-${name}`);
  });
}

test('after a lapse', async ({page}) => {
  await launchApp(page);
  await waitUntilStored(page, /wasEverActive\W+true/);
  await openPaywall(page, 'ineligible');
  await page
    .getByRole('button', {name: 'Delete all my data'})
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'paywall-lapsed');
});
