import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button that dims while pressed or disabled. */
export const Touchable = ({style, ...props}: TouchableProps) => (
  <Pressable
    role="button"
    style={({pressed}) => [style, (pressed || props.disabled) && styles.dimmed]}
    {...props}
  />
);

const styles = StyleSheet.create({dimmed: {opacity: 0.55}});
