import {act, fireEvent} from '@testing-library/react-native';
import type {Ship} from '../../api/generated';
import {containsCoordinate} from '../../helpers/geo';
import {getVisibleBounds} from '../../helpers/mercator';
import {pressAndroidBack} from '../../test/jest/backButton';
import {getVisibleScreen} from '../../test/jest/launchApp';
import {
  expectText,
  findMarker,
  launchMap,
  pressMarker,
  pressText,
} from '../../test/jest/map';
import {RawReply} from '../../test/stub-api/server';
import {
  createFleetReply,
  createShip,
  getMinutesAgo,
  NO_POSITION,
} from '../../test/stub-api/ships';

const ICON = 'Icon of the Seas';

const launchWithShips = (...ships: Ship[]) =>
  launchMap({replies: {'GET /ships/changes': createFleetReply(ships)}});

describe('markers', () => {
  test('are rotated to the heading and coloured by line', async () => {
    await launchWithShips(createShip({line: 'Carnival', headingDeg: 246}));
    expect((await findMarker(ICON)).props).toMatchObject({
      shape: 'arrow',
      rotationDeg: 246,
      colorName: 'red',
    });
  });

  test('are grey after 30 minutes', async () => {
    await launchWithShips(createShip({updatedAt: getMinutesAgo(32)}));
    expect((await findMarker(ICON)).props.colorName).toBe('stale');
  });

  test('are dots when the heading is unknown', async () => {
    await launchWithShips(createShip({headingDeg: null}));
    expect((await findMarker(ICON)).props.shape).toBe('dot');
  });

  test('of ports open Port Detail', async () => {
    await launchMap();
    await pressMarker('Port of Nassau');
    await expectText('Nassau, Bahamas');
  });

  test('of ports are hidden by the Ports chip', async () => {
    await launchMap();
    await findMarker('Port of Nassau');
    fireEvent.press(getVisibleScreen().getByRole('switch', {name: 'Ports'}));
    expect(getVisibleScreen().queryAllByLabelText(/^Port of/)).toEqual([]);
  });
});

test('the first view shows the ships, wherever they are', async () => {
  const position = {lat: 58.3, lon: -134.4};
  await launchWithShips(createShip(position));
  await findMarker(ICON);
  const {camera} = getVisibleScreen().getByTestId('map').props;
  expect(
    containsCoordinate(
      getVisibleBounds(camera, {width: 320, height: 640}),
      position,
    ),
  ).toBe(true);
});

describe('the line filter', () => {
  const selectCarnival = async () => {
    await pressText('All lines');
    await pressText('Carnival');
  };

  test('hides the other lines', async () => {
    await launchMap();
    await findMarker(ICON);
    await selectCarnival();
    await findMarker('Carnival Celebration');
    expect(getVisibleScreen().queryByLabelText(/^Icon of the Seas/)).toBeNull();
  });

  test('moves to a line that has no ship in view', async () => {
    const distantShip = createShip({
      id: '2',
      name: 'Carnival Splendor',
      line: 'Carnival',
      lat: -33,
      lon: 152,
    });
    await launchWithShips(
      createShip(),
      createShip({id: '1', lat: 25}),
      distantShip,
    );
    await selectCarnival();
    expect(await findMarker('Carnival Splendor')).toBeTruthy();
  });

  test('closes on Android back', async () => {
    await launchMap();
    await selectCarnival();
    await pressAndroidBack();
    expect(getVisibleScreen().queryByText('Cruise lines')).toBeNull();
  });
});

describe('the ship sheet', () => {
  test('previews the arrival', async () => {
    await launchMap();
    await pressMarker(ICON);
    await expectText(/^Due .*in Cozumel$/);
  });

  test('draws the track up to the current position', async () => {
    const points = [{lat: 25, lon: -80, time: getMinutesAgo(600)}];
    await launchMap({replies: {'GET /ships/*/track': {points}}});
    await pressMarker(ICON);
    const track = await getVisibleScreen().findByTestId('track');
    expect(track.props.points).toMatchObject([
      {lat: 25, lon: -80},
      {lat: 23.6, lon: -83.2},
    ]);
  });

  test('shows the whole Ship Detail on "View ship"', async () => {
    await launchMap();
    await pressMarker(ICON);
    await pressText('View ship');
    await expectText('Recent port calls');
  });

  test('collapses on Android back when expanded', async () => {
    await launchMap();
    await pressMarker(ICON);
    await pressText('View ship');
    await pressAndroidBack();
    await expectText('View ship');
  });

  test('closes on Android back when collapsed', async () => {
    await launchMap();
    await pressMarker(ICON);
    await pressAndroidBack();
    expect(getVisibleScreen().queryByText('View ship')).toBeNull();
  });

  test('closes on a tap on the map', async () => {
    await launchMap();
    await pressMarker(ICON);
    await act(async () =>
      getVisibleScreen().getByTestId('map').props.onPress({lat: 0, lon: 0}),
    );
    expect(getVisibleScreen().queryByText('View ship')).toBeNull();
  });
});

describe('without fresh data', () => {
  test('an offline cold start shows the cached ships under a banner', async () => {
    const {services} = await launchMap();
    await findMarker(ICON);
    await launchMap({services: {storage: services.storage}, isOffline: true});
    await findMarker(ICON);
    await expectText(/^You’re offline\. Showing positions from \d\d:\d\d\.$/);
  });

  test('cached ships appear before the refresh returns', async () => {
    const {services} = await launchMap();
    await findMarker(ICON);
    await launchMap({
      services: {storage: services.storage},
      replies: {'GET /ships/changes': () => new Promise(() => {})},
    });
    expect(await findMarker(ICON)).toBeTruthy();
  });

  test('a Wi-Fi login page counts as offline', async () => {
    await launchMap({
      replies: {'GET /ships/changes': new RawReply(200, '<html>Log in</html>')},
    });
    await expectText('You’re offline');
  });

  test('Retry loads the ships after a failed first refresh', async () => {
    const {api} = await launchMap({
      replies: {'GET /ships/changes': new RawReply(503)},
    });
    await expectText('Retry');
    api.replies['GET /ships/changes'] = createFleetReply([createShip()]);
    await pressText('Retry');
    expect(await findMarker(ICON)).toBeTruthy();
  });

  test('a fleet with no positions is explained', async () => {
    await launchWithShips(createShip(NO_POSITION));
    await expectText(/^No ship has reported a position yet/);
  });
});
