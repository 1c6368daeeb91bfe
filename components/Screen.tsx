import {
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import {
  RefreshControl,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN} from '../theme/theme';
import {createThemedStyles, useTheme} from '../theme/useTheme';
import {Text} from './Text';
import {SetFooterHeightContext} from './toast/ToastHost';

/** Reports its height, so that a toast does not cover it. */
const Footer = ({children}: PropsWithChildren) => {
  const setFooterHeight = useContext(SetFooterHeightContext);
  useEffect(() => () => setFooterHeight(0), [setFooterHeight]);
  return (
    <View
      style={useStyles().footer}
      onLayout={({nativeEvent}) => setFooterHeight(nativeEvent.layout.height)}>
      {children}
    </View>
  );
};

interface ScreenProps extends PropsWithChildren {
  /** Stays at the bottom, above the home indicator and the keyboard. */
  footer?: ReactNode;
}

/** Keeps its content clear of the system bars. */
export const Screen = ({footer, children}: ScreenProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        {paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      <View style={styles.fill}>{children}</View>
      {!!footer && <Footer>{footer}</Footer>}
    </View>
  );
};

interface ScrollContentProps extends ScrollViewProps {
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
  ref?: Ref<ScrollView>;
}

/** A scrolling column with the screen margin and the standard gap. */
export const ScrollContent = ({
  onRefresh,
  isRefreshing = false,
  contentContainerStyle,
  ...props
}: ScrollContentProps) => {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            tintColor={colors.textMuted}
          />
        )
      }
      {...props}
    />
  );
};

/** A tab's large title; `children` are its icon buttons. */
export const ScreenTitle = ({
  title,
  children,
}: PropsWithChildren<{title: string}>) => {
  const styles = useStyles();
  return (
    <View style={styles.titleRow}>
      <Text
        role="heading"
        variant="screenTitle"
        maxFontSizeMultiplier={1.4}
        style={styles.fill}>
        {title}
      </Text>
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  fill: {flex: 1},
  content: {padding: SCREEN_MARGIN, paddingTop: 4, gap: 12},
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  titleRow: {
    minHeight: 52,
    paddingLeft: SCREEN_MARGIN + 4,
    paddingRight: SCREEN_MARGIN - 6,
    flexDirection: 'row',
    alignItems: 'center',
  },
}));
