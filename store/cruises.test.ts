import {createCruiseFields} from '../test/fakes/cruises';
import {launchDevice, type Device} from '../test/sync/device';
import {addChecklist, addCruise} from '../test/sync/rows';
import {selectAllChecklistItems} from './checklistItems';
import {selectChecklists, selectStandaloneChecklists} from './checklists';
import {
  cruiseDeleted,
  markWelcomeSent,
  selectCruiseById,
  selectCruises,
  updateCruise,
} from './cruises';
import {deleteCruise} from './deleteCruise';
import {addPhoto, selectAllPhotos} from './photos';
import {collectChanges} from './sync/pendingRows';

let device: Device;
beforeEach(async () => {
  device = await launchDevice();
});

test('cruises are sorted by departure date', () => {
  const laterId = addCruise(device);
  const earlierId = addCruise(device, {departDate: '2019-01-01'});

  expect(selectCruises(device.getState()).map(cruise => cruise.id)).toEqual([
    earlierId,
    laterId,
  ]);
});

test('an update stamps only the fields that differ', () => {
  const id = addCruise(device);

  const {meta} = device.dispatch(
    updateCruise({
      id,
      changes: {...createCruiseFields(), destinations: [], cabin: '8021'},
    }),
  );

  const {timestamps} = collectChanges(device.getState(), new Set())[0]!;
  expect(
    Object.keys(timestamps).filter(
      field => timestamps[field] === meta.editTimestamp,
    ),
  ).toEqual(['cabin']);
});

test.each([
  [{returnDate: '2027-07-17'}, false],
  [{departDate: '2027-07-02'}, false],
  [{...createCruiseFields(), memories: 'Whales'}, true],
])('after the changes %j, welcomeSent is %s', (changes, expectedValue) => {
  const id = addCruise(device);
  device.dispatch(markWelcomeSent(id));

  device.dispatch(updateCruise({id, changes}));

  expect(selectCruiseById(device.getState(), id)?.welcomeSent).toBe(
    expectedValue,
  );
});

test('deleting a cruise with keepLists makes its lists standalone', () => {
  const id = addCruise(device);
  addChecklist(device, ['Passport'], id);

  device.dispatch(deleteCruise({id, keepLists: true}));

  expect(selectChecklists(device.getState())).toMatchObject([{cruiseId: null}]);
});

test('deleting a cruise without keepLists deletes only its own lists and items', () => {
  const id = addCruise(device);
  addChecklist(device, ['Passport'], id);
  const otherList = addChecklist(device, ['Hat']);

  device.dispatch(deleteCruise({id, keepLists: false}));

  expect(selectChecklists(device.getState())).toMatchObject([
    {id: otherList.listId},
  ]);
  expect(selectAllChecklistItems(device.getState())).toEqual(otherList.items);
});

test('deleting a cruise deletes its photo records', () => {
  const id = addCruise(device);
  device.dispatch(addPhoto({id: 'photo', cruiseId: id, width: 4, height: 3}));

  device.dispatch(deleteCruise({id, keepLists: true}));

  expect(selectAllPhotos(device.getState())).toEqual([]);
});

test('a list whose cruise no longer exists is standalone', () => {
  const id = addCruise(device);
  const {listId} = addChecklist(device, [], id);

  device.dispatch(cruiseDeleted(id));

  expect(selectStandaloneChecklists(device.getState())).toMatchObject([
    {id: listId},
  ]);
});
