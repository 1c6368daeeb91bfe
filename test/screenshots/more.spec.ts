import type {Page} from '@playwright/test';
import {launchApp, openTab, pressButton} from '../playwright/app';
import {captureScreen} from '../playwright/captureScreen';
import {test} from '../playwright/fixtures';

const openMore = async (page: Page) => {
  await launchApp(page);
  await openTab(page, 'More');
};

test('More @main', async ({page, context}) => {
  await openMore(page);
  await captureScreen(page, 'more');
  await context.setOffline(true);
  await page.getByText('Delete all my data').scrollIntoViewIfNeeded();
  await captureScreen(page, 'more-offline');
});

test('About @main', async ({page}) => {
  await openMore(page);
  await pressButton(page, 'About');
  await captureScreen(page, 'about');
});

test('licences', async ({page}) => {
  await openMore(page);
  await pressButton(page, 'About');
  await pressButton(page, 'Open-source licences');
  await captureScreen(page, 'licences');
  await pressButton(page, /^Inter/);
  await captureScreen(page, 'licences-expanded');
});

for (const [title, name] of [
  ['Privacy policy', 'privacy-policy'],
  ['Terms of use', 'terms'],
] as const) {
  test(title, async ({page}) => {
    await openMore(page);
    await pressButton(page, 'About');
    await pressButton(page, title);
    await captureScreen(page, name);
  });
}
