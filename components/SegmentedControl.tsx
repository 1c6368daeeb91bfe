import {View} from 'react-native';
import {MIN_TOUCH_SIZE, radii} from '../theme/theme';
import {createThemedStyles} from '../theme/useTheme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="control"
                color={isSelected ? 'text' : 'textMuted'}
                align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({scheme, colors}) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.input,
    backgroundColor: colors.fill,
  },
  touchTarget: {flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: 3},
  segment: {
    flexGrow: 1,
    paddingHorizontal: 8,
    justifyContent: 'center',
    borderRadius: radii.input - 3,
  },
  selected: {
    backgroundColor: scheme === 'light' ? colors.surface : colors.background,
    boxShadow: '0 1px 3px rgba(11, 31, 51, 0.16)',
  },
}));
