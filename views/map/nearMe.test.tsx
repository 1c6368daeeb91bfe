import {act} from '@testing-library/react-native';
import {createFakeLocation} from '../../test/fakes/location';
import {pressAndroidBack} from '../../test/jest/backButton';
import {getVisibleScreen} from '../../test/jest/launchApp';
import {
  expectText,
  findMarker,
  launchMap,
  pressText,
} from '../../test/jest/map';

const MIAMI_BEACH = {lat: 25.778, lon: -80.13};

const startNearMe = async (location: ReturnType<typeof createFakeLocation>) => {
  await launchMap({services: {location}});
  await findMarker('Icon of the Seas');
  await pressText('Near me');
};

const createGrantingLocation = (position = MIAMI_BEACH) =>
  createFakeLocation({isGrantedOnRequest: true, position});

test('opening the map does not prompt for location', async () => {
  const {services} = await launchMap();
  await findMarker('Icon of the Seas');
  expect(services.location.calls.promptCount).toBe(0);
});

test('ships within 50 nm are listed with their distance and direction', async () => {
  await startNearMe(createGrantingLocation());
  await expectText('1 ship within 50 nautical miles');
  expect(
    getVisibleScreen().getByRole('button', {name: /2\.2 nm/}),
  ).toHaveTextContent(/^Carnival Celebration.*west$/);
});

test('with no ship in range, the closest one is offered', async () => {
  await startNearMe(createGrantingLocation({lat: 32, lon: -78}));
  await expectText('No ships within 50 nautical miles');
  await expectText('Harmony of the Seas');
});

test('closing a nearby ship returns to the list', async () => {
  await startNearMe(createGrantingLocation());
  await pressText('Carnival Celebration');
  await expectText('View ship');
  await pressAndroidBack();
  await expectText('Near you');
});

test('after a denial, a point on the map replaces the location', async () => {
  await startNearMe(createFakeLocation());
  await pressText('Pick a point on the map');
  await act(async () =>
    getVisibleScreen().getByTestId('map').props.onPress(MIAMI_BEACH),
  );
  await expectText('Near this point');
  await expectText('Carnival Celebration');
});

test('after a denial, the system settings can be opened', async () => {
  const location = createFakeLocation();
  await startNearMe(location);
  await pressText('Open Settings');
  expect(location.calls.openSettingsCount).toBe(1);
});

test('a failed fix is not reported as a denial', async () => {
  await startNearMe(createFakeLocation({isGranted: true}));
  await expectText('Couldn’t find your location');
});

test('a fix that arrives after Cancel is ignored', async () => {
  let resolvePosition!: (position: typeof MIAMI_BEACH) => void;
  await startNearMe({
    ...createGrantingLocation(),
    getPosition: () => new Promise(resolve => (resolvePosition = resolve)),
  });
  await pressText('Cancel');
  await act(async () => resolvePosition(MIAMI_BEACH));
  expect(getVisibleScreen().queryByText('Near you')).toBeNull();
});
