import {launchDevice, type Device} from '../test/sync/device';
import {addChecklist} from '../test/sync/rows';
import {
  addChecklistItem,
  deleteChecklistItem,
  moveChecklistItem,
  restoreChecklistItem,
  selectChecklistItemIds,
  selectChecklistItems,
  selectChecklistProgress,
  toggleChecklistItem,
  type ChecklistItem,
} from './checklistItems';

let device: Device;
let listId: string;
let items: ChecklistItem[];

beforeEach(async () => {
  device = await launchDevice();
  ({listId, items} = addChecklist(device, ['Passport', 'Hat', 'Charger']));
});

const getItems = () => selectChecklistItems(device.getState(), listId);
const getTexts = () => getItems().map(item => item.text);
const findChangedItems = () => getItems().filter(item => !items.includes(item));

test('a new item goes last', () => {
  device.dispatch(addChecklistItem({listId, text: 'Book'}));

  expect(getTexts()).toEqual(['Passport', 'Hat', 'Charger', 'Book']);
});

test('ticking an item replaces only its own object', () => {
  device.dispatch(toggleChecklistItem(items[1]!));

  expect(findChangedItems()).toEqual([{...items[1], done: true}]);
});

test('ticking an item keeps the identity of the id list', () => {
  const ids = selectChecklistItemIds(device.getState(), listId);

  device.dispatch(toggleChecklistItem(items[1]!));

  expect(selectChecklistItemIds(device.getState(), listId)).toBe(ids);
});

test('progress counts the ticked items', () => {
  device.dispatch(toggleChecklistItem(items[1]!));

  expect(selectChecklistProgress(device.getState(), listId)).toEqual({
    doneCount: 1,
    totalCount: 3,
  });
});

test('a move changes one row', () => {
  device.dispatch(moveChecklistItem({...items[2]!, toIndex: 1}));

  expect(findChangedItems()).toMatchObject([{text: 'Charger'}]);
});

test('undo returns a deleted item to its position', () => {
  device.dispatch(deleteChecklistItem(items[1]!));

  device.dispatch(restoreChecklistItem(items[1]!));

  expect(getTexts()).toEqual(['Passport', 'Hat', 'Charger']);
});
