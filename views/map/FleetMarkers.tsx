import {memo, useMemo} from 'react';
import type {Port, Ship} from '../../api/generated';
import type {MapPort} from '../../components/map/portLabels';
import {PortMarker} from '../../components/map/PortMarker';
import {ShipMarker} from '../../components/map/ShipMarker';
import {useNow} from '../../components/useNow';
import type {Bounds, Coordinate} from '../../helpers/geo';
import {getShipColorName} from '../../helpers/lineColors';
import type {Camera, Size} from '../../helpers/mercator';
import {ClusterMarker} from './ClusterMarker';
import {createShipIndex} from './shipClusters';
import {selectVisibleMarkers} from './visibleMarkers';

interface Props {
  ships: (Ship & Coordinate)[];
  ports: Port[];
  /** The screen draws this ship itself, outside any cluster. */
  selectedShipId: string | null;
  camera: Camera;
  size: Size;
  onShipPress: (ship: Ship & Coordinate) => void;
  onPortPress: (port: MapPort) => void;
  onClusterPress: (bounds: Bounds) => void;
}

export const FleetMarkers = memo(
  ({
    ships,
    ports,
    selectedShipId,
    camera,
    size,
    onShipPress,
    onPortPress,
    onClusterPress,
  }: Props) => {
    const now = useNow();
    const shipIndex = useMemo(
      () => createShipIndex(ships.filter(({id}) => id !== selectedShipId)),
      [selectedShipId, ships],
    );
    const selectedShip = ships.find(({id}) => id === selectedShipId);
    const markers = useMemo(
      () =>
        selectVisibleMarkers(shipIndex, ports, {camera, size, selectedShip}),
      [camera, ports, selectedShip, shipIndex, size],
    );
    return (
      <>
        {markers.portPins.map(pin => (
          <PortMarker key={pin.port.id} {...pin} onPress={onPortPress} />
        ))}
        {markers.ships.map(ship => (
          <ShipMarker
            key={ship.id}
            ship={ship}
            colorName={getShipColorName(ship, now)}
            onPress={onShipPress}
          />
        ))}
        {markers.clusters.map(cluster => (
          <ClusterMarker
            key={cluster.id}
            {...cluster}
            onPress={onClusterPress}
          />
        ))}
      </>
    );
  },
);
