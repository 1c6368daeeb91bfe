import {useField} from 'formik';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {
  Keyboard,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useTheme} from '../../theme/useTheme';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {Field} from './Field';
import {useInputStyles} from './styles';

interface Props {
  /** The Formik field name, whose error is shown. */
  name: string;
  label: string;
  displayValue: string | null | undefined;
  placeholder: string;
  icon: LucideIcon;
  /** Highlights the field while its picker is open. */
  isActive?: boolean;
  /** A button at the end of the box. */
  control?: ReactNode;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Looks like a text field and opens a picker. */
export const PickerField = ({
  name,
  label,
  displayValue,
  placeholder,
  icon: Icon,
  isActive = false,
  control,
  onPress,
  style,
}: Props) => {
  const styles = useInputStyles();
  const {colors} = useTheme();
  const [, meta] = useField(name);
  const error = meta.touched ? meta.error : undefined;
  const text = displayValue || placeholder;
  return (
    <Field label={label} error={error} style={style}>
      <View
        style={[
          styles.box,
          layoutStyles.box,
          isActive && styles.focused,
          !!error && styles.invalid,
        ]}>
        <Touchable
          aria-label={`${label}, ${text}`}
          style={layoutStyles.button}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}>
          <Icon size={18} color={colors.textMuted} />
          <Text style={[styles.value, !displayValue && styles.placeholder]}>
            {text}
          </Text>
        </Touchable>
        {control}
      </View>
    </Field>
  );
};

const layoutStyles = StyleSheet.create({
  box: {paddingLeft: 0, gap: 0},
  button: {
    flex: 1,
    minHeight: 46,
    paddingLeft: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
});
