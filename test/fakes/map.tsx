import {useEffect} from 'react';
import {Pressable, View} from 'react-native';
import type {
  MapRenderer,
  MapViewProps,
  ShipMarkerProps,
  ViewMarkerProps,
} from '../../services/map';

/** Renders plain views that expose their props, and records marker renders. */
export const createFakeMap = ({hasTiles = true} = {}) => {
  const renderedMarkerLabels: string[] = [];

  const MapView = ({onTilesLoad, ...props}: MapViewProps) => {
    useEffect(() => {
      if (hasTiles) {
        onTilesLoad?.();
      }
    }, [onTilesLoad]);
    return (
      <View testID={props.isInteractive ? 'map' : 'mini-map'} {...props} />
    );
  };

  const Marker = ({onPress, ...props}: ShipMarkerProps | ViewMarkerProps) => {
    renderedMarkerLabels.push(props.accessibilityLabel);
    return <Pressable testID="marker" {...props} onPress={() => onPress?.()} />;
  };

  const renderer: MapRenderer = {
    MapView,
    ShipMarker: Marker,
    ViewMarker: Marker,
    Polyline: props => (
      <View
        testID={props.isDotted ? 'planned-route' : 'track'}
        {...(props as object)}
      />
    ),
    Circle: props => <View testID="circle" {...(props as object)} />,
  };
  return {...renderer, renderedMarkerLabels};
};
