import {act, waitFor} from '@testing-library/react-native';
import {deleteAllData} from '../store/account';
import {selectCruises} from '../store/cruises';
import {toggleFavourite} from '../store/favourites';
import {addPhotosFromLibrary} from '../store/photoTransfers';
import {createQuote} from '../store/quotes';
import {saveVoyage} from '../store/savedVoyages';
import {setWidgetTarget} from '../store/widgetConfig';
import {launchApp, stopApp} from '../test/jest/launchApp';
import {quoteFields} from '../test/stub-api/quotes';
import {sailedVoyage} from '../test/stub-api/voyages';
import {addChecklist, addCruise} from '../test/sync/rows';

const PRIVATE_TEXT = 'private text';

/** Fills every kind of user data, deletes it all, and returns a pattern that matches it. */
const fillAndDelete = async () => {
  const app = await launchApp();
  const {store, services} = app;
  const cruiseId = await act(async () => {
    const id = addCruise(store, {
      shipName: PRIVATE_TEXT,
      departDate: '2099-07-03',
      returnDate: '2099-07-10',
    });
    addChecklist(store, [PRIVATE_TEXT], id);
    store.dispatch(toggleFavourite({kind: 'ship', refId: PRIVATE_TEXT}));
    store.dispatch(createQuote({...quoteFields, notes: PRIVATE_TEXT}));
    store.dispatch(setWidgetTarget(id));
    await store.dispatch(addPhotosFromLibrary(id));
    return id;
  });
  await waitFor(() =>
    expect(services.pushSender.getScheduled()).toHaveLength(1),
  );
  await saveVoyage(services.storage, 'cruise-without-record', {
    requestKey: PRIVATE_TEXT,
    voyage: sailedVoyage,
  });

  await act(() => store.dispatch(deleteAllData()));
  return {...app, privatePattern: new RegExp(`${PRIVATE_TEXT}|${cruiseId}`)};
};

afterEach(() => jest.restoreAllMocks());

test('no stored key or value identifies the deleted data', async () => {
  const {
    services: {storage},
    privatePattern,
  } = await fillAndDelete();

  await stopApp();

  const items = await storage.getMany(await storage.getAllKeys());
  expect(JSON.stringify(items)).not.toMatch(privatePattern);
});

test('nothing is uploaded to the next account', async () => {
  const {
    services: {storage, photoFiles},
  } = await fillAndDelete();

  const {api} = await launchApp({services: {storage, photoFiles}});

  await waitFor(() => expect(api.getRequests('PUT /sync')).not.toEqual([]));
  expect(JSON.parse(api.getRequests('PUT /sync')[0]!.body).changes).toEqual([]);
});

test('a table that failed to load at launch does not return at the next one', async () => {
  const {
    store: firstStore,
    services: {storage},
  } = await launchApp();
  await act(async () => addCruise(firstStore));
  await stopApp();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const unreadableStorage = {
    ...storage,
    getMany: () => Promise.reject(new Error('The read failed.')),
  };
  const {store} = await launchApp({services: {storage: unreadableStorage}});

  await act(() => store.dispatch(deleteAllData()));

  const lastLaunch = await launchApp({services: {storage}});
  expect(selectCruises(lastLaunch.store.getState())).toEqual([]);
});
