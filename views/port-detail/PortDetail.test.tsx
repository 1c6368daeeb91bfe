import {fireEvent, waitFor} from '@testing-library/react-native';
import type {PortCalls, Weather} from '../../api/generated';
import {selectFavouriteRefIds} from '../../store/favourites';
import {
  getVisibleScreen,
  launchApp,
  pressTopBarButton,
} from '../../test/jest/launchApp';
import {
  createDockedShip,
  createPortEvent,
  createWeather,
  createWebcam,
  emptyPortCalls,
} from '../../test/stub-api/ports';
import {RawReply, type Replies} from '../../test/stub-api/server';
import {getMinutesAgo} from '../../test/stub-api/ships';

const openPort = async (replies: Replies = {}, portId = 'MXCZM') => {
  const app = await launchApp({replies});
  await app.openScreen('PortDetail', {portId});
  return app;
};

const openWithCalls = (calls: Partial<PortCalls>) =>
  openPort({'GET /ports/*/calls': {...emptyPortCalls, ...calls}});

const expectText = (text: string | RegExp) =>
  waitFor(() => expect(getVisibleScreen().getByText(text)).toBeTruthy());

describe('facts', () => {
  test.each(['20.51° N, 86.95° W · MXCZM', 'America/Cancun', 'Puerta Maya'])(
    'include %s',
    async text => {
      await openPort();

      await expectText(text);
    },
  );

  test('an unknown port says so', async () => {
    await openPort({}, 'ZZZZZ');

    await expectText('Port not found');
  });
});

describe('docked now', () => {
  test('adds up the guests in town', async () => {
    await openWithCalls({
      docked: [
        createDockedShip({shipId: '1', passengerCapacity: 5610}),
        createDockedShip({shipId: '2', passengerCapacity: 2918}),
        createDockedShip({shipId: '3', passengerCapacity: null}),
      ],
    });

    await expectText('About 8,500 guests');
  });

  test('marks a departure from the usual stay as an estimate, in port time', async () => {
    const departure = createPortEvent({
      kind: 'departure',
      source: 'usualStay',
      time: '2040-01-10T23:00:00Z',
    });

    await openWithCalls({docked: [createDockedShip({departure})]});

    await expectText('~18:00');
  });

  test('shows when a stale ship was last seen', async () => {
    await openWithCalls({
      docked: [createDockedShip({updatedAt: getMinutesAgo(190)})],
    });

    await expectText('Last seen 3 h ago');
  });

  test('comes from the fleet cache when the calls cannot be loaded', async () => {
    await openPort({'GET /ports/*/calls': new RawReply(503)}, 'USMIA');

    await expectText('Carnival Celebration');
  });
});

describe('next 48 hours', () => {
  test('an arrival names its origin and its source', async () => {
    await openWithCalls({expected: [createPortEvent({source: 'schedule'})]});

    await expectText('From Miami · Scheduled');
  });

  test('departures have their own segment', async () => {
    const departure = createPortEvent({kind: 'departure', shipName: 'Aurora'});
    await openWithCalls({expected: [departure]});
    await expectText('No arrivals are expected.');

    fireEvent.press(getVisibleScreen().getByText('Departures'));

    await expectText('Aurora');
  });

  test('arrivals come from cached ETAs when the calls cannot be loaded', async () => {
    await openPort({'GET /ports/*/calls': new RawReply(503)});

    await expectText('Icon of the Seas');
  });

  test('a failure is not shown as "no arrivals"', async () => {
    await openPort({'GET /ports/*/calls': new RawReply(503)}, 'USJNU');

    await expectText('Arrivals couldn’t be loaded.');
  });
});

describe('weather', () => {
  const openWithWeather = (overrides: Partial<Weather>) =>
    openPort({'GET /weather': createWeather(overrides)});

  test.each([/^26.°C/, 'Wind from ENE', 'Slight sea', /Open-Meteo/])(
    'shows %s',
    async text => {
      await openWithWeather({});

      await expectText(text);
    },
  );

  test('a missing wave height is a dash', async () => {
    await openWithWeather({waveM: null});

    await expectText('—');
  });

  test('the last reading is shown with its age', async () => {
    await openWithWeather({isStale: true, observedAt: getMinutesAgo(130)});

    await expectText('2 h ago');
    await expectText(/Last reading/);
  });

  test('Retry loads it after a failure', async () => {
    const {api} = await openPort({'GET /weather': new RawReply(503)});
    await expectText('Weather isn’t available right now.');
    api.replies['GET /weather'] = createWeather();

    fireEvent.press(getVisibleScreen().getByText('Retry'));

    await expectText('Slight sea');
  });
});

test('a webcam tile opens the player', async () => {
  await openPort({'GET /ports/*/webcams': [createWebcam({})]});

  fireEvent.press(await getVisibleScreen().findByText('Cruise pier'));

  await waitFor(() => getVisibleScreen().getByTestId('video-player'));
});

test('the star adds the port to the favourites', async () => {
  const {store} = await openPort();

  await pressTopBarButton('Add Cozumel to favourites');

  expect(selectFavouriteRefIds(store.getState(), 'port')).toEqual(['MXCZM']);
});
