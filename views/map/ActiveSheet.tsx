import type {Ship} from '../../api/generated';
import {hasPosition} from '../../helpers/geo';
import {LineFilterSheet} from './LineFilterSheet';
import {NearbySheet} from './NearbySheet';
import {NearMePrompt} from './NearMePrompt';
import {ShipSheet} from './ShipSheet';
import type {MapState} from './useMapState';

interface Props {
  state: MapState;
  selectedShip: Ship | undefined;
  refreshError: unknown;
}

/** At most one sheet is open. Closing a ship's returns to the Near me list. */
export const ActiveSheet = ({state, selectedShip, refreshError}: Props) => {
  const {nearMe, ships, listSheetHeight, closeSheets} = state;
  if (selectedShip && hasPosition(selectedShip)) {
    return (
      <ShipSheet
        ship={selectedShip}
        refreshError={refreshError}
        onPreviewShow={height => state.camera.focusPoint(selectedShip, height)}
        onClose={closeSheets}
      />
    );
  }
  if (state.isFilterOpen) {
    return (
      <LineFilterSheet
        ships={ships}
        selectedLines={state.selectedLines}
        collapsedHeight={listSheetHeight}
        onChange={state.selectLines}
        onClose={closeSheets}
      />
    );
  }
  if (nearMe.origin) {
    return (
      <NearbySheet
        ships={ships}
        origin={nearMe.origin}
        isPicked={nearMe.status === 'picked'}
        collapsedHeight={listSheetHeight}
        onShipPress={state.selectShip}
        onPickPoint={nearMe.startPicking}
        onClose={nearMe.stop}
      />
    );
  }
  return (
    <NearMePrompt nearMe={nearMe} mapCenter={state.camera.current.center} />
  );
};
