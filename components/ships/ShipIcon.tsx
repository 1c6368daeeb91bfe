import Svg, {Path} from 'react-native-svg';
import type {Ship} from '../../api/generated';
import {
  getShipColorName,
  SHIP_COLORS,
  type ShipColorName,
} from '../../helpers/lineColors';
import {SHIP_OUTLINE, SHIP_SHAPES} from '../../helpers/shipShapes';
import {Tile} from '../IconTile';
import {useNow} from '../useNow';

const TILE_ALPHA_HEX = '26';

interface TileProps {
  colorName: ShipColorName;
  rotationDeg?: number;
}

export const ShipTile = ({colorName, rotationDeg = 45}: TileProps) => {
  const color = SHIP_COLORS[colorName];
  return (
    <Tile backgroundColor={color + TILE_ALPHA_HEX}>
      <Svg width={26} height={26} viewBox="-14 -14 28 28">
        <Path
          d={SHIP_SHAPES.arrow}
          transform={`rotate(${rotationDeg})`}
          fill={color}
          stroke={SHIP_OUTLINE.color}
          strokeWidth={SHIP_OUTLINE.width}
          strokeLinejoin="round"
        />
      </Svg>
    </Tile>
  );
};

/** A ship's map marker on a tinted tile. */
export const ShipIcon = ({
  ship,
}: {
  ship: Pick<Ship, 'line' | 'headingDeg' | 'updatedAt'>;
}) => (
  <ShipTile
    colorName={getShipColorName(ship, useNow())}
    rotationDeg={ship.headingDeg ?? undefined}
  />
);
