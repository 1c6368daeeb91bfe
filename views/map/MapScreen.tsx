import {useCallback, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {Port} from '../../api/generated';
import type {MapPort} from '../../components/map/portLabels';
import {ThemedMap} from '../../components/map/ThemedMap';
import {useLayoutSize} from '../../components/map/useLayoutSize';
import {useNavigation} from '../../components/navigation/useNavigation';
import {useFleetRefresh} from '../../components/ships/useFleetRefresh';
import {useLiveShip} from '../../components/ships/useLiveShip';
import {hasPosition} from '../../helpers/geo';
import {useAppSelector} from '../../store/hooks';
import {selectPorts} from '../../store/ports';
import {ActiveSheet} from './ActiveSheet';
import {FleetMarkers} from './FleetMarkers';
import {MapControls} from './MapControls';
import {SetSheetHeightContext} from './MapSheet';
import {MapStatus} from './MapStatus';
import {messages} from './messages';
import {NearbyLayer} from './NearbyLayer';
import {SelectedShipLayer} from './SelectedShipLayer';
import {StatusBarScrim} from './StatusBarScrim';
import {useMapState} from './useMapState';
import {useTileStatus} from './useTileStatus';

const NO_PORTS: Port[] = [];
/** The map pads its top by the same amount, and needs some height left between the two. */
const MAX_COVERED_FRACTION = 0.45;

export const MapScreen = () => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const [size, onLayout] = useLayoutSize(useSafeAreaFrame());
  const fleet = useFleetRefresh();
  const state = useMapState(size);
  const {camera, nearMe} = state;
  const selectedShip = useLiveShip(state.selectedShipId);
  const ports = useAppSelector(selectPorts);
  const [arePortsShown, setArePortsShown] = useState(true);
  const [sheetHeight, setSheetHeight] = useState(0);
  const {hasTileFailure, onTilesLoad} = useTileStatus();
  const openPort = useCallback(
    (port: MapPort) => openScreen('PortDetail', {portId: port.id}),
    [openScreen],
  );
  const isPicking = nearMe.status === 'picking';

  return (
    <View style={styles.screen} onLayout={onLayout}>
      <ThemedMap
        isInteractive
        camera={camera.target}
        accessibilityLabel={formatMessage(messages.mapLabel)}
        coveredHeight={Math.min(
          sheetHeight,
          size.height * MAX_COVERED_FRACTION,
        )}
        onCameraIdle={camera.setCurrent}
        onTilesLoad={onTilesLoad}
        onPress={isPicking ? nearMe.pickPoint : state.closeSheets}>
        {nearMe.origin && (
          <NearbyLayer
            origin={nearMe.origin}
            isPicked={nearMe.status === 'picked'}
          />
        )}
        <FleetMarkers
          ships={state.shownShips}
          ports={arePortsShown ? ports : NO_PORTS}
          selectedShipId={state.selectedShipId}
          camera={camera.current}
          size={size}
          onShipPress={isPicking ? nearMe.pickPoint : state.selectShip}
          onPortPress={isPicking ? nearMe.pickPoint : openPort}
          onClusterPress={state.expandCluster}
        />
        {selectedShip && hasPosition(selectedShip) && (
          <SelectedShipLayer ship={selectedShip} />
        )}
      </ThemedMap>
      <StatusBarScrim />
      <MapControls
        selectedLines={state.selectedLines}
        arePortsShown={arePortsShown}
        isNearMeActive={nearMe.status !== 'off'}
        onFilterPress={state.openFilter}
        onPortsPress={() => setArePortsShown(!arePortsShown)}
        onNearMePress={state.toggleNearMe}>
        <MapStatus
          fleet={fleet}
          hasPositions={state.ships.length > 0}
          hasTileFailure={hasTileFailure}
        />
      </MapControls>
      <SetSheetHeightContext value={setSheetHeight}>
        <ActiveSheet
          state={state}
          selectedShip={selectedShip}
          refreshError={fleet.error}
        />
      </SetSheetHeightContext>
    </View>
  );
};

const styles = StyleSheet.create({screen: {flex: 1, overflow: 'hidden'}});
