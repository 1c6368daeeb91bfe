import type {KeyValueStorage} from '../../services/storage';
import {createMemoryStorage} from '../../test/fakes/storage';
import {
  launchDevice,
  relaunchDevice,
  selectLogbook,
} from '../../test/sync/device';
import {addChecklist, addCruise} from '../../test/sync/rows';
import {
  createVersion1Storage,
  CRUISE_GROUP_KEY,
} from '../../test/sync/storedVersion1';
import {eraseLocalData} from '../account';
import {toggleChecklistItem} from '../checklistItems';
import {selectCruises} from '../cruises';
import {selectPorts} from '../ports';
import {selectCursor} from '../sync/tables';

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;

const readAllValues = async (storage: KeyValueStorage) =>
  Object.values(await storage.getMany(await storage.getAllKeys())) as string[];

beforeEach(() => {
  // redux-persist logs each failed write.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

test('a logbook of several megabytes is stored in values that Android can read', async () => {
  const device = await launchDevice();
  const itemTexts = Array<string>(100).fill('🧳'.repeat(200));
  for (let index = 0; index < 40; index++) {
    addChecklist(
      device,
      itemTexts,
      addCruise(device, {memories: '🐋'.repeat(20_000)}),
    );
  }

  await device.flush();

  const sizes = (await readAllValues(device.services.storage)).map(value =>
    Buffer.byteLength(value),
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeGreaterThan(
    3 * ANDROID_VALUE_LIMIT_BYTES,
  );
  expect(Math.max(...sizes)).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
});

test('a logbook with more groups than one read takes opens whole', async () => {
  const device = await launchDevice();
  for (let index = 0; index < 1000; index++) {
    addCruise(device);
  }

  const relaunchedDevice = await relaunchDevice(device);

  expect(selectCruises(relaunchedDevice.getState())).toEqual(
    selectCruises(device.getState()),
  );
});

test('a tick writes one list and the cursor, in one call', async () => {
  const device = await launchDevice();
  const {listId, items} = addChecklist(device, ['Passport']);
  addChecklist(device, ['Hat']);
  await device.flush();
  const setMany = jest.spyOn(device.services.storage, 'setMany');

  device.dispatch(toggleChecklistItem(items[0]!));
  await device.flush();

  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    ['persist:checklistItems', `persist:checklistItems:${listId}`],
  ]);
});

test('the save after a failed one includes its rows', async () => {
  const device = await launchDevice();
  await device.flush();
  jest
    .spyOn(device.services.storage, 'setMany')
    .mockRejectedValueOnce(new Error('Disk full.'));
  addCruise(device);
  await device.flush();

  addCruise(device);

  expect(selectCruises((await relaunchDevice(device)).getState())).toHaveLength(
    2,
  );
});

test('a table that cannot be read is whole at the next launch', async () => {
  const storage = createVersion1Storage();
  const getMany = jest
    .spyOn(storage, 'getMany')
    .mockRejectedValue(new Error('Database locked.'));
  const device = await launchDevice({storage});
  await device.flush();
  getMany.mockRestore();

  const state = (await relaunchDevice(device)).getState();

  expect(selectCruises(state)).toHaveLength(1);
  expect(selectCursor(state)).toBe(5);
});

test('a corrupt cache is dropped and the logbook opens', async () => {
  const device = await launchDevice({
    storage: createVersion1Storage({'persist:ports': '{"rows":'}),
  });

  expect(selectPorts(device.getState())).toEqual([]);
  expect(selectCruises(device.getState())).toHaveLength(1);
});

test('corrupt settings are backed up', async () => {
  const storage = createMemoryStorage({'persist:settings': '{"theme":'});

  await (await launchDevice({storage})).flush();

  expect(await storage.getItem('corrupt:persist:settings')).toBe('{"theme":');
});

test('a corrupt cursor loses no row', async () => {
  const device = await launchDevice({
    storage: createVersion1Storage({'persist:cruises': '\0'}),
  });

  expect(selectCruises((await relaunchDevice(device)).getState())).toHaveLength(
    1,
  );
});

describe.each(['{"c0": {"values": {"memories": "Wha', '{"c0": 1}'])(
  'the corrupt group %s',
  text => {
    const launchCorruptDevice = () =>
      launchDevice({
        storage: createVersion1Storage({[CRUISE_GROUP_KEY]: text}),
      });

    test('is backed up', async () => {
      const device = await launchCorruptDevice();
      await device.flush();

      expect(
        await device.services.storage.getItem(`corrupt:${CRUISE_GROUP_KEY}`),
      ).toBe(text);
    });

    test('leaves the other rows readable', async () => {
      const device = await launchCorruptDevice();

      expect(selectLogbook(device.getState()).items).toHaveLength(1);
    });

    test('makes the next sync pull every row', async () => {
      const device = await relaunchDevice(await launchCorruptDevice());

      expect(selectCursor(device.getState())).toBe(0);
    });
  },
);

test('erasing leaves no user text in storage, backups included', async () => {
  const storage = createVersion1Storage({
    'corrupt:persist:cruises:old': 'Whales',
  });
  const device = await launchDevice({storage});

  await device.dispatch(eraseLocalData());

  expect((await readAllValues(storage)).join()).not.toMatch(
    /Whales|Passport|Packing|9230115/,
  );
});
