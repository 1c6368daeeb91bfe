import {getVisibleScreen, launchApp, pressButton} from '../playwright/app';
import {addChecklist, openChecklists} from '../playwright/checklists';
import {addCruise, getCruiseDates} from '../playwright/cruises';
import {expect, test} from '../playwright/fixtures';
import {openShipDetail} from '../playwright/ships';

test('"Add to My Cruises" fills in the ship', async ({page}) => {
  await openShipDetail(page, 'Icon of the Seas');

  await pressButton(page, 'Add to My Cruises');

  await expect(
    page.getByRole('textbox', {name: 'Ship', exact: true}),
  ).toHaveValue('Icon of the Seas');
});

test('the lists of a deleted cruise can be kept as standalone lists', async ({
  page,
}) => {
  const screen = getVisibleScreen(page);
  await launchApp(page);
  await addCruise(page, {
    shipName: 'Iona',
    ...(await getCruiseDates(page, 30)),
  });
  await screen.getByText('30 days').click();
  await addChecklist(page, 'Packing');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit');

  await pressButton(page, 'Delete cruise');
  await pressButton(page, 'Delete, keep lists');

  await expect(screen.getByText('Add your next cruise')).toBeVisible();
  await openChecklists(page);
  await expect(screen.getByText('Not tied to a cruise')).toBeVisible();
  await expect(screen.getByText('0/10')).toBeVisible();
});
