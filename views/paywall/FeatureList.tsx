import Anchor from 'lucide-react-native/icons/anchor';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Radar from 'lucide-react-native/icons/radar';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {useTheme} from '../../theme/useTheme';
import {messages} from './messages';

const FEATURES = [
  {Icon: Radar, message: messages.trackingFeature},
  {Icon: Anchor, message: messages.portsFeature},
  {Icon: CalendarHeart, message: messages.countdownFeature},
  {Icon: BookOpen, message: messages.logbookFeature},
];

export const FeatureList = () => {
  const {formatMessage} = useIntl();
  const {colors} = useTheme();
  return (
    <View style={styles.list}>
      {FEATURES.map(({Icon, message}) => (
        <View key={message.id} style={styles.row}>
          <Icon size={20} color={colors.primary} />
          <Text variant="bodyMedium" style={styles.text}>
            {formatMessage(message)}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {gap: 11, marginBottom: 4},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  text: {flex: 1},
});
