import {useRef} from 'react';
import {Platform, View} from 'react-native';
import {type MapMarker, Marker} from 'react-native-maps';

import {SHIP_MARKER_IMAGES} from '../../assets/markers';
import type {ShipMarkerProps, ViewMarkerProps} from '../../services/map';
import {toLatLng} from './latLng';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};

export const GoogleShipMarker = ({
  lat,
  lon,
  shape,
  colorName,
  rotationDeg,
  isSelected,
  ...markerProps
}: ShipMarkerProps) => {
  const state = isSelected ? 'selected' : 'default';
  const source = SHIP_MARKER_IMAGES[`${shape}_${colorName}_${state}`];
  // On iOS, `image` wraps the PNG in a view, while `icon` draws it directly.
  const imageProps = Platform.OS === 'ios' ? {icon: source} : {image: source};
  return (
    <Marker
      {...markerProps}
      {...imageProps}
      coordinate={toLatLng({lat, lon})}
      anchor={CENTER_ANCHOR}
      rotation={rotationDeg}
      flat
      stopPropagation
      tracksViewChanges={false}
    />
  );
};

export const GoogleViewMarker = ({
  lat,
  lon,
  snapshotKey,
  children,
  ...markerProps
}: ViewMarkerProps) => {
  const markerRef = useRef<MapMarker>(null);
  return (
    <Marker
      {...markerProps}
      key={snapshotKey}
      ref={markerRef}
      coordinate={toLatLng({lat, lon})}
      anchor={CENTER_ANCHOR}
      stopPropagation
      tracksViewChanges={false}>
      <View collapsable={false} onLayout={() => markerRef.current?.redraw()}>
        {children}
      </View>
    </Marker>
  );
};
