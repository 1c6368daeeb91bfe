import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../components/IconButton';
import {commonMessages} from '../../components/messages';
import {useNavigation} from '../../components/navigation/useNavigation';
import {useIsScreenVisible} from '../../components/navigation/useScreen';
import {Text} from '../../components/Text';
import {useNow} from '../../components/useNow';
import {useTimeFormatter} from '../../components/useTimeFormatter';
import type {RouteParams} from '../../services/routes';
import {useAppSelector} from '../../store/hooks';
import {selectPortById} from '../../store/ports';
import {SCREEN_MARGIN, themes} from '../../theme/theme';
import {ThemeContext} from '../../theme/useTheme';
import {CameraOffline} from './CameraOffline';
import {messages} from './messages';
import {WebcamPlayer} from './WebcamPlayer';

export const WebcamScreen = ({webcam}: RouteParams['Webcam']) => {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const {formatTime} = useTimeFormatter();
  const now = useNow();
  const insets = useSafeAreaInsets();
  // A hidden player would use the user's data, and its timers would report a stall.
  const isVisible = useIsScreenVisible();
  const port = useAppSelector(state => selectPortById(state, webcam.portId));
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <ThemeContext value={themes.dark}>
      <View
        style={[
          styles.screen,
          {
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
          },
        ]}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" variant="bodyStrong" numberOfLines={2}>
              {webcam.title}
            </Text>
            {port && (
              <Text variant="caption" color="textMuted">
                {formatMessage(messages.subtitle, {
                  port: port.name,
                  time: formatTime(now, port.timeZone),
                })}
              </Text>
            )}
          </View>
          <IconButton
            icon={X}
            color="onImage"
            label={formatMessage(commonMessages.close)}
            onPress={closeScreen}
          />
        </View>
        {hasFailed && <CameraOffline onRetry={() => setHasFailed(false)} />}
        {!hasFailed && isVisible && (
          <WebcamPlayer webcam={webcam} onFailure={() => setHasFailed(true)} />
        )}
      </View>
    </ThemeContext>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: 'black'},
  header: {
    paddingLeft: SCREEN_MARGIN + 4,
    paddingRight: SCREEN_MARGIN - 6,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
  },
  titles: {flex: 1},
});
