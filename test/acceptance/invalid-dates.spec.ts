import {getVisibleScreen, launchApp, pressButton} from '../playwright/app';
import {
  fillCruise,
  getDateFromToday,
  openCruiseEditor,
} from '../playwright/cruises';
import {expect, test} from '../playwright/fixtures';

test('a return date before the departure shows an error and saves nothing', async ({
  page,
}) => {
  const screen = getVisibleScreen(page);
  await launchApp(page);
  await openCruiseEditor(page);
  await fillCruise(page, {
    shipName: 'Icon of the Seas',
    departDate: await getDateFromToday(page, 30),
    returnDate: await getDateFromToday(page, 23),
  });

  await pressButton(page, 'Save');

  await expect(screen.getByRole('alert')).toHaveText(
    'Return can’t be before departure.',
  );
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Discard');
  await expect(screen.getByText('Add your next cruise')).toBeVisible();
  await expect(screen.getByText('Icon of the Seas')).toHaveCount(0);
});
