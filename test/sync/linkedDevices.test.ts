import {api as appApi} from '../../api/generated';
import {deleteAllData, joinAccount, keepLocalData} from '../../store/account';
import {
  moveChecklistItem,
  selectChecklistItems,
  toggleChecklistItem,
} from '../../store/checklistItems';
import {
  deleteChecklist,
  restoreChecklist,
  selectChecklistById,
} from '../../store/checklists';
import {
  markWelcomeSent,
  selectCruiseById,
  selectCruises,
  updateCruise,
} from '../../store/cruises';
import {deleteCruise} from '../../store/deleteCruise';
import {selectFavouriteRefIds, toggleFavourite} from '../../store/favourites';
import {LIMITS} from '../../store/limits';
import {selectPendingRowCount} from '../../store/sync/pendingRows';
import {
  selectIsAccountGone,
  selectSyncStatus,
} from '../../store/sync/syncStatus';
import {createMemoryTokenStore} from '../fakes/storage';
import {HOUR_MS, runWithClockOffset} from './clock';
import {
  launchDevice,
  linkDevices,
  relaunchDevice,
  syncInOrder,
  type Device,
} from './device';
import {syncThenKill} from './kill';
import {interceptNextResponse, loseNextResponse} from './networkFaults';
import {addChecklist, addCruise} from './rows';
import {startTemporaryApi, type TemporaryApi} from './temporaryApi';

let api: TemporaryApi;
let phone: Device;
let tablet: Device;

beforeAll(async () => {
  api = await startTemporaryApi();
});
afterAll(() => api.stop());

beforeEach(async () => {
  phone = await launchDevice({apiUrl: api.url});
  tablet = await launchDevice({apiUrl: api.url});
  await linkDevices(phone, tablet);
});

const setMemories = (device: Device, id: string, memories: string) =>
  device.dispatch(updateCruise({id, changes: {memories}}));

const getMemories = (device: Device, id: string) =>
  selectCruiseById(device.getState(), id)?.memories;

const listShipNames = (device: Device) =>
  selectCruises(device.getState())
    .map(cruise => cruise.shipName)
    .sort();

describe('edits', () => {
  test('an edit made after the clock was set back an hour survives', async () => {
    const id = addCruise(phone);
    await phone.sync();

    runWithClockOffset(-HOUR_MS, () => setMemories(phone, id, 'Whales'));
    await syncInOrder(phone, tablet);

    expect(getMemories(tablet, id)).toBe('Whales');
  });

  test('an edit made during a request survives its response', async () => {
    const id = addCruise(phone);
    interceptNextResponse(() => setMemories(phone, id, 'Whales'));

    await syncInOrder(phone, tablet);

    expect(getMemories(tablet, id)).toBe('Whales');
  });

  test('a pending edit survives a relaunch', async () => {
    const id = addCruise(phone, {memories: 'Whales'});

    await syncInOrder(await relaunchDevice(phone), tablet);

    expect(getMemories(tablet, id)).toBe('Whales');
  });

  test('a repeated request after a lost response creates no duplicate', async () => {
    addCruise(phone);
    loseNextResponse();

    await syncInOrder(phone, phone, tablet);

    expect(listShipNames(tablet)).toEqual(['Noordam']);
  });

  test('a kill before one table is saved loses none of its pulled rows', async () => {
    addChecklist(phone, ['Passport'], addCruise(phone));
    await phone.sync();

    const relaunchedTablet = await syncThenKill(tablet, 'cruises');
    await relaunchedTablet.sync();

    expect(listShipNames(relaunchedTablet)).toEqual(['Noordam']);
  });

  test('a move on one device and a tick on the other both survive', async () => {
    const {listId, items} = addChecklist(phone, ['Passport', 'Hat']);
    await syncInOrder(phone, tablet);

    tablet.dispatch(toggleChecklistItem(items[1]!));
    phone.dispatch(moveChecklistItem({...items[1]!, toIndex: 0}));
    await syncInOrder(tablet, phone);

    expect(selectChecklistItems(phone.getState(), listId)).toMatchObject([
      {text: 'Hat', done: true},
      {text: 'Passport', done: false},
    ]);
  });

  test('a ship starred on both devices is one favourite', async () => {
    phone.dispatch(toggleFavourite({kind: 'ship', refId: '9230115'}));
    tablet.dispatch(toggleFavourite({kind: 'ship', refId: '9230115'}));

    await syncInOrder(phone, tablet);

    expect(selectFavouriteRefIds(tablet.getState(), 'ship')).toEqual([
      '9230115',
    ]);
  });

  test('more rows than one request or page holds all arrive', async () => {
    const texts = Array.from({length: 700}, (_, index) => `Item ${index}`);
    const {listId, items} = addChecklist(phone, texts);

    await syncInOrder(phone, tablet);

    expect(selectChecklistItems(tablet.getState(), listId)).toEqual(items);
  });
});

describe('deletions', () => {
  test('a deleted cruise stays deleted when another device later marks it as welcomed', async () => {
    const id = addCruise(phone);
    await syncInOrder(phone, tablet);
    phone.dispatch(deleteCruise({id, keepLists: true}));
    await phone.sync();

    tablet.dispatch(markWelcomeSent(id));
    await tablet.sync();

    expect(listShipNames(tablet)).toEqual([]);
  });

  test('undo restores a list whose deletion was already synced', async () => {
    const {listId, items} = addChecklist(phone, ['Passport']);
    const list = selectChecklistById(phone.getState(), listId)!;
    phone.dispatch(deleteChecklist(listId));
    await phone.sync();

    phone.dispatch(restoreChecklist({list, items}));
    await syncInOrder(phone, tablet);

    expect(selectChecklistItems(tablet.getState(), listId)).toEqual(items);
  });
});

describe('limits', () => {
  test('the server accepts the longest memories in emoji', async () => {
    const memories = '🚢'.repeat(LIMITS.memoriesLength);
    const id = addCruise(phone, {memories});

    await syncInOrder(phone, tablet);

    expect(getMemories(tablet, id)).toBe(memories);
  });

  test('text with half an emoji syncs with a replacement character', async () => {
    const id = addCruise(phone, {memories: 'Whales \ud83d'});

    await syncInOrder(phone, tablet);

    expect(getMemories(tablet, id)).toBe('Whales \ufffd');
  });

  test('a rejected row does not block the others', async () => {
    addCruise(phone, {shipName: ''});
    addCruise(phone);

    await syncInOrder(phone, tablet);

    expect(listShipNames(tablet)).toEqual(['Noordam']);
  });

  test('a rejected row stays pending and is counted', async () => {
    addCruise(phone, {shipName: ''});

    await phone.sync();

    expect(selectPendingRowCount(phone.getState())).toBe(1);
    expect(selectSyncStatus(phone.getState()).rejectedRowCount).toBe(1);
  });
});

describe('accounts', () => {
  const launchWithSyncedCruise = async (shipName: string) => {
    const device = await launchDevice({apiUrl: api.url});
    addCruise(device, {shipName});
    await device.sync();
    return device;
  };

  test('a linked device merges its synced rows with those of the account', async () => {
    addCruise(phone);
    const newPhone = await launchWithSyncedCruise('Iona');

    await linkDevices(phone, newPhone);
    await syncInOrder(phone, newPhone, phone);

    expect(listShipNames(phone)).toEqual(['Iona', 'Noordam']);
    expect(listShipNames(newPhone)).toEqual(['Iona', 'Noordam']);
  });

  test('deleting all data includes the account that a device had before it was linked', async () => {
    const newPhone = await launchWithSyncedCruise('Iona');
    const tokenStore = createMemoryTokenStore();
    await tokenStore.setToken((await newPhone.services.tokenStore.getToken())!);
    const previousAccountDevice = await launchDevice({
      apiUrl: api.url,
      tokenStore,
    });
    await linkDevices(phone, newPhone);

    await newPhone.dispatch(deleteAllData());
    await previousAccountDevice.sync();

    expect(selectIsAccountGone(previousAccountDevice.getState())).toBe(true);
  });

  test('a recovery code brings the logbook to a new phone', async () => {
    addCruise(phone);
    await phone.sync();
    const {code} = await phone
      .dispatch(
        appApi.endpoints.createRecoveryCode.initiate(undefined, {track: false}),
      )
      .unwrap();
    const newPhone = await launchDevice({apiUrl: api.url});

    await newPhone.dispatch(joinAccount('recovery', code));
    await newPhone.sync();

    expect(listShipNames(newPhone)).toEqual(['Noordam']);
  });

  test('a device whose account was deleted keeps its rows and reports it', async () => {
    addCruise(phone);
    await syncInOrder(phone, tablet);

    await phone.dispatch(deleteAllData());
    await tablet.sync();

    expect(selectIsAccountGone(tablet.getState())).toBe(true);
    expect(listShipNames(tablet)).toEqual(['Noordam']);
  });

  test('kept rows are uploaded to a new account', async () => {
    addCruise(tablet);
    await tablet.sync();
    await phone.dispatch(deleteAllData());

    await tablet.dispatch(keepLocalData());
    await linkDevices(tablet, phone);
    await syncInOrder(tablet, phone);

    expect(listShipNames(phone)).toEqual(['Noordam']);
  });

  test('a response that arrives after the deletion of all data is discarded', async () => {
    addCruise(phone);
    interceptNextResponse(() => phone.dispatch(deleteAllData()));

    await phone.sync();

    expect(listShipNames(phone)).toEqual([]);
  });
});
