import type {LucideIcon} from 'lucide-react-native';
import {useState, type ReactNode} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useTheme} from '../../theme/useTheme';
import {useInputStyles} from './styles';

export interface TextBoxProps extends TextInputProps {
  icon?: LucideIcon;
  /** A button at the end of the box. */
  control?: ReactNode;
  isInvalid?: boolean;
}

export const TextBox = ({
  icon: Icon,
  control,
  isInvalid = false,
  onFocus,
  onBlur,
  style,
  ...props
}: TextBoxProps) => {
  const styles = useInputStyles();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}>
      {Icon && <Icon size={18} color={colors.textMuted} />}
      <TextInput
        // The field grows with its text. iOS then scrolls the form to keep the caret above the keyboard.
        scrollEnabled={false}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        style={[styles.value, props.multiline && styles.multiline, style]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {control}
    </View>
  );
};
