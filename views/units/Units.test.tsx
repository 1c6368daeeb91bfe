import {fireEvent} from '@testing-library/react-native';
import {selectUnitOverrides} from '../../store/settings';
import {getVisibleScreen, launchApp} from '../../test/jest/launchApp';
import {createShip} from '../../test/stub-api/ships';

test('an override changes the unit that the weather is shown in', async () => {
  const {openScreen} = await launchApp();
  await openScreen('Units');

  fireEvent.press(getVisibleScreen().getByText('°F'));
  await openScreen('ShipDetail', {shipId: createShip().id});

  expect(await getVisibleScreen().findByText(/°F/)).toBeOnTheScreen();
});

test('Auto removes the override', async () => {
  const {openScreen, store} = await launchApp();
  await openScreen('Units');
  fireEvent.press(getVisibleScreen().getByText('°F'));

  fireEvent.press(getVisibleScreen().getAllByText('Auto')[0]!);

  expect(selectUnitOverrides(store.getState())).toStrictEqual({});
});
