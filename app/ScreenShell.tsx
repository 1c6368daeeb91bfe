import type {PropsWithChildren} from 'react';
import {RawIntlProvider} from 'react-intl';
import {StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardAvoidance} from '../components/KeyboardAvoidance';
import {SheetHost} from '../components/SheetHost';
import {ToastHost} from '../components/toast/ToastHost';
import {intl} from '../i18n/intl';
import {useAppSelector} from '../store/hooks';
import {selectThemePreference} from '../store/settings';
import {resolveTheme} from '../theme/theme';
import {ThemeContext} from '../theme/useTheme';

/** Gives a screen its theme, messages, gestures, keyboard avoidance, sheets and toasts. */
export const ScreenShell = ({children}: PropsWithChildren) => {
  const preference = useAppSelector(selectThemePreference);
  const theme = resolveTheme(preference, useColorScheme());
  return (
    <ThemeContext value={theme}>
      <RawIntlProvider value={intl}>
        <GestureHandlerRootView
          style={[styles.root, {backgroundColor: theme.colors.background}]}>
          <KeyboardAvoidance>
            <ToastHost>
              <SheetHost>{children}</SheetHost>
            </ToastHost>
          </KeyboardAvoidance>
        </GestureHandlerRootView>
      </RawIntlProvider>
    </ThemeContext>
  );
};

const styles = StyleSheet.create({root: {flex: 1}});
