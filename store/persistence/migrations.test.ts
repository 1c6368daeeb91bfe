import {combineReducers, legacy_createStore} from '@reduxjs/toolkit';
import {persistStore, type MigrationManifest} from 'redux-persist';
import type {KeyValueStorage} from '../../services/storage';
import {launchDevice, selectLogbook} from '../../test/sync/device';
import {
  createVersion1Storage,
  CRUISE_GROUP_KEY,
} from '../../test/sync/storedVersion1';
import {cruisesReducer, selectCruises} from '../cruises';
import {collectChanges} from '../sync/pendingRows';
import {persistTable} from './persistUserData';

const launchVersion2 = async (
  storage: KeyValueStorage,
  migration: MigrationManifest[string],
) => {
  const cruises = persistTable(
    {name: 'cruises', reducer: cruisesReducer},
    {storage, onSaveError: () => {}},
    {version: 2, migrations: {2: migration}},
  );
  const store = legacy_createStore(combineReducers({cruises}));
  await new Promise<void>(resolve => {
    const persistor = persistStore(store, null, () =>
      persistor.flush().then(resolve),
    );
  });
  return store;
};

const prefixCabins: MigrationManifest[string] = state =>
  JSON.parse(JSON.stringify(state), (key, value) =>
    key === 'cabin' ? `Cabin ${value}` : value,
  );

afterEach(() => jest.restoreAllMocks());

test('the rows that version 1 stored load', async () => {
  const device = await launchDevice({storage: createVersion1Storage()});

  expect(selectLogbook(device.getState())).toMatchObject({
    cruises: [
      {shipName: 'Noordam', memories: 'Whales 🐋', destinations: ['USJNU']},
    ],
    lists: [{title: 'Packing'}],
    items: [{text: 'Passport', done: true}],
    favourites: [{refId: '9230115'}],
    photos: [{width: 1600}],
  });
});

test('the changes that version 1 left pending are still pending', async () => {
  const device = await launchDevice({storage: createVersion1Storage()});

  expect(
    collectChanges(device.getState(), new Set()).map(
      change => change.timestamps,
    ),
  ).toEqual([{memories: 1790000000001}, {isDeleted: 1790000000002}]);
});

test('a migration runs once, and its result is saved', async () => {
  const storage = createVersion1Storage();
  await launchVersion2(storage, prefixCabins);

  const store = await launchVersion2(storage, prefixCabins);

  expect(selectCruises(store.getState())).toMatchObject([
    {cabin: 'Cabin 8021'},
  ]);
});

test('a migration that throws leaves the stored table as it was', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const storage = createVersion1Storage();
  const keys = ['persist:cruises', CRUISE_GROUP_KEY];
  const expectedValues = await storage.getMany(keys);

  await launchVersion2(storage, () => {
    throw new Error('Migration failed.');
  });

  expect(await storage.getMany(keys)).toEqual(expectedValues);
});
