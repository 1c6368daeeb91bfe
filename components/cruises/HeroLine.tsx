import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../theme/useTheme';
import {Text} from '../Text';

/** An icon and a text in the footer of a `HeroCard`. */
export const HeroLine = ({
  icon: Icon,
  text,
}: {
  icon: LucideIcon;
  text: string;
}) => (
  <View style={styles.line}>
    <View>
      <Icon size={16} color={useTheme().colors.onImage} />
    </View>
    <Text variant="label" color="onImage" style={styles.text}>
      {text}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 7},
  text: {flexShrink: 1},
});
