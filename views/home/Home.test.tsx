import {act} from '@testing-library/react-native';
import {toggleChecklistItem} from '../../store/checklistItems';
import {toggleFavourite} from '../../store/favourites';
import type {AppStore} from '../../store/store';
import {createFakeLocation} from '../../test/fakes/location';
import {createMemoryStorage} from '../../test/fakes/storage';
import {getVisibleScreen, launchApp} from '../../test/jest/launchApp';
import {pressButton, seedCruise, setNow} from '../../test/jest/logbook';
import {RawReply} from '../../test/stub-api/server';
import {
  createFleetReply,
  createShip,
  getMinutesAgo,
} from '../../test/stub-api/ships';
import {addChecklist} from '../../test/sync/rows';

const MIAMI = {lat: 25.77, lon: -80.21};
const SHIP_ID = createShip().id;

const findText = (text: string | RegExp) => getVisibleScreen().findByText(text);

const starShip = (store: AppStore) =>
  act(async () =>
    store.dispatch(toggleFavourite({kind: 'ship', refId: SHIP_ID})),
  );

describe('the countdown card', () => {
  beforeEach(() => setNow('2027-01-10T15:00Z'));

  test('opens the editor when there is no cruise', async () => {
    await launchApp();

    await pressButton(/Add your next cruise/);

    expect(getVisibleScreen().getByLabelText('Ship')).toBeTruthy();
  });

  test('adds up the items of the cruise’s checklists', async () => {
    const {store} = await launchApp();
    const cruiseId = await seedCruise(store);

    await act(async () => {
      addChecklist(store, ['Book a tour'], cruiseId);
      const {items} = addChecklist(store, ['Passport', 'Hat'], cruiseId);
      store.dispatch(toggleChecklistItem(items[0]!));
    });

    expect(await findText('1/3')).toBeTruthy();
  });

  test.each([
    ['2027-01-03', true],
    ['2027-01-02', false],
  ])(
    'on 10 January, after a return on %s, welcomes the user home: %s',
    async (returnDate, expected) => {
      const {store} = await launchApp();

      await seedCruise(store, {departDate: '2026-12-26', returnDate});

      expect(getVisibleScreen().queryByText('Welcome home') !== null).toBe(
        expected,
      );
    },
  );
});

describe('during a cruise', () => {
  const launchOnBoard = async (shipOverrides = {}) => {
    setNow('2027-01-10T15:00Z');
    const ship = createShip({eta: '2027-01-11T12:00:00Z', ...shipOverrides});
    const {store} = await launchApp({
      replies: {'GET /ships/changes': createFleetReply([ship])},
    });
    await seedCruise(store, {
      shipId: SHIP_ID,
      departDate: '2027-01-09',
      returnDate: '2027-01-16',
    });
  };

  test.each([
    ['the day', 'Day 2 of 8'],
    ['the ship’s status', 'Underway · 19.4 kn'],
    [
      'the next port with its ETA in port time',
      'Next: Cozumel · ETA Mon 07:00 local',
    ],
    ['the weather', '26°C · wind 14 kn · waves 1.2 m'],
  ])('the card shows %s', async (_, expectedText) => {
    await launchOnBoard();

    expect(await findText(expectedText)).toBeTruthy();
  });

  test('the card shows no next port for a ship last seen days ago', async () => {
    await launchOnBoard({updatedAt: '2027-01-08T12:00:00Z'});

    await findText('Last seen 2 days ago');
    expect(getVisibleScreen().queryByText(/Cozumel/)).toBeNull();
  });
});

describe('favourite ships', () => {
  test('show their latest speed', async () => {
    const {store} = await launchApp();

    await starShip(store);

    expect(await findText(/^19\.4\skn$/)).toBeTruthy();
  });

  test('say when a stale ship was last seen', async () => {
    const ship = createShip({updatedAt: getMinutesAgo(200)});
    const {store} = await launchApp({
      replies: {'GET /ships/changes': createFleetReply([ship])},
    });

    await starShip(store);

    expect(await findText('Last seen 3 h ago')).toBeTruthy();
  });

  test('come from the cache before any request returns', async () => {
    const services = {storage: createMemoryStorage()};
    await starShip((await launchApp({services})).store);
    await findText('Icon of the Seas');

    await launchApp({
      services,
      replies: {'GET /ships/changes': () => new Promise(() => {})},
    });

    expect(getVisibleScreen().getByText('Icon of the Seas')).toBeTruthy();
  });

  test('load on Retry after the first download failed', async () => {
    const {api, store} = await launchApp({
      replies: {'GET /ships/changes': new RawReply(503)},
    });
    await starShip(store);
    await findText('Ship positions can’t be loaded right now.');
    api.replies['GET /ships/changes'] = createFleetReply([createShip()]);

    await pressButton('Retry');

    expect(await findText('Icon of the Seas')).toBeTruthy();
  });
});

describe('nearby vessels', () => {
  test('raise no permission prompt at launch', async () => {
    const location = createFakeLocation();

    await launchApp({services: {location}});

    await findText('See ships near you');
    expect(location.calls.promptCount).toBe(0);
  });

  test('are listed when the permission was already granted', async () => {
    const location = createFakeLocation({isGranted: true, position: MIAMI});

    await launchApp({services: {location}});

    expect(await findText('Carnival Celebration')).toBeTruthy();
  });

  test.each([
    [true, 'Carnival Celebration'],
    [false, 'Location is off'],
  ])(
    'on request, with the permission granted: %s, show "%s"',
    async (isGrantedOnRequest, expectedText) => {
      const location = createFakeLocation({
        isGrantedOnRequest,
        position: MIAMI,
      });
      await launchApp({services: {location}});

      await pressButton(/See ships near you/);

      expect(await findText(expectedText)).toBeTruthy();
    },
  );

  test('say so when there are none', async () => {
    const location = createFakeLocation({
      isGranted: true,
      position: {lat: 48.85, lon: 2.35},
    });

    await launchApp({services: {location}});

    expect(await findText('No ships within 50 nm')).toBeTruthy();
  });
});

test('an offline banner appears above cached content', async () => {
  const {store, setOffline} = await launchApp();
  await starShip(store);
  await findText('Icon of the Seas');

  await setOffline(true);

  expect(await findText(/^You’re offline/)).toBeTruthy();
});

test('"Plan Your Next Cruise" opens the quote form', async () => {
  await launchApp();

  await pressButton(/Plan Your Next Cruise/);

  expect(await findText('Request a free quote')).toBeTruthy();
});
