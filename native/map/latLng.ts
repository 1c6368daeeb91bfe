import type {LatLng} from 'react-native-maps';

import type {Coordinate} from '../../helpers/geo';

export const toLatLng = ({lat, lon}: Coordinate): LatLng => ({
  latitude: lat,
  longitude: lon,
});

export const fromLatLng = ({latitude, longitude}: LatLng): Coordinate => ({
  lat: latitude,
  lon: longitude,
});
