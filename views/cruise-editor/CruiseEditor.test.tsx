import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {selectChecklists} from '../../store/checklists';
import {
  selectCruises,
  updateCruise,
  type CruiseFields,
} from '../../store/cruises';
import {deleteCruise} from '../../store/deleteCruise';
import {selectShips} from '../../store/fleet';
import {selectPorts} from '../../store/ports';
import {
  getVisibleScreen,
  launchApp,
  pressTopBarButton,
} from '../../test/jest/launchApp';
import {fillField, pressButton, seedCruise} from '../../test/jest/logbook';
import {createShip} from '../../test/stub-api/ships';
import {addChecklist} from '../../test/sync/rows';

const launchWithCaches = async () => {
  const app = await launchApp();
  await waitFor(() => {
    expect(selectShips(app.store.getState())).not.toEqual([]);
    expect(selectPorts(app.store.getState())).not.toEqual([]);
  });
  return {
    ...app,
    getCruises: () => selectCruises(app.store.getState()),
    answerDialog: (label: string) =>
      act(async () => app.services.dialogs.pressButton(label)),
  };
};

const openNewCruise = async (params = {}) => {
  const app = await launchWithCaches();
  await app.openScreen('CruiseEditor', params);
  return app;
};

const openSavedCruise = async (fields?: Partial<CruiseFields>) => {
  const app = await launchWithCaches();
  const cruiseId = await seedCruise(app.store, fields);
  await app.openScreen('CruiseEditor', {cruiseId});
  return {...app, cruiseId};
};

const pickDate = async (label: string, date: string) => {
  await pressButton(new RegExp(`^${label},`));
  await act(async () =>
    fireEvent.changeText(getVisibleScreen().getByTestId('date-picker'), date),
  );
};

const pickDates = async (
  departDate = '2027-02-09',
  returnDate = '2027-02-16',
) => {
  await pickDate('Departure', departDate);
  await pickDate('Return', returnDate);
};

const pickPort = async (buttonName: string | RegExp, portName: string) => {
  await pressButton(buttonName);
  await pressButton(new RegExp(portName));
};

describe('a new cruise', () => {
  test('is saved with every field', async () => {
    const {getCruises} = await openNewCruise();
    await fillField('Ship', ' Queen Elizabeth 2 ');
    await fillField('Cruise line', 'Cunard');
    await pickDates();
    await pickPort(/^Embark port,/, 'Miami');
    await pickPort('Add port', 'Nassau');
    await pickPort('Add port', 'Cozumel');
    await fillField('Cabin', '4021');
    await fillField('Memories', 'Dolphins!');

    await pressTopBarButton('Save');

    expect(getCruises()).toMatchObject([
      {
        shipId: null,
        shipName: 'Queen Elizabeth 2',
        line: 'Cunard',
        departDate: '2027-02-09',
        returnDate: '2027-02-16',
        embarkPortId: 'USMIA',
        destinations: ['BSNAS', 'MXCZM'],
        cabin: '4021',
        memories: 'Dolphins!',
      },
    ]);
  });

  test('is not saved when it returns before it departs', async () => {
    const {getCruises} = await openNewCruise();
    await fillField('Ship', 'Noordam');
    await pickDates('2027-02-09', '2027-02-02');

    await pressTopBarButton('Save');

    expect(
      getVisibleScreen().getByText('Return can’t be before departure.'),
    ).toBeTruthy();
    expect(getCruises()).toEqual([]);
  });

  test('takes its ship and line from search', async () => {
    const {getCruises} = await openNewCruise();
    await pressButton('Find a ship');
    await fillField('Search ships', 'harmony');
    await pressButton(/Harmony of the Seas/);
    await pickDates();

    await pressTopBarButton('Save');

    expect(getCruises()).toMatchObject([
      {
        shipId: '9682875',
        shipName: 'Harmony of the Seas',
        line: 'Royal Caribbean',
      },
    ]);
  });

  test('starts with the ship that it was opened for', async () => {
    const {id, name, line} = createShip();
    const {getCruises} = await openNewCruise({shipId: id});
    await pickDates();

    await pressTopBarButton('Save');

    expect(getCruises()).toMatchObject([{shipId: id, shipName: name, line}]);
  });
});

describe('a saved cruise', () => {
  test('is unlinked from its ship when another name is typed', async () => {
    const {getCruises} = await openSavedCruise({shipId: '9230115'});
    await fillField('Ship', 'Rotterdam V');

    await pressTopBarButton('Save');

    expect(getCruises()).toMatchObject([
      {shipId: null, shipName: 'Rotterdam V'},
    ]);
  });

  test('stays linked to its ship when a typo is corrected', async () => {
    const {getCruises} = await openSavedCruise({shipId: '9230115'});
    await fillField('Ship', 'Noordamm');
    await fillField('Ship', 'Noordam');

    await pressTopBarButton('Save');

    expect(getCruises()).toMatchObject([{shipId: '9230115'}]);
  });

  test('loses the ports that are removed', async () => {
    const {getCruises} = await openSavedCruise({
      embarkPortId: 'USMIA',
      destinations: ['BSNAS', 'MXCZM'],
    });
    await pressButton('Remove embark port');
    await pressButton('Remove Nassau');

    await pressTopBarButton('Save');

    expect(getCruises()).toMatchObject([
      {embarkPortId: null, destinations: ['MXCZM']},
    ]);
  });

  test('keeps a field that changed elsewhere while the editor was open', async () => {
    const {store, cruiseId, getCruises} = await openSavedCruise();
    await fillField('Cabin', '8042');
    await act(async () =>
      store.dispatch(
        updateCruise({id: cruiseId, changes: {memories: 'Whales'}}),
      ),
    );

    await pressTopBarButton('Save');

    expect(getCruises()).toMatchObject([{cabin: '8042', memories: 'Whales'}]);
  });

  test('is created again if it was deleted elsewhere while the editor was open', async () => {
    const {store, cruiseId, getCruises} = await openSavedCruise();
    await fillField('Memories', 'Whales');
    await act(async () =>
      store.dispatch(deleteCruise({id: cruiseId, keepLists: true})),
    );

    await pressTopBarButton('Save');

    expect(getCruises()).toMatchObject([
      {shipName: 'Noordam', memories: 'Whales'},
    ]);
  });
});

describe('Cancel', () => {
  test('closes an unedited form without asking', async () => {
    await openNewCruise();

    await pressTopBarButton('Cancel');

    expect(getVisibleScreen().getByText('Add your next cruise')).toBeTruthy();
  });

  test('keeps an edited form when the user chooses to keep editing', async () => {
    const {answerDialog} = await openNewCruise();
    await fillField('Ship', 'Noordam');

    await pressTopBarButton('Cancel');
    await answerDialog('Keep editing');

    expect(getVisibleScreen().getByDisplayValue('Noordam')).toBeTruthy();
  });
});

describe('Delete cruise', () => {
  test.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('answered with %s leaves %i cruises', async (answer, expectedCount) => {
    const {answerDialog, getCruises} = await openSavedCruise();

    await pressButton('Delete cruise');
    await answerDialog(answer);

    expect(getCruises()).toHaveLength(expectedCount);
  });

  test.each([
    ['Delete, keep lists', [{cruiseId: null}]],
    ['Delete with lists', []],
  ])(
    'answered with "%s" leaves the lists %j',
    async (answer, expectedLists) => {
      const {store, cruiseId, answerDialog} = await openSavedCruise();
      await act(async () => addChecklist(store, ['Passport'], cruiseId));

      await pressButton('Delete cruise');
      await answerDialog(answer);

      expect(selectChecklists(store.getState())).toMatchObject(expectedLists);
    },
  );
});
