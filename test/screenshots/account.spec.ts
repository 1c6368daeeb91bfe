import type {Page} from '@playwright/test';
import {launchApp, openTab, pressButton} from '../playwright/app';
import {captureScreen} from '../playwright/captureScreen';
import {addChecklist, openChecklists} from '../playwright/checklists';
import {enterLinkCode, openLinkDevice} from '../playwright/devices';
import {test} from '../playwright/fixtures';

const showDataRows = (page: Page) =>
  page
    .getByRole('button', {name: 'Delete all my data'})
    .scrollIntoViewIfNeeded();

test.beforeEach(({page}) => launchApp(page));

test('showing a link code @main', async ({page, context}) => {
  await openLinkDevice(page);
  await captureScreen(page, 'link-device');
  await pressButton(page, 'Get a link code');
  await page.getByTestId('account-code').waitFor();
  await captureScreen(page, 'link-device-code');
  await page.clock.setSystemTime(Date.now() + 11 * 60_000);
  await page.getByText('That code has expired').waitFor();
  await captureScreen(page, 'link-device-expired');
  await context.setOffline(true);
  await pressButton(page, 'Get a new code');
  await captureScreen(page, 'link-device-offline');
});

test('entering a wrong link code @main', async ({page}) => {
  await openLinkDevice(page);
  await enterLinkCode(page, 'AAAA-BBBB');
  await page.getByText(/wrong, used or expired/).waitFor();
  await captureScreen(page, 'link-device-wrong-code');
});

test('recovery code @main', async ({page}) => {
  await openTab(page, 'More');
  await pressButton(page, 'Recovery code');
  await captureScreen(page, 'recovery-code-intro');
  await pressButton(page, 'Create a recovery code');
  await pressButton(page, 'Create');
  await page.getByTestId('account-code').waitFor();
  await captureScreen(page, 'recovery-code');
  await page.getByRole('radio', {name: 'Enter a code'}).click();
  await captureScreen(page, 'recovery-code-enter');
});

test('sync states', async ({page, context}) => {
  await context.setOffline(true);
  await openChecklists(page);
  await addChecklist(page, 'Packing');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await showDataRows(page);
  await captureScreen(page, 'sync-offline');

  await page.route('**/sync', route => route.fulfill({status: 503, json: {}}));
  await context.setOffline(false);
  await page.getByText('Can’t sync right now').waitFor();
  await captureScreen(page, 'sync-unavailable');

  await page.unroute('**/sync');
  await page.getByText('Everything is synced').waitFor();
  await captureScreen(page, 'sync-done');
});

test('deleting all data', async ({page, context}) => {
  await openTab(page, 'More');
  await context.setOffline(true);
  await pressButton(page, 'Delete all my data');
  await captureScreen(page, 'delete-all-offline');
  await pressButton(page, 'OK');
  await context.setOffline(false);
  await page.getByText('Everything is synced').waitFor();
  await pressButton(page, 'Delete all my data');
  await captureScreen(page, 'delete-all-confirm');
  await pressButton(page, 'Delete everything');
  await page.getByText('All your data was deleted').waitFor();
  await captureScreen(page, 'delete-all-done');
});

test('an account that is gone', async ({page}) => {
  await openChecklists(page);
  await addChecklist(page, 'Packing');
  await page.route('**/sync', route => route.fulfill({status: 401, json: {}}));
  await page.reload();
  await page.getByRole('button', {name: 'Keep it'}).waitFor();
  await captureScreen(page, 'account-gone');
});
