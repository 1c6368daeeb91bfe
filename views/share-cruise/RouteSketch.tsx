import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Polyline} from 'react-native-svg';
import type {Voyage} from '../../api/generated';
import type {Coordinate} from '../../helpers/geo';
import {fitCamera, getScreenOffset} from '../../helpers/mercator';

const SIZE = {width: 320, height: 180};
const INSETS = {top: 12, right: 12, bottom: 12, left: 12};
const STOP_COLOR = '#FFB088';

/** Drawn in SVG, because a snapshot of a native map view can come out blank. */
export const RouteSketch = ({voyage}: {voyage: Voyage}) => {
  const route = voyage.route.map(([lat, lon]) => ({lat, lon}));
  const camera = fitCamera(route, {size: SIZE, insets: INSETS, maxZoom: 12});
  if (!camera) {
    return null;
  }
  const projectToSketch = (coordinate: Coordinate) => {
    const {x, y} = getScreenOffset(camera, coordinate);
    return {cx: x + SIZE.width / 2, cy: y + SIZE.height / 2};
  };
  return (
    <View aria-hidden style={styles.container}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}>
        <Polyline
          points={route
            .map(projectToSketch)
            .map(({cx, cy}) => `${cx},${cy}`)
            .join(' ')}
          fill="none"
          stroke="#FFFFFF"
          strokeWidth={2}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {voyage.stops.map((stop, index) => (
          <Circle
            key={index}
            {...projectToSketch(stop)}
            r={4.5}
            fill={STOP_COLOR}
          />
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {marginTop: 8, aspectRatio: SIZE.width / SIZE.height},
});
