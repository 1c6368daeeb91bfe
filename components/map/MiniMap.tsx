import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {Ship} from '../../api/generated';
import {hasPosition} from '../../helpers/geo';
import {getShipColorName} from '../../helpers/lineColors';
import {fitCamera} from '../../helpers/mercator';
import {createThemedStyles} from '../../theme/useTheme';
import {useNow} from '../useNow';
import {
  createObstacles,
  layoutPortPins,
  type MapPort,
  PORT_PIN_RADIUS,
  thinPorts,
} from './portLabels';
import {PortMarker} from './PortMarker';
import {type Route, RouteLines} from './RouteLines';
import {ShipMarker} from './ShipMarker';
import {ThemedMap} from './ThemedMap';
import {useLayoutSize} from './useLayoutSize';

const INSETS = {top: 38, right: 52, bottom: 38, left: 52};
const MAX_PORT_COUNT = 120;
const SHIP_RADIUS = 13;

type Props = Route & {
  accessibilityLabel: string;
  /** Those with no position are skipped. A single ship gets a halo. */
  ships?: readonly Ship[];
  /** Earlier ports win when labels would overlap. */
  ports?: readonly MapPort[];
  height?: number;
  /** The zoom for content that is a single point; 9 shows about 100 km. */
  maxZoom?: number;
};

/** A still map that fits its content. Renders nothing if there is none. */
export const MiniMap = ({
  accessibilityLabel,
  ships = [],
  ports = [],
  track = [],
  plannedRoute = [],
  height = 220,
  maxZoom = 9,
}: Props) => {
  const styles = useStyles();
  const now = useNow();
  const [size, onLayout] = useLayoutSize({
    width: useSafeAreaFrame().width,
    height,
  });
  const locatedShips = ships.filter(hasPosition);
  const camera = fitCamera(
    [...locatedShips, ...ports, ...track, ...plannedRoute],
    {
      size,
      insets: INSETS,
      maxZoom,
    },
  );
  if (!camera) {
    return null;
  }

  const shownPorts = thinPorts(ports, camera).slice(0, MAX_PORT_COUNT);
  const portPins = layoutPortPins(shownPorts, camera, {
    obstacles: [
      ...createObstacles(locatedShips, SHIP_RADIUS),
      ...createObstacles(shownPorts, PORT_PIN_RADIUS),
    ],
    lines: [track, plannedRoute],
  });
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.container, {height}]}
      onLayout={onLayout}>
      <ThemedMap
        camera={camera}
        isInteractive={false}
        accessibilityLabel={accessibilityLabel}>
        <RouteLines track={track} plannedRoute={plannedRoute} />
        {portPins.map(pin => (
          <PortMarker key={pin.port.id} {...pin} />
        ))}
        {locatedShips.map(ship => (
          <ShipMarker
            key={ship.id}
            ship={ship}
            colorName={getShipColorName(ship, now)}
            isSelected={locatedShips.length === 1}
          />
        ))}
      </ThemedMap>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  container: {
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.mapWater,
  },
}));
