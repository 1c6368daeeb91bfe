import type {MapStyleElement} from 'react-native-maps';

import type {MapColors} from '../../services/map';

/** Reduces Google's base map to land, water, borders and the largest labels. */
export const createMapStyle = (colors: MapColors): MapStyleElement[] => [
  {elementType: 'geometry', stylers: [{color: colors.land}]},
  {elementType: 'labels', stylers: [{visibility: 'off'}]},
  {elementType: 'labels.text.fill', stylers: [{color: colors.label}]},
  {elementType: 'labels.text.stroke', stylers: [{visibility: 'off'}]},
  ...['poi', 'road', 'transit', 'administrative'].map(featureType => ({
    featureType,
    stylers: [{visibility: 'off'}],
  })),
  {
    featureType: 'administrative.country',
    elementType: 'geometry.stroke',
    stylers: [{visibility: 'on'}, {color: colors.border}],
  },
  ...['administrative.country', 'water'].map(featureType => ({
    featureType,
    elementType: 'labels.text.fill',
    stylers: [{visibility: 'on'}],
  })),
  {
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{color: colors.water}],
  },
];
