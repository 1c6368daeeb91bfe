import {use} from 'react';
import {PixelRatio, Platform} from 'react-native';
import {Circle, Polyline} from 'react-native-maps';

import type {CircleProps, PolylineProps} from '../../services/map';
import {MetresPerPointContext} from './GoogleMapView';
import {toLatLng} from './latLng';

const DOT_PATTERN_POINTS = [3, 5];

export const GooglePolyline = ({
  points,
  color,
  width,
  isDotted,
}: PolylineProps) => {
  const metresPerPoint = use(MetresPerPointContext);
  // Google measures a dash pattern in metres on iOS and in pixels on Android.
  const unitsPerPoint =
    Platform.OS === 'ios' ? metresPerPoint : PixelRatio.get();
  return (
    <Polyline
      coordinates={points.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={
        isDotted
          ? DOT_PATTERN_POINTS.map(length => length * unitsPerPoint)
          : undefined
      }
    />
  );
};

export const GoogleCircle = ({center, radiusM, ...colors}: CircleProps) => (
  <Circle
    {...colors}
    center={toLatLng(center)}
    radius={radiusM}
    strokeWidth={1.5}
  />
);
