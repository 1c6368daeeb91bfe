import {memo} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {useServices} from '../../services/useServices';
import {MIN_TOUCH_SIZE} from '../../theme/theme';
import {createThemedStyles, useTheme} from '../../theme/useTheme';
import {Text} from '../Text';
import {messages} from './messages';
import {
  type MapPort,
  PORT_LABEL_HEIGHT,
  PORT_LABEL_MAX_WIDTH,
  PORT_PIN_RADIUS,
  type PortPin,
} from './portLabels';
import {Z_INDEXES} from './zIndexes';

type Props = PortPin<MapPort> & {onPress?: (port: MapPort) => void};

export const PortMarker = memo(({port, labelOffset, onPress}: Props) => {
  const {ViewMarker} = useServices().map;
  const {formatMessage} = useIntl();
  const {scheme} = useTheme();
  const styles = useStyles();
  // The view is symmetric about the pin, because markers are centred.
  const height = Math.max(
    MIN_TOUCH_SIZE,
    2 * Math.abs(labelOffset ?? 0) + PORT_LABEL_HEIGHT,
  );
  return (
    <ViewMarker
      lat={port.lat}
      lon={port.lon}
      zIndex={Z_INDEXES.port}
      snapshotKey={`${scheme} ${labelOffset} ${port.name}`}
      accessibilityLabel={formatMessage(messages.port, {name: port.name})}
      onPress={onPress && (() => onPress(port))}>
      <View style={[styles.container, {height}]}>
        <View style={styles.pin} />
        {labelOffset !== null && (
          <Text
            variant="badge"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={[styles.label, {top: labelOffset}]}>
            {port.name}
          </Text>
        )}
      </View>
    </ViewMarker>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  container: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    position: 'absolute',
    width: 2 * PORT_PIN_RADIUS,
    height: 2 * PORT_PIN_RADIUS,
    borderRadius: PORT_PIN_RADIUS,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  label: {
    maxWidth: PORT_LABEL_MAX_WIDTH,
    paddingHorizontal: 3,
    fontSize: 11,
    textShadowColor: colors.mapWater,
    textShadowRadius: 3,
  },
}));
