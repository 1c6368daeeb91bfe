import {getVisibleScreen, launchApp} from '../../test/jest/launchApp';

test('shows the installed version', async () => {
  const {openScreen} = await launchApp();

  await openScreen('About');

  expect(await getVisibleScreen().findByText('Version 1.0.0')).toBeVisible();
});

test('shows the time zone of the phone', async () => {
  const {openScreen} = await launchApp();

  await openScreen('About');

  expect(await getVisibleScreen().findByText('UTC')).toBeVisible();
});
