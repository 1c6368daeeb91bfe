import {act, fireEvent} from '@testing-library/react-native';
import {getVisibleScreen, launchApp} from '../../test/jest/launchApp';
import {expectText, pressText} from '../../test/jest/map';
import {createManyShips} from '../../test/stub-api/largeWorld';
import {
  createFleetReply,
  createShip,
  getMinutesAgo,
} from '../../test/stub-api/ships';

const typeQuery = (text: string) =>
  fireEvent.changeText(getVisibleScreen().getByLabelText('Search ships'), text);

const launchSearch = async (options?: Parameters<typeof launchApp>[0]) => {
  const app = await launchApp(options);
  await app.openScreen('Search');
  await expectText('Find any ship');
  return app;
};

const findRow = (name: RegExp) =>
  getVisibleScreen().findByRole('button', {name});

afterEach(() => jest.useRealTimers());

test('a result shows the name, line and status', async () => {
  await launchSearch();
  typeQuery('ha');
  expect(await findRow(/Harmony/)).toHaveTextContent(
    'Harmony of the SeasRoyal CaribbeanUnderway',
  );
});

test('results wait for 300 ms without typing', async () => {
  await launchSearch();
  jest.useFakeTimers();
  typeQuery('ha');
  act(() => jest.advanceTimersByTime(200));
  typeQuery('har');
  act(() => jest.advanceTimersByTime(299));
  expect(getVisibleScreen().queryByText('Harmony of the Seas')).toBeNull();
  act(() => jest.advanceTimersByTime(1));
  expect(getVisibleScreen().getByText('Harmony of the Seas')).toBeTruthy();
});

test('a ship unheard for over 24 hours has status Unknown', async () => {
  const ship = createShip({updatedAt: getMinutesAgo(25 * 60)});
  await launchSearch({
    replies: {'GET /ships/changes': createFleetReply([ship])},
  });
  typeQuery('icon');
  expect(await findRow(/Icon/)).toHaveTextContent(
    /Last seen 1 day agoUnknown$/,
  );
});

test('a query with no match is explained', async () => {
  await launchSearch();
  typeQuery('zq');
  await expectText('No ships match “zq”');
});

test('a result opens Ship Detail', async () => {
  await launchSearch();
  typeQuery('ha');
  await pressText('Harmony of the Seas');
  await expectText('Heading NNE');
});

test('search works offline, under a banner', async () => {
  const {setOffline} = await launchSearch();
  await setOffline(true);
  typeQuery('harmny');
  await expectText('Harmony of the Seas');
  await expectText(/^You’re offline/);
});

test('3,000 results mount only a screenful of rows', async () => {
  await launchSearch({
    replies: {'GET /ships/changes': createFleetReply(createManyShips(3000))},
  });
  typeQuery('ship');
  expect(
    (await getVisibleScreen().findAllByText('Underway')).length,
  ).toBeLessThan(50);
});

describe('as a picker', () => {
  const pickWithQuery = async (query: string, rowText: string) => {
    const onSelect = jest.fn();
    const {openScreen} = await launchApp();
    await openScreen('ShipPicker', {onSelect});
    typeQuery(query);
    await pressText(rowText);
    return onSelect;
  };

  test('a result returns the ship and its line', async () => {
    expect(
      await pickWithQuery('icon', 'Icon of the Seas'),
    ).toHaveBeenCalledWith({
      shipId: '9829930',
      shipName: 'Icon of the Seas',
      line: 'Royal Caribbean',
    });
  });

  test('the typed name can be used as it is', async () => {
    expect(
      await pickWithQuery(' SS Norway ', 'Use “SS Norway”'),
    ).toHaveBeenCalledWith({shipId: null, shipName: 'SS Norway', line: null});
  });
});
