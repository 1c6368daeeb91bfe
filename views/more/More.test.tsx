import {userEvent} from '@testing-library/react-native';
import {createNativeNavigator} from '../../native/navigation/navigator';
import {selectThemePreference} from '../../store/settings';
import {getVisibleScreen, launchApp, pressTab} from '../../test/jest/launchApp';
import {themes} from '../../theme/theme';

test('the chosen appearance is kept after a relaunch', async () => {
  const {services} = await launchApp();
  await pressTab('More');
  await userEvent.press(getVisibleScreen().getByRole('radio', {name: 'Dark'}));

  const {store} = await launchApp({services: {storage: services.storage}});

  expect(selectThemePreference(store.getState())).toBe('dark');
});

describe('choosing Dark', () => {
  const chooseDark = async () => {
    await pressTab('More');
    await userEvent.press(
      getVisibleScreen().getByRole('radio', {name: 'Dark'}),
    );
  };

  test('darkens the native bars', async () => {
    const {services} = await launchApp();
    const applyTheme = jest.spyOn(services.navigator, 'applyTheme');

    await chooseDark();

    expect(applyTheme).toHaveBeenLastCalledWith(themes.dark, 'dark');
  });

  test('darkens the map', async () => {
    await launchApp();

    await chooseDark();

    await pressTab('Map');
    const map = await getVisibleScreen().findByTestId('map');
    expect(map.props.colors.water).toBe(themes.dark.colors.mapWater);
  });
});

test.each([
  ['Plan Your Next Cruise', 'QuoteRequest'],
  ['Favourites', 'Favourites'],
  ['Checklists', 'Checklists'],
  ['Widget', 'WidgetSettings'],
  ['Link another device', 'LinkDevice'],
  ['Recovery code', 'RecoveryCode'],
  ['About', 'About'],
])('the row "%s" opens %s', async (name, route) => {
  const navigator = createNativeNavigator();
  const openScreen = jest.spyOn(navigator, 'openScreen');
  await launchApp({services: {navigator}});
  await pressTab('More');

  await userEvent.press(getVisibleScreen().getByRole('button', {name}));

  expect(openScreen).toHaveBeenCalledWith(route);
});
