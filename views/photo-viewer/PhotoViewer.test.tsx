import {act, waitFor} from '@testing-library/react-native';
import {deleteCruise} from '../../store/deleteCruise';
import {addPhotosFromLibrary} from '../../store/photoTransfers';
import {getVisibleScreen, launchApp} from '../../test/jest/launchApp';
import {pressButton, seedCruise} from '../../test/jest/logbook';

const openTwoPhotos = async (index: number) => {
  const app = await launchApp({isOffline: true});
  const cruiseId = await seedCruise(app.store);
  await act(() => app.store.dispatch(addPhotosFromLibrary(cruiseId)));
  await act(() => app.store.dispatch(addPhotosFromLibrary(cruiseId)));
  await app.openScreen('PhotoViewer', {cruiseId, index});
  return {...app, cruiseId};
};

test('Next shows the following photo', async () => {
  await openTwoPhotos(0);

  await pressButton('Next photo');

  expect(getVisibleScreen().getByText('2 of 2')).toBeOnTheScreen();
});

test('deleting the last photo shows the one before it', async () => {
  const {services} = await openTwoPhotos(1);
  await pressButton('Delete photo');

  await act(async () => services.dialogs.pressButton('Delete'));

  expect(getVisibleScreen().getByText('1 of 1')).toBeOnTheScreen();
});

test('closes when the cruise is deleted on another device', async () => {
  const {store, services, cruiseId} = await openTwoPhotos(0);

  await act(async () =>
    store.dispatch(deleteCruise({id: cruiseId, keepLists: false})),
  );

  await waitFor(() =>
    expect(services.navigator.getVisibleScreenId()).toBe('Home'),
  );
});
