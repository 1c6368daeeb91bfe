import {StyleSheet, View} from 'react-native';
import {getTint, radii, type ColorRole} from '../theme/theme';
import {useTheme} from '../theme/useTheme';
import {Text} from './Text';

interface Props {
  label: string;
  color?: ColorRole;
}

export const Pill = ({label, color = 'primary'}: Props) => {
  const backgroundColor = getTint(useTheme().colors[color]);
  return (
    <View style={[styles.pill, {backgroundColor}]}>
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {paddingHorizontal: 9, paddingVertical: 4, borderRadius: radii.pill},
});
