import type {LucideIcon} from 'lucide-react-native';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../theme/useTheme';
import {Text} from './Text';

interface Props {
  value: string;
  unit?: string;
  label: string;
  icon?: LucideIcon;
}

/** A large number with its unit, above a caption. */
export const Figure = ({value, unit, label, icon: Icon}: Props) => {
  const {colors} = useTheme();
  return (
    <View accessible style={styles.figure}>
      {Icon && <Icon size={18} color={colors.primary} />}
      <Text variant="figure">
        {value}
        {!!unit && (
          <Text variant="caption" color="textMuted">
            {`\u2009${unit}`}
          </Text>
        )}
      </Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
};

/** Spreads figures across a row, which wraps with large text. */
export const FigureRow = ({children}: PropsWithChildren) => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  figure: {flexGrow: 1, maxWidth: '100%'},
});
