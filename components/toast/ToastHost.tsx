import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {radii, SCREEN_MARGIN} from '../../theme/theme';
import {createThemedStyles} from '../../theme/useTheme';
import {Button} from '../Button';
import {commonMessages} from '../messages';
import {useIsScreenVisible} from '../navigation/useScreen';
import {Text} from '../Text';
import {currentToast, hideToast, type ToastContent} from './toast';

const ToastBar = ({text, onUndo}: Partial<ToastContent>) => {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  return (
    <View style={styles.bar}>
      <Text color="background" style={styles.text}>
        {text}
      </Text>
      {onUndo && (
        <Button
          variant="plain"
          color="background"
          label={formatMessage(commonMessages.undo)}
          onPress={() => {
            hideToast();
            onUndo();
          }}
        />
      )}
    </View>
  );
};

const toastConfig: ToastConfig = {notice: ({props}) => <ToastBar {...props} />};

const CurrentToast = ({footerHeight}: {footerHeight: number}) => {
  const insets = useSafeAreaInsets();
  const toast = useSyncExternalStore(
    currentToast.subscribe,
    currentToast.getValue,
  );
  const isShown = useIsScreenVisible() && toast !== null;
  useEffect(() => {
    if (isShown) {
      Toast.show({props: toast});
    }
  }, [isShown, toast]);
  return (
    isShown && (
      <Toast
        config={toastConfig}
        type="notice"
        position="bottom"
        bottomOffset={insets.bottom + footerHeight + 12}
        autoHide={false}
        avoidKeyboard={false}
        onHide={hideToast}
      />
    )
  );
};

export const SetFooterHeightContext = createContext<(height: number) => void>(
  () => {},
);

/** Draws the current toast inside the visible screen, which keeps it above native tabs and modals. */
export const ToastHost = ({children}: PropsWithChildren) => {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <SetFooterHeightContext value={setFooterHeight}>
      {children}
      <CurrentToast footerHeight={footerHeight} />
    </SetFooterHeightContext>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    alignSelf: 'stretch',
    minHeight: 48,
    marginHorizontal: SCREEN_MARGIN,
    paddingLeft: 16,
    paddingRight: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: radii.input,
    backgroundColor: colors.text,
  },
  text: {flex: 1, paddingVertical: 12},
}));
