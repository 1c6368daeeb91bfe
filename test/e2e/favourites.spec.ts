import {getVisibleScreen, launchApp} from '../playwright/app';
import {openFavourites, starShips} from '../playwright/favourites';
import {expect, test} from '../playwright/fixtures';
import {startRowDrag, swipeLeft} from '../playwright/gestures';

test('dragging a favourite by its handle reorders the list', async ({page}) => {
  await launchApp(page);
  await openFavourites(page);
  await starShips(page, ['Icon of the Seas', 'Noordam']);

  await startRowDrag(page, 'Icon of the Seas', 70);
  await page.mouse.up();

  await expect(
    getVisibleScreen(page).getByText(/^(Icon of the Seas|Noordam)$/),
  ).toHaveText(['Noordam', 'Icon of the Seas']);
});

test('swiping a favourite away does not open it', async ({page}) => {
  await launchApp(page);
  await openFavourites(page);
  await starShips(page, ['Noordam']);

  await swipeLeft(
    getVisibleScreen(page).getByRole('button', {name: /^Noordam/}),
  );

  await expect(
    getVisibleScreen(page).getByText('No favourite ships yet'),
  ).toBeVisible();
});
