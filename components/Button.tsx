import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {getTint, MIN_TOUCH_SIZE, type ColorRole} from '../theme/theme';
import {useTheme} from '../theme/useTheme';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: 'filled' | 'tinted' | 'plain';
  color?: ColorRole;
  icon?: LucideIcon;
  isLoading?: boolean;
}

export const Button = ({
  label,
  variant = 'filled',
  color = 'primary',
  icon: Icon,
  isLoading = false,
  disabled,
  style,
  ...props
}: Props) => {
  const {colors} = useTheme();
  const labelColor = variant === 'filled' ? 'onPrimary' : color;
  const backgroundColor = {
    filled: colors[color],
    tinted: getTint(colors[color]),
    plain: undefined,
  }[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        variant === 'plain' && styles.plain,
        {backgroundColor},
        style,
      ]}
      {...props}>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      )}
      {Icon && !isLoading && <Icon size={18} color={colors[labelColor]} />}
      <Text
        variant={variant === 'plain' ? 'control' : 'button'}
        color={labelColor}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: 22,
    paddingVertical: 8,
    borderRadius: 16,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  plain: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 4,
  },
  label: {flexShrink: 1},
});
