import {View} from 'react-native';
import type {GradientView} from '../../services/gradient';

export const CssGradient: GradientView = ({colors, locations, style}) => {
  const stops = locations.map(
    (location, index) => `${colors[index]} ${location * 100}%`,
  );
  const css = {flex: 1, background: `linear-gradient(${stops.join()})`};
  return (
    <View style={style}>
      <div style={css} />
    </View>
  );
};
