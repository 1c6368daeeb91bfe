import {getVisibleScreen, launchApp} from '../playwright/app';
import {openFavourites, starShips} from '../playwright/favourites';
import {expect, test} from '../playwright/fixtures';
import {swipeLeft} from '../playwright/gestures';

test('a starred ship is listed in Favourites, and stays removed after a swipe and a relaunch', async ({
  page,
}) => {
  const screen = getVisibleScreen(page);
  await launchApp(page);
  await openFavourites(page);
  await starShips(page, ['Icon of the Seas', 'Noordam']);
  const row = screen.getByRole('button', {name: /^Icon of the Seas/});
  await expect(row).toBeVisible();

  await swipeLeft(row);
  await expect(page.getByText('Icon of the Seas removed')).toBeVisible();
  await launchApp(page);
  await openFavourites(page);

  await expect(screen.getByRole('button', {name: /^Noordam/})).toBeVisible();
  await expect(row).toBeHidden();
});
