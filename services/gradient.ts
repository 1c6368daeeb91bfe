import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface GradientProps {
  /** From top to bottom. */
  colors: string[];
  /** The position of each colour, from 0 to 1. */
  locations: number[];
  style?: StyleProp<ViewStyle>;
}

export type GradientView = ComponentType<GradientProps>;
