import {
  OptionsModalPresentationStyle,
  type Options,
  type OptionsTopBarButton,
} from 'react-native-navigation';
import type {
  ScreenOptions,
  Tab,
  TopBar,
  TopBarButton,
} from '../../services/navigator';
import type {Theme} from '../../theme/theme';
import {fonts} from '../../theme/typography';
import {barIcons} from './barIcons';

export const getThemeOptions = (
  {scheme, colors}: Theme,
  hasDarkHeader = false,
): Options => ({
  layout: {
    backgroundColor: colors.background,
    componentBackgroundColor: colors.background,
  },
  statusBar: {style: hasDarkHeader || scheme === 'dark' ? 'light' : 'dark'},
  navigationBar: {backgroundColor: colors.surface},
  topBar: {
    background: {color: colors.background},
    title: {color: colors.text},
    backButton: {color: colors.primary},
    leftButtonColor: colors.primary,
  },
  bottomTabs: {backgroundColor: colors.surface, borderColor: colors.border},
  bottomTab: {
    iconColor: colors.textMuted,
    textColor: colors.textMuted,
    selectedIconColor: colors.primary,
    selectedTextColor: colors.primary,
  },
});

export const getScreenOptions = ({
  presentation,
  hasTopBar,
  hasDarkHeader,
  allowsLandscape,
}: ScreenOptions): Options => ({
  modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
  layout: {
    orientation: allowsLandscape ? ['portrait', 'landscape'] : ['portrait'],
  },
  statusBar: {
    drawBehind: !hasTopBar,
    backgroundColor: 'transparent',
    ...(hasDarkHeader && {style: 'light'}),
  },
  topBar: {
    visible: hasTopBar,
    noBorder: true,
    elevation: 0,
    title: {fontFamily: fonts.semiBold, fontSize: 17, alignment: 'center'},
    backButton: {showTitle: false, testID: 'top-bar-back'},
  },
  // iOS 26 draws behind its floating tab bar by default, which would cover the map's attribution.
  bottomTabs: {visible: presentation === 'root', drawBehind: false},
});

export const TAB_BAR_OPTIONS: Options = {
  bottomTabs: {titleDisplayMode: 'alwaysShow', tabsAttachMode: 'onSwitchToTab'},
  hardwareBackButton: {bottomTabsOnPress: 'first'},
};

export const getTabOptions = ({name, label, icon}: Tab): Options => ({
  bottomTab: {
    text: label,
    icon: barIcons[icon],
    fontFamily: fonts.semiBold,
    fontSize: 11,
    selectedFontSize: 11,
    testID: `tab-${name}`,
  },
});

const getButtonOptions = ({
  label,
  icon,
  color,
  isProminent,
}: TopBarButton): OptionsTopBarButton => ({
  id: label,
  testID: `top-bar-${label}`,
  accessibilityLabel: label,
  color,
  ...(icon
    ? {icon: barIcons[icon]}
    : {
        text: label,
        allCaps: false,
        fontFamily: isProminent ? fonts.semiBold : fonts.regular,
        fontSize: 16,
      }),
});

export const getTopBarOptions = ({
  title,
  leftButton,
  rightButtons = [],
}: TopBar): Options => ({
  topBar: {
    title: {text: title},
    // An empty leftButtons list would remove Android's back button.
    ...(leftButton && {leftButtons: [getButtonOptions(leftButton)]}),
    // The library lays right buttons out from the right edge.
    rightButtons: rightButtons.map(getButtonOptions).reverse(),
  },
});

/** Android rebuilds the back button from the merged options alone, so they carry both values. */
export const getBackOptions = (
  {colors}: Theme,
  isIntercepted: boolean,
): Options => ({
  popGesture: !isIntercepted,
  topBar: {
    backButton: {color: colors.primary, popStackOnPress: !isIntercepted},
  },
});
