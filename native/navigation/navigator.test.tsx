import {act, fireEvent} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {Navigation, type Options} from 'react-native-navigation';
import {getTabs} from '../../app/tabs';
import {setTheme} from '../../store/settings';
import {
  clearNavigationRoot,
  getVisibleScreen,
  launchApp,
} from '../../test/jest/launchApp';
import {themes} from '../../theme/theme';
import {createNativeNavigator} from './navigator';

const {colors: darkColors} = themes.dark;

const push = jest.spyOn(Navigation, 'push');
const pop = jest.spyOn(Navigation, 'pop');
const mergeOptions = jest.spyOn(Navigation, 'mergeOptions');
const setDefaultOptions = jest.spyOn(Navigation, 'setDefaultOptions');
const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

const getMergedOptions = (screenId: string | null): Options[] =>
  mergeOptions.mock.calls
    .filter(([id]) => id === screenId)
    .map(call => call[1]);

const launchEditedForm = async () => {
  const app = await launchApp();
  await app.openScreen('QuoteRequest');
  const field = await getVisibleScreen().findByLabelText('Name');
  await act(async () => fireEvent.changeText(field, 'A'));
  return {...app, screenId: app.services.navigator.getVisibleScreenId()};
};

beforeEach(() => jest.clearAllMocks());

test('a double tap opens one screen', async () => {
  const {navigator} = (await launchApp()).services;

  await act(async () => {
    navigator.openScreen('Units');
    navigator.openScreen('Units');
  });

  expect(push).toHaveBeenCalledTimes(1);
});

test('a double tap closes one screen', async () => {
  const {services, openScreen} = await launchApp();
  await openScreen('About');
  await openScreen('Licences');
  const screenId = services.navigator.getVisibleScreenId()!;

  await act(async () => {
    services.navigator.closeScreen(screenId);
    services.navigator.closeScreen(screenId);
  });

  expect(pop).toHaveBeenCalledTimes(1);
});

test('closing a screen that has already closed does nothing', async () => {
  const {services, openScreen} = await launchApp();
  await openScreen('Units');
  const screenId = services.navigator.getVisibleScreenId()!;
  await act(() => services.navigator.closeScreen(screenId));

  await services.navigator.closeScreen(screenId);

  expect(pop).toHaveBeenCalledTimes(1);
});

test('opening a screen closes the keyboard', async () => {
  const {openScreen} = await launchApp();

  await openScreen('Units');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a theme change keeps the back button of an edited form intercepted', async () => {
  const {store, screenId} = await launchEditedForm();

  await act(async () => store.dispatch(setTheme('dark')));

  expect(getMergedOptions(screenId).at(-1)?.topBar?.backButton).toEqual({
    color: darkColors.primary,
    popStackOnPress: false,
  });
});

describe('with no screen mounted', () => {
  const createIdleNavigator = () => {
    const navigator = createNativeNavigator();
    const screen = {presentation: 'root', hasTopBar: false};
    navigator.registerScreens(
      Object.fromEntries(getTabs().map(({name}) => [name, screen])) as never,
    );
    return navigator;
  };

  afterEach(clearNavigationRoot);

  test('a theme change reaches the tabs that were never visited', async () => {
    const navigator = createIdleNavigator();
    await navigator.setTabsRoot(getTabs());

    navigator.applyTheme(themes.dark, 'system');

    expect(
      getTabs().map(
        ({name}) => getMergedOptions(name)[0]?.bottomTab?.iconColor,
      ),
    ).toEqual(Array(5).fill(darkColors.textMuted));
  });

  test('each new root gets the theme, which a recreated activity has lost', async () => {
    const navigator = createIdleNavigator();
    navigator.applyTheme(themes.dark, 'system');
    setDefaultOptions.mockClear();

    await navigator.setTabsRoot(getTabs());

    expect(setDefaultOptions.mock.lastCall?.[0].statusBar?.style).toBe('light');
  });
});
