import {act, fireEvent} from '@testing-library/react-native';
import {toggleFavourite, type FavouriteTarget} from '../../store/favourites';
import {getVisibleScreen, launchApp} from '../../test/jest/launchApp';

const ICON: FavouriteTarget = {kind: 'ship', refId: '9829930'};
const HARMONY: FavouriteTarget = {kind: 'ship', refId: '9682875'};

const openFavourites = async (
  targets: FavouriteTarget[],
  isOffline = false,
) => {
  const {store, openScreen} = await launchApp({isOffline});
  await act(async () =>
    targets.forEach(target => store.dispatch(toggleFavourite(target))),
  );
  await openScreen('Favourites');
};

const performAction = async (name: string, actionName: string) => {
  const handle = await getVisibleScreen().findByLabelText(`Reorder ${name}`);
  await act(async () =>
    fireEvent(handle, 'accessibilityAction', {nativeEvent: {actionName}}),
  );
};

const listNames = () =>
  getVisibleScreen()
    .queryAllByText(/of the Seas$/)
    .map(text => text.props.children);

test('with no favourites, offers to find a ship', async () => {
  await openFavourites([]);

  expect(
    getVisibleScreen().getByRole('button', {name: 'Find a ship'}),
  ).toBeTruthy();
});

test('a ship that is underway shows its speed and destination', async () => {
  await openFavourites([ICON]);

  expect(
    await getVisibleScreen().findByText('19.4 kn · to Cozumel'),
  ).toBeTruthy();
});

test('the Ports segment lists favourite ports', async () => {
  await openFavourites([{kind: 'port', refId: 'MXCZM'}]);

  fireEvent.press(getVisibleScreen().getByRole('radio', {name: 'Ports'}));

  expect(await getVisibleScreen().findByText('Cozumel')).toBeTruthy();
});

test('a screen reader can move a row', async () => {
  await openFavourites([ICON, HARMONY]);

  await performAction('Icon of the Seas', 'moveDown');

  expect(listNames()).toEqual(['Harmony of the Seas', 'Icon of the Seas']);
});

test('a screen reader can remove a row', async () => {
  await openFavourites([ICON, HARMONY]);

  await performAction('Icon of the Seas', 'remove');

  expect(listNames()).toEqual(['Harmony of the Seas']);
});

test('Undo returns a removed row to its position', async () => {
  await openFavourites([ICON, HARMONY]);
  await performAction('Icon of the Seas', 'remove');

  await act(async () => fireEvent.press(getVisibleScreen().getByText('Undo')));

  expect(listNames()).toEqual(['Icon of the Seas', 'Harmony of the Seas']);
});

test('a ship that left the catalog still has a row', async () => {
  await openFavourites([{kind: 'ship', refId: '1000000'}]);

  expect(
    await getVisibleScreen().findByLabelText('Reorder Unlisted ship'),
  ).toBeTruthy();
});

test('offline with no cached ships, offers Retry', async () => {
  await openFavourites([ICON], true);

  expect(
    await getVisibleScreen().findByRole('button', {name: 'Retry'}),
  ).toBeTruthy();
});
