import {
  getVisibleScreen,
  launchApp,
  pressTab,
  pressTopBarButton,
} from '../test/jest/launchApp';

test('shows the five tabs', async () => {
  await launchApp();

  expect(getVisibleScreen().getAllByTestId(/^tab-/)).toHaveLength(5);
});

test('a tab press makes that tab the visible screen', async () => {
  const {services} = await launchApp();

  await pressTab('Ports');

  expect(services.navigator.getVisibleScreenId()).toBe('Ports');
});

test('the back button closes a pushed screen', async () => {
  const {openScreen} = await launchApp();
  await openScreen('Favourites');

  await pressTopBarButton('back');

  expect(getVisibleScreen().queryByTestId('top-bar-back')).toBeNull();
});
