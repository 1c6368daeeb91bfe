import {act, fireEvent} from '@testing-library/react-native';
import * as textModule from '../../components/Text';
import {selectChecklistItems} from '../../store/checklistItems';
import {deleteChecklist, selectChecklists} from '../../store/checklists';
import {MAX_ITEMS_PER_CHECKLIST} from '../../store/limits';
import {
  getVisibleScreen,
  launchApp,
  pressTopBarButton,
} from '../../test/jest/launchApp';
import {fillField, pressButton} from '../../test/jest/logbook';
import {addChecklist} from '../../test/sync/rows';

const ITEM_TEXTS = ['Passport', 'Hat', 'Camera'];

const openChecklist = async (itemTexts = ITEM_TEXTS) => {
  const haptics = {playImpact: jest.fn()};
  const app = await launchApp({services: {haptics}, isOffline: true});
  const {listId} = await act(async () => addChecklist(app.store, itemTexts));
  await app.openScreen('Checklist', {listId});
  return {
    ...app,
    listId,
    getLists: () => selectChecklists(app.store.getState()),
    getItemTexts: () =>
      selectChecklistItems(app.store.getState(), listId).map(item => item.text),
  };
};

const tickItem = (name: string) =>
  act(async () =>
    fireEvent.press(getVisibleScreen().getByRole('checkbox', {name})),
  );

const performRowAction = (itemText: string, actionName: string) =>
  act(async () =>
    fireEvent(
      getVisibleScreen().getByLabelText(`Reorder ${itemText}`),
      'accessibilityAction',
      {
        nativeEvent: {actionName},
      },
    ),
  );

describe('ticking an item', () => {
  test('advances the progress', async () => {
    await openChecklist();

    await tickItem('Hat');

    expect(getVisibleScreen().getByText('1/3 done')).toBeTruthy();
    expect(
      getVisibleScreen().getByRole('progressbar'),
    ).toHaveAccessibilityValue({now: 33});
  });

  test('plays a haptic', async () => {
    const {services} = await openChecklist();

    await tickItem('Hat');

    expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  test('re-renders only that row and the progress card', async () => {
    const renderText = jest.spyOn(textModule, 'Text');
    await openChecklist();
    renderText.mockClear();

    await tickItem('Hat');

    const renderedTexts = renderText.mock.calls.map(
      ([props]) => props.children,
    );
    // "Delete" is the row's swipe panel.
    expect(new Set(renderedTexts)).toEqual(
      new Set(['Hat', 'Delete', '1/3 done', '2 to go']),
    );
  });
});

describe('adding an item', () => {
  test('appends it and clears the field', async () => {
    const {getItemTexts} = await openChecklist();
    await fillField('Add an item', ' Sunglasses ');

    await pressButton('Add');

    expect(getItemTexts()).toEqual([...ITEM_TEXTS, 'Sunglasses']);
    expect(getVisibleScreen().getByLabelText('Add an item')).toHaveDisplayValue(
      '',
    );
  });

  test('refuses 201 characters', async () => {
    const {getItemTexts} = await openChecklist();
    await fillField('Add an item', 'a'.repeat(201));

    await pressButton('Add');

    expect(
      getVisibleScreen().getByText('Use 200 characters or fewer.'),
    ).toBeTruthy();
    expect(getItemTexts()).toEqual(ITEM_TEXTS);
  });

  test('is not offered in a full list', async () => {
    await openChecklist(Array(MAX_ITEMS_PER_CHECKLIST).fill('Sock'));

    expect(getVisibleScreen().getByText(/^This list is full/)).toBeTruthy();
    expect(getVisibleScreen().queryByLabelText('Add an item')).toBeNull();
  });
});

test('an item can be edited', async () => {
  const {getItemTexts} = await openChecklist();
  await pressButton('Edit Hat');
  await fillField('Item', 'Sun hat');

  await pressButton('Save');

  expect(getItemTexts()).toEqual(['Passport', 'Sun hat', 'Camera']);
});

test('leaving the sheet of an edited item asks first', async () => {
  const {services} = await openChecklist();
  await pressButton('Edit Hat');
  await fillField('Item', 'Sun hat');

  await pressTopBarButton('back');

  expect(services.dialogs.getOpenDialog()?.title).toBe('Discard your changes?');
});

test('an item can be deleted from its sheet', async () => {
  const {getItemTexts} = await openChecklist();
  await pressButton('Edit Hat');

  await pressButton('Delete item');

  expect(getItemTexts()).toEqual(['Passport', 'Camera']);
});

test.each([
  ['moveUp', ['Hat', 'Passport', 'Camera']],
  ['moveDown', ['Passport', 'Camera', 'Hat']],
  ['remove', ['Passport', 'Camera']],
])(
  'the screen-reader action %s gives %j',
  async (actionName, expectedTexts) => {
    const {getItemTexts} = await openChecklist();

    await performRowAction('Hat', actionName);

    expect(getItemTexts()).toEqual(expectedTexts);
  },
);

test('Undo restores a deleted item at its index', async () => {
  const {getItemTexts} = await openChecklist();
  await performRowAction('Hat', 'remove');

  await pressButton('Undo');

  expect(getItemTexts()).toEqual(ITEM_TEXTS);
});

describe('the list', () => {
  test('can be renamed', async () => {
    const {getLists} = await openChecklist();
    await pressTopBarButton('Edit checklist');
    await fillField('Name', 'Hand luggage');

    await pressButton('Save');

    expect(getLists()).toMatchObject([{title: 'Hand luggage'}]);
  });

  test('can be deleted', async () => {
    const {getLists} = await openChecklist();
    await pressTopBarButton('Edit checklist');

    await pressButton('Delete checklist');

    expect(getLists()).toEqual([]);
  });

  test('returns with its items on Undo', async () => {
    const {getLists, getItemTexts} = await openChecklist();
    await pressTopBarButton('Edit checklist');
    await pressButton('Delete checklist');

    await pressButton('Undo');

    expect(getLists()).toHaveLength(1);
    expect(getItemTexts()).toEqual(ITEM_TEXTS);
  });

  test('says so when it is deleted elsewhere while open', async () => {
    const {store, listId} = await openChecklist();

    await act(async () => store.dispatch(deleteChecklist(listId)));

    expect(getVisibleScreen().getByText('This checklist is gone')).toBeTruthy();
  });
});
