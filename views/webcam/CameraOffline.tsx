import RotateCw from 'lucide-react-native/icons/rotate-cw';
import VideoOff from 'lucide-react-native/icons/video-off';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {commonMessages} from '../../components/messages';
import {ScrollContent} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useAppSelector} from '../../store/hooks';
import {selectIsConnected} from '../../store/lifecycle';
import {useTheme} from '../../theme/useTheme';
import {messages} from './messages';

export const CameraOffline = ({onRetry}: {onRetry: () => void}) => {
  const {formatMessage} = useIntl();
  const {colors} = useTheme();
  const isConnected = useAppSelector(selectIsConnected);
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <VideoOff size={44} color={colors.textMuted} />
      <Text role="alert" variant="cardTitle" align="center">
        {formatMessage(messages.offlineTitle)}
      </Text>
      <Text color="textMuted" align="center">
        {formatMessage(
          isConnected ? messages.offlineBody : messages.noConnectionBody,
        )}
      </Text>
      <Button
        color="onImage"
        icon={RotateCw}
        label={formatMessage(commonMessages.retry)}
        style={styles.retry}
        onPress={onRetry}
      />
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingBottom: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  retry: {marginTop: 14, minWidth: 150},
});
