import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, type ColorRole} from '../theme/theme';
import {useTheme} from '../theme/useTheme';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  color?: ColorRole;
  size?: number;
  isFilled?: boolean;
}

export const IconButton = ({
  icon: Icon,
  label,
  color = 'primary',
  size = 24,
  isFilled = false,
  style,
  ...props
}: Props) => {
  const iconColor = useTheme().colors[color];
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon
        size={size}
        color={iconColor}
        fill={isFilled ? iconColor : 'none'}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
