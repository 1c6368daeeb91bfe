import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Dimensions,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type {ReactTestInstance} from 'react-test-renderer';
import {showToast} from '../../components/toast/toast';
import {
  getVisibleScreen,
  launchApp,
  pressTopBarButton,
} from '../jest/launchApp';
import {pressText} from '../jest/map';

const {width, height: windowHeight} = Dimensions.get('window');
const STATUS_BAR_HEIGHT = 59;
const TOP_BAR_BOTTOM = 103;
const HOME_INDICATOR_HEIGHT = 34;
const KEYBOARD_HEIGHT = 336;

const setSafeArea = (y: number, top: number) => {
  const frame = {x: 0, y, width, height: windowHeight - y};
  const insets = {top, bottom: HOME_INDICATOR_HEIGHT, left: 0, right: 0};
  jest.mocked(useSafeAreaFrame).mockReturnValue(frame);
  jest.mocked(useSafeAreaInsets).mockReturnValue(insets);
};

/** The sum of one padding over the host views around `element`. */
const sumPadding = (
  element: ReactTestInstance | null,
  side: keyof ViewStyle,
): number => {
  if (!element) {
    return 0;
  }
  const isHost = typeof element.type === 'string';
  const padding = isHost && StyleSheet.flatten(element.props.style)?.[side];
  return (padding || 0) + sumPadding(element.parent, side);
};

const showKeyboard = () =>
  act(async () => {
    const layout = {x: 0, y: 0, width, height: windowHeight - TOP_BAR_BOTTOM};
    for (const view of screen.UNSAFE_getAllByType(KeyboardAvoidingView)) {
      fireEvent(view.children[0] as ReactTestInstance, 'layout', {
        nativeEvent: {layout},
        persist: jest.fn(),
      });
    }
    DeviceEventEmitter.emit(
      Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow',
      {endCoordinates: {screenY: windowHeight - KEYBOARD_HEIGHT}},
    );
  });

const openChecklistSheet = async () => {
  const {openScreen} = await launchApp();
  await openScreen('Checklists');
  await pressText('New checklist');
  return getVisibleScreen().findByText('Shore excursions');
};

const openQuoteForm = async () => {
  const {openScreen} = await launchApp();
  await openScreen('QuoteRequest');
  return getVisibleScreen().findByRole('button', {name: /quote/i});
};

beforeEach(() => setSafeArea(TOP_BAR_BOTTOM, 0));

describe('safe areas', () => {
  test('a tab starts below the status bar', async () => {
    setSafeArea(0, STATUS_BAR_HEIGHT);
    await launchApp();

    const title = getVisibleScreen().getByText(/^Good /);

    expect(sumPadding(title, 'paddingTop')).toBe(STATUS_BAR_HEIGHT);
  });

  test('a footer ends above the home indicator', async () => {
    const button = await openQuoteForm();

    expect(sumPadding(button, 'paddingBottom')).toBe(HOME_INDICATOR_HEIGHT);
  });
});

describe('the keyboard', () => {
  // On Android the native screen is already shortened, so more padding would count it twice.
  const expectedPadding =
    Platform.OS === 'ios' ? KEYBOARD_HEIGHT : HOME_INDICATOR_HEIGHT;

  test('lies directly below a footer', async () => {
    const button = await openQuoteForm();

    await showKeyboard();

    expect(sumPadding(button, 'paddingBottom')).toBe(expectedPadding);
  });

  test('does not resize a covered screen', async () => {
    await openQuoteForm();

    await showKeyboard();

    expect(sumPadding(screen.getByText(/^Good /), 'paddingBottom')).toBe(
      HOME_INDICATOR_HEIGHT,
    );
  });

  test('shortens the area of a sheet', async () => {
    await openChecklistSheet();

    const area = getVisibleScreen().UNSAFE_getByType(KeyboardAvoidingView);

    expect(within(area).getByText('Shore excursions')).toBeTruthy();
  });

  test('shortens the area of a toast', async () => {
    await launchApp();
    await act(async () => showToast({text: 'Saved'}));

    const area = getVisibleScreen().UNSAFE_getByType(KeyboardAvoidingView);

    expect(within(area).getByText('Saved')).toBeTruthy();
  });

  test('closes when a sheet opens', async () => {
    const {openScreen} = await launchApp();
    await openScreen('Checklists');
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressText('New checklist');

    expect(dismiss).toHaveBeenCalledTimes(1);
  });
});

test('a sheet hides the screen behind it from screen readers', async () => {
  await openChecklistSheet();

  const text = getVisibleScreen().getByText(/^No checklists/, {hidden: true});

  expect(text).not.toBeVisible();
});

describe('a toast', () => {
  test('is drawn only in the modal that covers the tabs', async () => {
    const {openScreen} = await launchApp();
    await openScreen('Terms');

    await act(async () => showToast({text: 'Saved'}));

    expect(screen.getAllByText('Saved')).toEqual([
      getVisibleScreen().getByText('Saved'),
    ]);
  });

  test('lies above the footer and the home indicator', async () => {
    const button = await openQuoteForm();
    fireEvent(button, 'layout', {nativeEvent: {layout: {height: 72}}});

    await act(async () => showToast({text: 'Saved'}));

    expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(
      HOME_INDICATOR_HEIGHT + 72,
    );
  });

  test('moves to the tab when the modal closes', async () => {
    const {openScreen} = await launchApp();
    await openScreen('Terms');
    await act(async () => showToast({text: 'Saved'}));

    await pressTopBarButton('Close');

    expect(await getVisibleScreen().findByText('Saved')).toBeTruthy();
  });
});
