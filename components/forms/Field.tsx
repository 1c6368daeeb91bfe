import type {PropsWithChildren} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Text} from '../Text';

interface Props extends PropsWithChildren {
  label: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, and its error below. */
export const Field = ({label, error, style, children}: Props) => (
  <View style={[styles.field, style]}>
    <Text variant="label" color="textMuted" style={styles.label}>
      {label}
    </Text>
    {children}
    {!!error && (
      <Text role="alert" variant="caption" color="danger" style={styles.label}>
        {error}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: {gap: 6},
  label: {paddingHorizontal: 4},
});
