import {
  getVisibleScreen,
  launchApp,
  openTab,
  pressButton,
} from '../playwright/app';
import {addCruise, getCruiseDates} from '../playwright/cruises';
import {expect, test} from '../playwright/fixtures';

test('a cruise 30 days ahead shows 30 days in My Cruises and on the widget', async ({
  page,
}) => {
  await launchApp(page);

  await addCruise(page, {
    shipName: 'Noordam',
    ...(await getCruiseDates(page, 30)),
  });

  await expect(getVisibleScreen(page)).toContainText(/\D30 days/);
  await expect
    .poll(() =>
      page.evaluate(
        () => window.recorders.widgetStore.getSnapshot()?.timeline[0],
      ),
    )
    .toMatchObject({figure: '30', unit: 'days', title: 'Noordam'});
  await openTab(page, 'More');
  await pressButton(page, 'Widget');
  await expect(
    page.getByRole('img', {name: 'Ocean widget: 30 days, Noordam'}),
  ).toBeVisible();
});
