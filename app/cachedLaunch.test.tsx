import {waitFor} from '@testing-library/react-native';
import {toggleFavourite} from '../store/favourites';
import {selectShips} from '../store/fleet';
import {getVisibleScreen, launchApp} from '../test/jest/launchApp';
import {defaultReplies} from '../test/stub-api/defaultReplies';
import {createShip} from '../test/stub-api/ships';
import {addCruise} from '../test/sync/rows';

const endlessReplies = Object.fromEntries(
  Object.keys(defaultReplies).map(route => [
    route,
    () => new Promise(() => {}),
  ]),
);

test('Home shows the cached cruise and ship before any request returns', async () => {
  const {store, services} = await launchApp();
  await waitFor(() => expect(selectShips(store.getState())).not.toEqual([]));
  addCruise(store, {departDate: '2099-07-03', returnDate: '2099-07-10'});
  store.dispatch(toggleFavourite({kind: 'ship', refId: createShip().id}));

  await launchApp({
    services: {storage: services.storage},
    replies: endlessReplies,
  });

  expect(getVisibleScreen().getByText(/Noordam/)).toBeTruthy();
  expect(getVisibleScreen().getByText('Icon of the Seas')).toBeTruthy();
});
