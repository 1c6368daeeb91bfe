import {useMemo} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import type {MapViewProps} from '../../services/map';
import {useServices} from '../../services/useServices';
import {useTheme} from '../../theme/useTheme';

/** The platform's map in the theme's colours. It respects Reduce Motion. */
export const ThemedMap = (
  props: Omit<MapViewProps, 'colors' | 'isAnimated'>,
) => {
  const {MapView} = useServices().map;
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapColors = useMemo(
    () => ({
      water: colors.mapWater,
      land: colors.mapLand,
      border: colors.mapBorder,
      label: colors.textMuted,
    }),
    [colors],
  );
  return (
    <MapView
      {...props}
      colors={mapColors}
      isAnimated={props.isInteractive && !isMotionReduced}
    />
  );
};
