import Bell from 'lucide-react-native/icons/bell';
import {useIntl} from 'react-intl';
import {StyleSheet, Switch} from 'react-native';
import {useServices} from '../../services/useServices';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {requestPushPermission} from '../../store/requestPushPermission';
import {selectPushEnabled, setPushEnabled} from '../../store/settings';
import {useTheme} from '../../theme/useTheme';
import {IconTile} from '../IconTile';
import {ListRow} from '../ListRow';
import {useDialogs} from '../useDialogs';
import {messages} from './messages';

export const NotificationsRow = () => {
  const {formatMessage} = useIntl();
  const {colors} = useTheme();
  const {pushSender} = useServices();
  const {requestConfirmation} = useDialogs();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectPushEnabled);

  const offerSettings = async () => {
    const isConfirmed = await requestConfirmation({
      title: formatMessage(messages.blockedTitle),
      message: formatMessage(messages.blockedBody),
      confirmLabel: formatMessage(messages.openSettings),
    });
    if (isConfirmed) {
      await pushSender.openSettings();
    }
  };

  const handleChange = async (shouldEnable: boolean) => {
    if (!shouldEnable || (await dispatch(requestPushPermission()))) {
      dispatch(setPushEnabled(shouldEnable));
    } else {
      await offerSettings();
    }
  };

  return (
    <ListRow
      title={formatMessage(messages.title)}
      subtitle={formatMessage(messages.subtitle)}
      leading={<IconTile icon={Bell} />}
      control={
        <Switch
          // The native switch ignores aria-label.
          accessibilityLabel={formatMessage(messages.title)}
          value={isEnabled}
          onValueChange={handleChange}
          thumbColor={colors.onImage}
          trackColor={{true: colors.success, false: colors.textMuted}}
          style={styles.switch}
        />
      }
    />
  );
};

const styles = StyleSheet.create({switch: {marginHorizontal: 10}});
