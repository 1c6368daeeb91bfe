import {once} from 'node:events';
import {waitFor} from '@testing-library/react-native';
import {WebSocketServer} from 'ws';
import type {Ship} from '../../api/generated';
import {selectFavouriteRefIds} from '../../store/favourites';
import {selectShipById} from '../../store/fleet';
import {
  getVisibleScreen,
  launchApp,
  pressTopBarButton,
} from '../../test/jest/launchApp';
import {expectText, pressText} from '../../test/jest/map';
import {stubPorts} from '../../test/stub-api/ports';
import {RawReply, type Replies} from '../../test/stub-api/server';
import {
  createCall,
  createFleetReply,
  createShip,
  getMinutesAgo,
  NO_POSITION,
} from '../../test/stub-api/ships';

const SHIP_ID = createShip().id;
const CALLS = 'GET /ships/*/calls';

const openShip = async (
  overrides: Partial<Ship> = {},
  replies: Replies = {},
) => {
  const app = await launchApp({
    replies: {
      'GET /ships/changes': createFleetReply([createShip(overrides)]),
      ...replies,
    },
  });
  await app.openScreen('ShipDetail', {shipId: SHIP_ID});
  await expectText('About the ship');
  return app;
};

test('shows speed, heading and distance to go', async () => {
  await openShip();
  await expectText(/^19\.4\skn$/);
  await expectText('246°');
  await expectText(/^279\snm$/);
});

test('shows the ETA in the time zone of the destination', async () => {
  await openShip({eta: '2099-03-02T12:00:00Z'});
  await expectText('ETA 2 Mar 2099 07:00 local');
});

test('shows the ETA at an unresolved destination in the time zone of the phone', async () => {
  await openShip({
    eta: '2099-03-02T12:00:00Z',
    destination: 'US HUB',
    destinationPortId: null,
  });
  await expectText('ETA 2 Mar 2099 12:00 your time');
});

test('shows the progress from the last port', async () => {
  await openShip(
    {},
    {[CALLS]: [createCall('departure', stubPorts.miami, 600)]},
  );
  expect(
    await getVisibleScreen().findByLabelText('Voyage progress'),
  ).toHaveAccessibilityValue({now: 43});
});

test('lists port calls in port time', async () => {
  const call = {
    ...createCall('arrival', stubPorts.juneau, 0),
    time: '2023-07-11T02:30:00Z',
  };
  await openShip({}, {[CALLS]: [call]});
  await expectText('Arrived in Juneau');
  await expectText('10 Jul 2023, 18:30');
});

test('failed port calls can be retried', async () => {
  const {api} = await openShip({}, {[CALLS]: new RawReply(503)});
  await expectText('Couldn’t load port calls.');
  api.replies[CALLS] = [createCall('departure', stubPorts.miami, 600)];
  await pressText('Retry');
  await expectText('Departed Miami');
});

test('shows the weather', async () => {
  await openShip();
  await expectText('Wind from ENE');
});

test('a stale ship says when it was last seen', async () => {
  await openShip({updatedAt: getMinutesAgo(200)});
  await expectText('Royal Caribbean · Last seen 3 h ago');
});

test('a missing speed and heading show dashes', async () => {
  await openShip({speedKn: null, headingDeg: null});
  expect(getVisibleScreen().getAllByText('—')).toHaveLength(2);
});

test('a missing destination is stated', async () => {
  await openShip({destination: null, destinationPortId: null, eta: null});
  await expectText('No destination reported');
});

test('a ship with no position has no map', async () => {
  await openShip(NO_POSITION);
  await expectText('No position yet');
  expect(getVisibleScreen().queryByTestId('mini-map')).toBeNull();
});

test('a ship outside the catalog is reported as not found', async () => {
  const {openScreen} = await launchApp();
  await openScreen('ShipDetail', {shipId: '0000000'});
  await expectText('Ship not found');
});

test('the star adds the ship to the favourites', async () => {
  const {store} = await openShip();
  await pressTopBarButton('Add Icon of the Seas to favourites');
  expect(selectFavouriteRefIds(store.getState(), 'ship')).toEqual([SHIP_ID]);
});

test('"Add to My Cruises" opens the editor with the ship filled in', async () => {
  await openShip();
  await pressText('Add to My Cruises');
  expect(
    await getVisibleScreen().findByDisplayValue('Royal Caribbean'),
  ).toBeTruthy();
});

describe('over the WebSocket', () => {
  const openLiveShip = async () => {
    const app = await launchApp();
    const server = new WebSocketServer({server: app.api.httpServer});
    const acceptClient = async () => {
      const [socket] = await once(server, 'connection');
      const [request] = await once(socket, 'message');
      return {socket, request: JSON.parse(request)};
    };
    await waitFor(() =>
      expect(selectShipById(app.store.getState(), SHIP_ID)).toBeDefined(),
    );
    const client = acceptClient();
    await app.openScreen('ShipDetail', {shipId: SHIP_ID});
    return {...app, ...(await client), acceptClient};
  };

  const fasterShipJson = () =>
    JSON.stringify(createShip({speedKn: 21.5, updatedAt: getMinutesAgo(0)}));

  test('the ship is requested with the token', async () => {
    expect((await openLiveShip()).request).toEqual({
      token: 'stub-token',
      shipIds: [SHIP_ID],
    });
  });

  test('an update is shown', async () => {
    const {socket} = await openLiveShip();
    socket.send(fasterShipJson());
    await expectText(/^21\.5\skn$/);
  });

  test('a dropped connection is reopened', async () => {
    const {socket, acceptClient} = await openLiveShip();
    socket.terminate();
    (await acceptClient()).socket.send(fasterShipJson());
    await expectText(/^21\.5\skn$/);
  });

  test('leaving the screen closes the connection', async () => {
    const {socket} = await openLiveShip();
    await pressTopBarButton('back');
    await waitFor(() => expect(socket.readyState).toBe(socket.CLOSED));
  });

  test('leaving the screen caches the last update', async () => {
    const {socket, store} = await openLiveShip();
    socket.send(fasterShipJson());
    await expectText(/^21\.5\skn$/);
    await pressTopBarButton('back');
    expect(selectShipById(store.getState(), SHIP_ID)?.speedKn).toBe(21.5);
  });
});
