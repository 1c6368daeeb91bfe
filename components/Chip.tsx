import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {MIN_TOUCH_SIZE, radii} from '../theme/theme';
import {createThemedStyles, useTheme} from '../theme/useTheme';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

/** Without `onPress` the chip is a static label. */
export const Chip = ({
  label,
  isSelected = false,
  icon: Icon,
  trailingIcon: TrailingIcon,
  ...touchableProps
}: Props) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = isSelected ? 'onPrimary' : 'text';
  const chip = (
    <View style={[styles.chip, isSelected && styles.selected]}>
      {Icon && <Icon size={15} color={colors[color]} />}
      <Text variant="control" color={color} style={styles.label}>
        {label}
      </Text>
      {TrailingIcon && <TrailingIcon size={15} color={colors[color]} />}
    </View>
  );
  return touchableProps.onPress ? (
    <Touchable style={styles.touchTarget} {...touchableProps}>
      {chip}
    </Touchable>
  ) : (
    chip
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 35,
    maxWidth: '100%',
    paddingHorizontal: 13,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  label: {flexShrink: 1},
}));
