import {memo} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Z_INDEXES} from '../../components/map/zIndexes';
import {Text} from '../../components/Text';
import type {Bounds} from '../../helpers/geo';
import {useServices} from '../../services/useServices';
import {MIN_TOUCH_SIZE, radii} from '../../theme/theme';
import {createThemedStyles, useTheme} from '../../theme/useTheme';
import {messages} from './messages';
import type {ShipCluster} from './shipClusters';

const HALO_ALPHA_HEX = '38';
const HALO_WIDTH = 4;

type Props = ShipCluster & {onPress: (bounds: Bounds) => void};

/** Takes the cluster's fields as props, since re-indexing creates new cluster objects. */
export const ClusterMarker = memo(
  ({lat, lon, shipCount, west, south, east, north, onPress}: Props) => {
    const {ViewMarker} = useServices().map;
    const {formatMessage} = useIntl();
    const {scheme} = useTheme();
    const styles = useStyles();
    const diameter = 20 + 5 * String(shipCount).length;
    return (
      <ViewMarker
        lat={lat}
        lon={lon}
        zIndex={Z_INDEXES.cluster}
        snapshotKey={`${scheme} ${shipCount}`}
        accessibilityLabel={formatMessage(messages.cluster, {shipCount})}
        onPress={() => onPress({west, south, east, north})}>
        <View style={styles.touchTarget}>
          <View style={styles.halo}>
            <View style={[styles.bubble, {width: diameter, height: diameter}]}>
              <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1}>
                {shipCount}
              </Text>
            </View>
          </View>
        </View>
      </ViewMarker>
    );
  },
);

const useStyles = createThemedStyles(({colors}) => ({
  touchTarget: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    padding: HALO_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.primary + HALO_ALPHA_HEX,
  },
  bubble: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
