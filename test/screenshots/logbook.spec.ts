import type {Page} from '@playwright/test';
import {
  getVisibleScreen,
  launchApp,
  openTab,
  pressButton,
} from '../playwright/app';
import {captureScreen} from '../playwright/captureScreen';
import {
  addCruise,
  fillCruise,
  getCruiseDates,
  openCruiseEditor,
} from '../playwright/cruises';
import {test} from '../playwright/fixtures';

const LONG_SHIP_NAME =
  'The Magnificent Empress of the Seven Southern Seas and Her Outlying Islands';

const scrollToEnd = async (page: Page) => {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 5000);
};

test('my cruises @main', async ({page}) => {
  await launchApp(page);
  await openTab(page, 'My Cruises');
  await captureScreen(page, 'my-cruises-empty');

  await addCruise(page, {
    shipName: 'Icon of the Seas',
    embarkPort: 'Miami',
    ...(await getCruiseDates(page, 30)),
  });
  await addCruise(page, {
    shipName: 'Discovery Princess',
    embarkPort: 'Seattle',
    ...(await getCruiseDates(page, 188)),
  });
  await addCruise(page, {
    shipName: 'MSC World Europa',
    destinations: ['Barcelona', 'Marseille', 'Genoa', 'Naples', 'Valletta'],
    ...(await getCruiseDates(page, -120)),
  });
  await addCruise(page, {
    shipName: 'Iona',
    destinations: ['Stavanger', 'Ålesund'],
    ...(await getCruiseDates(page, -617)),
  });
  await captureScreen(page, 'my-cruises');
  await scrollToEnd(page);
  await captureScreen(page, 'my-cruises-end');
});

test('my cruises with unusual names and lengths @main', async ({page}) => {
  await launchApp(page);
  await addCruise(page, {
    shipName: LONG_SHIP_NAME,
    embarkPort: 'Southampton',
    ...(await getCruiseDates(page, -99, 120)),
  });
  await addCruise(page, {
    shipName: '飛鳥II クリスマス ワンナイト',
    embarkPort: 'Yokohama',
    ...(await getCruiseDates(page, 1200, 1)),
  });
  await addCruise(page, {
    shipName: 'Князь Владимир',
    ...(await getCruiseDates(page, -4, 1)),
  });
  await captureScreen(page, 'my-cruises-unusual');
  await scrollToEnd(page);
  await captureScreen(page, 'my-cruises-unusual-end');
});

test('cruise editor @main', async ({page}) => {
  await launchApp(page);
  await openCruiseEditor(page);
  await captureScreen(page, 'cruise-editor-new');

  await pressButton(page, 'Save');
  await captureScreen(page, 'cruise-editor-required');

  await fillCruise(page, {
    shipName: 'Icon of the Seas',
    embarkPort: 'Miami',
    destinations: ['Cozumel', 'Roatán', 'Costa Maya'],
    ...(await getCruiseDates(page, 30, -7)),
  });
  await pressButton(page, 'Save');
  await captureScreen(page, 'cruise-editor-invalid-dates');

  await pressButton(page, /^Return,/);
  await captureScreen(page, 'cruise-editor-date-picker');

  await pressButton(page, 'Cancel');
  await captureScreen(page, 'cruise-editor-discard');
});

test('cruise editor for a saved cruise', async ({page}) => {
  await launchApp(page);
  await addCruise(page, {
    shipName: LONG_SHIP_NAME,
    cabin: '10264',
    memories: 'Watched the skyline slip away from deck 15. 最高の旅でした。',
    ...(await getCruiseDates(page, -40)),
  });
  await getVisibleScreen(page).getByText(LONG_SHIP_NAME).click();
  await pressButton(page, 'Edit');
  await scrollToEnd(page);
  await captureScreen(page, 'cruise-editor-saved');

  await pressButton(page, 'Delete cruise');
  await captureScreen(page, 'cruise-editor-delete');
});
