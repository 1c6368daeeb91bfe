import {getVisibleScreen} from '../playwright/app';
import {expect, test} from '../playwright/fixtures';
import {openSearch, searchShips} from '../playwright/ships';

test('searching "ha" finds a ship whose detail has speed, heading, destination and weather', async ({
  page,
}) => {
  await openSearch(page);
  await searchShips(page, 'ha');
  const screen = getVisibleScreen(page);
  await expect(
    screen.getByRole('button', {name: /^Harmony of the Seas/}),
  ).toBeVisible();

  // The simulated ships keep moving, so the test takes any match that is at sea.
  await screen
    .getByRole('button', {name: /Underway$/})
    .filter({hasNotText: 'Last seen'})
    .first()
    .click();

  await expect(screen.getByText(/^\d+\.\d\s*knSpeed$/)).toBeVisible();
  await expect(screen.getByText(/^\d+°Heading [NESW]+$/)).toBeVisible();
  await expect(screen.getByText(/^(ETA .+|Destination)$/)).toBeVisible();
  await expect(
    screen.getByRole('heading', {name: 'Weather at the ship'}),
  ).toBeVisible();
  await expect(screen.getByText(/^Wind from/)).toBeVisible();
});
