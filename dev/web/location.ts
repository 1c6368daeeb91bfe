import type {Coordinate} from '../../helpers/geo';
import type {LocationProvider} from '../../services/location';

const getPosition = () =>
  new Promise<Coordinate>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lon: coords.longitude}),
      reject,
      {maximumAge: 60_000, timeout: 15_000},
    ),
  );

const checkPermission = async () =>
  (await navigator.permissions.query({name: 'geolocation'})).state ===
  'granted';

/** The browser's Geolocation API, which prompts on the first position request. */
export const browserLocation: LocationProvider = {
  checkPermission,
  requestPermission: () => getPosition().then(() => true, checkPermission),
  getPosition,
  openSettings: async () =>
    console.info('A phone opens its Settings app here.'),
};
