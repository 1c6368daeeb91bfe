import {act, fireEvent} from '@testing-library/react-native';
import {BackHandler, DeviceEventEmitter} from 'react-native';
import {getVisibleScreen, launchApp, pressTab} from '../jest/launchApp';
import {pressText} from '../jest/map';

// React Native's name for handing the key to the activity, which pops, dismisses or changes tab.
const runNativeBack = jest.spyOn(BackHandler, 'exitApp');

const pressBackKey = () =>
  act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

const launchEditedForm = async () => {
  const app = await launchApp();
  await app.openScreen('CruiseEditor');
  fireEvent.changeText(await getVisibleScreen().findByLabelText('Cabin'), '7');
  await act(async () => {});
  return app;
};

const openChecklistSheet = async () => {
  const app = await launchApp();
  await app.openScreen('Checklists');
  await pressText('New checklist');
  await getVisibleScreen().findByText('Shore excursions');
};

beforeEach(() => runNativeBack.mockClear());

test('an unedited form leaves the key to the native stack', async () => {
  const {openScreen} = await launchApp();
  await openScreen('CruiseEditor');

  await pressBackKey();

  expect(runNativeBack).toHaveBeenCalledTimes(1);
});

test('an edited form asks before it closes', async () => {
  const {services} = await launchEditedForm();

  await pressBackKey();

  expect(runNativeBack).not.toHaveBeenCalled();
  expect(services.dialogs.getOpenDialog()).not.toBeNull();
});

test('Discard closes the edited form', async () => {
  const {services} = await launchEditedForm();
  await pressBackKey();

  await act(async () => services.dialogs.pressButton('Discard'));

  expect(services.navigator.getVisibleScreenId()).toBe('Home');
});

test('an edited form does not take the key from a picker above it', async () => {
  const {openScreen} = await launchEditedForm();
  await openScreen('PortPicker', {title: 'Port', onSelect: jest.fn()});

  await pressBackKey();

  expect(runNativeBack).toHaveBeenCalledTimes(1);
});

test('the key closes a sheet and keeps its screen', async () => {
  await openChecklistSheet();

  await pressBackKey();

  expect(runNativeBack).not.toHaveBeenCalled();
  // Queries skip the screen while a sheet hides it from screen readers.
  expect(getVisibleScreen().getByText(/^No checklists/)).toBeTruthy();
});

test('once a sheet has closed, the key goes to the native stack', async () => {
  await openChecklistSheet();
  await pressBackKey();

  await pressBackKey();

  expect(runNativeBack).toHaveBeenCalledTimes(1);
});

test('a sheet on a hidden tab does not take the key', async () => {
  await launchApp();
  await pressTab('Map');
  await pressText('All lines');
  await pressTab('More');

  await pressBackKey();

  expect(runNativeBack).toHaveBeenCalledTimes(1);
});
