import {useField} from 'formik';
import type {LucideIcon} from 'lucide-react-native';
import {Keyboard, type StyleProp, type ViewStyle} from 'react-native';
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
      <Touchable
        aria-label={`${label}, ${text}`}
        style={[styles.box, !!error && styles.invalid]}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}>
        <Icon size={18} color={colors.textMuted} />
        <Text style={[styles.value, !displayValue && styles.placeholder]}>
          {text}
        </Text>
      </Touchable>
    </Field>
  );
};
