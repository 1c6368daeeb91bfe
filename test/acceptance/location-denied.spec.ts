import {pressButton} from '../playwright/app';
import {expect, test} from '../playwright/fixtures';
import {openMap, tapMap} from '../playwright/ships';

test('Near me without location permission explains why and offers a map pick', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await openMap(page);

  await pressButton(page, 'Near me');
  await expect(page.getByText('Location is turned off')).toBeVisible();

  await pressButton(page, 'Pick a point on the map');
  await tapMap(page, {x: 8, y: 400});
  await expect(page.getByText('Near this point')).toBeVisible();
});
