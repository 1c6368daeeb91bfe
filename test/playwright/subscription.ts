import type {Page} from '@playwright/test';

/** Opens the app without a subscription. `scenario` is a key of SCENARIOS in dev/web/billing.ts. */
export const openPaywall = async (
  page: Page,
  scenario = 'new',
): Promise<void> => {
  await page.goto(`/?billing=${scenario}`);
  await page.getByRole('button', {name: 'Restore purchase'}).waitFor();
};

/** Waits for a write to the preview's storage, which a relaunch would otherwise interrupt. */
export const waitUntilStored = (page: Page, pattern: RegExp) =>
  page.waitForFunction(
    expected => Object.values(localStorage).some(value => expected.test(value)),
    pattern,
  );
