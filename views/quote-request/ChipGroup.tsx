import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';

interface Props<Value extends string> {
  label: string;
  options: {value: Value; label: string; accessibilityLabel?: string}[];
  value: string;
  onChange: (value: Value) => void;
}

/** Wrapping chips, of which one can be selected. */
export const ChipGroup = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {options.map(option => (
      <Chip
        key={option.value}
        role="radio"
        aria-label={option.accessibilityLabel}
        aria-checked={option.value === value}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
});
