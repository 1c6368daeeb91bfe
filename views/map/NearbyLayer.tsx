import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Z_INDEXES} from '../../components/map/zIndexes';
import {type Coordinate, METRES_PER_NM} from '../../helpers/geo';
import {NEARBY_RADIUS_NM} from '../../helpers/nearbyShips';
import {useServices} from '../../services/useServices';
import {getTint} from '../../theme/theme';
import {createThemedStyles, useTheme} from '../../theme/useTheme';
import {messages} from './messages';

/** The origin of Near me and its search radius. */
export const NearbyLayer = ({
  origin,
  isPicked,
}: {
  origin: Coordinate;
  isPicked: boolean;
}) => {
  const {Circle, ViewMarker} = useServices().map;
  const {formatMessage} = useIntl();
  const {colors, scheme} = useTheme();
  const styles = useStyles();
  return (
    <>
      <Circle
        center={origin}
        radiusM={NEARBY_RADIUS_NM * METRES_PER_NM}
        strokeColor={colors.primary}
        fillColor={getTint(colors.primary)}
      />
      <ViewMarker
        {...origin}
        zIndex={Z_INDEXES.origin}
        snapshotKey={scheme}
        accessibilityLabel={formatMessage(messages.origin, {isPicked})}>
        <View style={styles.dot} />
      </ViewMarker>
    </>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  dot: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: colors.onImage,
    backgroundColor: colors.accent,
  },
}));
