import {memo} from 'react';
import type {Ship} from '../../api/generated';
import type {Coordinate} from '../../helpers/geo';
import type {ShipColorName} from '../../helpers/lineColors';
import {getShipShape} from '../../helpers/shipShapes';
import {useServices} from '../../services/useServices';
import {Z_INDEXES} from './zIndexes';

interface Props {
  ship: Ship & Coordinate;
  /** A prop, so that a clock tick re-renders only the ships that turn grey. */
  colorName: ShipColorName;
  isSelected?: boolean;
  onPress?: (ship: Ship & Coordinate) => void;
}

export const ShipMarker = memo(
  ({ship, colorName, isSelected = false, onPress}: Props) => {
    const {map} = useServices();
    return (
      <map.ShipMarker
        lat={ship.lat}
        lon={ship.lon}
        shape={getShipShape(ship.headingDeg)}
        colorName={colorName}
        rotationDeg={ship.headingDeg ?? 0}
        isSelected={isSelected}
        zIndex={isSelected ? Z_INDEXES.selectedShip : Z_INDEXES.ship}
        accessibilityLabel={`${ship.name}, ${ship.line}`}
        onPress={onPress && (() => onPress(ship))}
      />
    );
  },
);
