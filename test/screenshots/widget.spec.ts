import type {Page} from '@playwright/test';
import {launchApp, openTab, pressButton} from '../playwright/app';
import {captureScreen} from '../playwright/captureScreen';
import {addCruise, getCruiseDates} from '../playwright/cruises';
import {test} from '../playwright/fixtures';

const captureStyles = async (page: Page, name: string) => {
  await openTab(page, 'More');
  await pressButton(page, 'Widget');
  for (const style of ['Ocean', 'Classic', 'Minimal']) {
    await page.getByRole('radio', {name: style, exact: true}).click();
    await captureScreen(page, `${name}-${style.toLowerCase()}`);
  }
};

test.beforeEach(async ({page}) => {
  test.slow();
  await launchApp(page);
});

test('counting down @main', async ({page}) => {
  await addCruise(page, {
    shipName: 'Icon of the Seas',
    ...(await getCruiseDates(page, 30)),
  });
  await captureStyles(page, 'widget');
});

test('without a cruise', async ({page}) => {
  await captureStyles(page, 'widget-empty');
});

test('on a world cruise with a long non-Latin name', async ({page}) => {
  await addCruise(page, {
    shipName: '飛鳥III 世界一周クルーズ · Grand World Voyage',
    ...(await getCruiseDates(page, -99, 120)),
  });
  await captureStyles(page, 'widget-on-board');
});
