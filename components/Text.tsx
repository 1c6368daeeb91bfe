import {Text as NativeText, type TextProps} from 'react-native';
import type {ColorRole} from '../theme/theme';
import {textVariants, type TextVariant} from '../theme/typography';
import {useTheme} from '../theme/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
}

export const Text = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: Props) => {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        textVariants[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...props}
    />
  );
};
