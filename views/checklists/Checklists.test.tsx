import {act, fireEvent} from '@testing-library/react-native';
import {selectChecklists} from '../../store/checklists';
import {getVisibleScreen, launchApp} from '../../test/jest/launchApp';
import {fillField, pressButton, seedCruise} from '../../test/jest/logbook';
import {addChecklist} from '../../test/sync/rows';

const selectTemplate = async (name: string) => {
  const option = await getVisibleScreen().findByRole('radio', {
    name: new RegExp(name),
  });
  await act(async () => fireEvent.press(option));
};

const openNewChecklistSheet = async () => {
  const app = await launchApp();
  await app.openScreen('Checklists');
  await pressButton('New checklist');
  return {getLists: () => selectChecklists(app.store.getState())};
};

test.each([
  ['Packing', 10],
  ['Shore excursions', 4],
])('a new %s list opens with %i items', async (template, expectedCount) => {
  await openNewChecklistSheet();
  await selectTemplate(template);

  await pressButton('Create checklist');

  expect(await getVisibleScreen().findAllByRole('checkbox')).toHaveLength(
    expectedCount,
  );
});

test('a blank list needs a name', async () => {
  const {getLists} = await openNewChecklistSheet();
  await selectTemplate('Blank');

  await pressButton('Create checklist');

  expect(
    await getVisibleScreen().findByText('Give the list a name.'),
  ).toBeTruthy();
  expect(getLists()).toEqual([]);
});

test('a typed name survives a change of template', async () => {
  const {getLists} = await openNewChecklistSheet();
  await fillField('Name', 'Gifts');
  await selectTemplate('Blank');

  await pressButton('Create checklist');

  expect(getLists()).toMatchObject([
    {title: 'Gifts', template: 'blank', cruiseId: null},
  ]);
});

test('a list created for a cruise belongs to it', async () => {
  const {store, openScreen} = await launchApp();
  const cruiseId = await seedCruise(store);
  await openScreen('CruiseDetail', {cruiseId});
  await pressButton('New checklist');

  await pressButton('Create checklist');

  expect(selectChecklists(store.getState())).toMatchObject([{cruiseId}]);
});

describe('with a standalone list and a list of a cruise', () => {
  const launchWithLists = async () => {
    const app = await launchApp();
    const cruiseId = await seedCruise(app.store);
    await act(async () => {
      addChecklist(app.store, ['Hat']);
      addChecklist(app.store, ['Passport', 'Tickets'], cruiseId);
    });
    return {...app, cruiseId};
  };
  const getTexts = () =>
    getVisibleScreen()
      .getAllByText(/^Not tied|^Noordam$|^\d\/\d$/)
      .map(text => text.props.children);

  test('all lists are grouped by cruise', async () => {
    const {openScreen} = await launchWithLists();

    await openScreen('Checklists');

    expect(getTexts()).toEqual([
      'Not tied to a cruise',
      '0/1',
      'Noordam',
      '0/2',
    ]);
  });

  test('a cruise shows only its own lists', async () => {
    const {openScreen, cruiseId} = await launchWithLists();

    await openScreen('CruiseDetail', {cruiseId});

    expect(getVisibleScreen().getByText(/^\d\/\d$/)).toHaveTextContent('0/2');
  });
});
