import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {Seascape, SKY_COLOR} from '../../components/OceanScene';
import {useServices} from '../../services/useServices';

export type WidgetSize = 'small' | 'medium';

const SKY_COLORS = [SKY_COLOR, '#1467B3', '#FFB088'];

/** The framing of the native widgets' background images; see scripts/generateArtwork.mts. */
const FRAMES = {
  small: {viewBox: '96 -48 262 262', skyLocations: [0.18, 0.65, 0.8]},
  medium: {viewBox: '-20 34 384 180', skyLocations: [0, 0.5, 0.71]},
};

export const OceanBackdrop = ({size}: {size: WidgetSize}) => {
  const {Gradient} = useServices();
  const {viewBox, skyLocations} = FRAMES[size];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Gradient
        colors={SKY_COLORS}
        locations={skyLocations}
        style={StyleSheet.absoluteFill}
      />
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox={viewBox}
          preserveAspectRatio="xMaxYMax slice">
          <Seascape layout="corner" />
        </Svg>
      </View>
    </View>
  );
};
