import type {PropsWithChildren} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useIsScreenVisible, useScreen} from './navigation/useScreen';

/** Shortens the visible screen, with its sheets and toasts, so that it ends at the keyboard. */
export const KeyboardAvoidance = ({children}: PropsWithChildren) => {
  const {hasTopBar} = useScreen();
  const barsHeight = useWindowDimensions().height - useSafeAreaFrame().height;
  // The content pads for the home indicator, so that padding may lie behind the keyboard.
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <KeyboardAvoidingView
      // On Android, react-native-navigation shortens the screen.
      behavior={Platform.OS === 'ios' ? 'padding' : undefined}
      enabled={useIsScreenVisible()}
      keyboardVerticalOffset={(hasTopBar ? barsHeight : 0) - bottomInset}
      style={styles.fill}>
      {/* Absolutely positioned children ignore their own parent's padding. */}
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});
