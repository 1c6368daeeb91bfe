import {launchDevice, type Device} from '../test/sync/device';
import {
  moveFavourite,
  selectFavouriteRefIds,
  selectFavourites,
  selectIsFavourite,
  toggleFavourite,
} from './favourites';

let device: Device;

const toggleShip = (refId: string) =>
  device.dispatch(toggleFavourite({kind: 'ship', refId}));
const getShipIds = () => selectFavouriteRefIds(device.getState(), 'ship');

beforeEach(async () => {
  device = await launchDevice();
  toggleShip('first');
  device.dispatch(toggleFavourite({kind: 'port', refId: 'MXCZM'}));
  toggleShip('second');
});

test('a second toggle removes the favourite', () => {
  toggleShip('first');

  expect(
    selectIsFavourite(device.getState(), {kind: 'ship', refId: 'first'}),
  ).toBe(false);
});

test('a ship that is starred again goes last', () => {
  toggleShip('first');
  toggleShip('first');

  expect(getShipIds()).toEqual(['second', 'first']);
});

test('a move counts only favourites of the same kind', () => {
  const {id} = selectFavourites(device.getState(), 'ship')[0]!;

  device.dispatch(moveFavourite({id, toIndex: 1}));

  expect(getShipIds()).toEqual(['second', 'first']);
});
