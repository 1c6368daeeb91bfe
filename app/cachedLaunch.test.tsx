import {waitFor} from '@testing-library/react-native';
import {toggleFavourite} from '../store/favourites';
import {selectShips} from '../store/fleet';
import {getVisibleScreen, launchApp, stopApp} from '../test/jest/launchApp';
import {defaultReplies} from '../test/stub-api/defaultReplies';
import {createShip} from '../test/stub-api/ships';
import {addCruise} from '../test/sync/rows';

const endlessReplies = Object.fromEntries(
  Object.keys(defaultReplies).map(route => [
    route,
    () => new Promise(() => {}),
  ]),
);

const fillStorage = async () => {
  const {store, services} = await launchApp();
  await waitFor(() => expect(selectShips(store.getState())).not.toEqual([]));
  addCruise(store, {departDate: '2099-07-03', returnDate: '2099-07-10'});
  store.dispatch(toggleFavourite({kind: 'ship', refId: createShip().id}));
  await stopApp();
  return services.storage;
};

test('Home shows the cached cruise and ship before any request returns', async () => {
  const storage = await fillStorage();

  await launchApp({services: {storage}, replies: endlessReplies});

  expect(getVisibleScreen().getByText(/Noordam/)).toBeTruthy();
  expect(getVisibleScreen().getByText('Icon of the Seas')).toBeTruthy();
});

test('a launch does not write the fleet and port caches back', async () => {
  const storage = await fillStorage();
  const setItem = jest.spyOn(storage, 'setItem');

  await launchApp({services: {storage}, replies: endlessReplies});
  await stopApp();

  const writtenKeys = setItem.mock.calls.map(([key]) => key);
  expect(writtenKeys.filter(key => /fleet|ports/.test(key))).toEqual([]);
});
