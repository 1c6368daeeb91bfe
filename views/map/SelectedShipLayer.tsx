import type {Ship} from '../../api/generated';
import {RouteLines} from '../../components/map/RouteLines';
import {ShipMarker} from '../../components/map/ShipMarker';
import {useShipTrack} from '../../components/ships/useShipVoyage';
import {useNow} from '../../components/useNow';
import type {Coordinate} from '../../helpers/geo';
import {getShipColorName} from '../../helpers/lineColors';

export const SelectedShipLayer = ({ship}: {ship: Ship & Coordinate}) => {
  const now = useNow();
  const {track} = useShipTrack(ship);
  return (
    <>
      <RouteLines track={track} />
      <ShipMarker
        ship={ship}
        colorName={getShipColorName(ship, now)}
        isSelected
      />
    </>
  );
};
