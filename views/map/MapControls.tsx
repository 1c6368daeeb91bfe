import Anchor from 'lucide-react-native/icons/anchor';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type {PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Chip} from '../../components/Chip';
import {useNavigation} from '../../components/navigation/useNavigation';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {radii, SCREEN_MARGIN} from '../../theme/theme';
import {createThemedStyles, useTheme} from '../../theme/useTheme';
import {messages} from './messages';

const FLOATING_SHADOW = '0 4px 14px rgba(7, 19, 31, 0.14)';

type Props = PropsWithChildren<{
  selectedLines: string[];
  arePortsShown: boolean;
  isNearMeActive: boolean;
  onFilterPress: () => void;
  onPortsPress: () => void;
  onNearMePress: () => void;
}>;

/** The search bar and chips that float over the map, with `children` below them. */
export const MapControls = ({
  selectedLines,
  arePortsShown,
  isNearMeActive,
  onFilterPress,
  onPortsPress,
  onNearMePress,
  children,
}: Props) => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {colors} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const lineCount = selectedLines.length;
  const filterLabel =
    lineCount > 1
      ? formatMessage(messages.lineCount, {lineCount})
      : (selectedLines[0] ?? formatMessage(messages.allLines));

  return (
    <View style={[styles.overlay, {top: insets.top + 6}]}>
      <Touchable style={styles.searchBar} onPress={() => openScreen('Search')}>
        <Search size={18} color={colors.textMuted} />
        <Text
          color="textMuted"
          maxFontSizeMultiplier={1.4}
          style={styles.searchText}>
          {formatMessage(messages.search)}
        </Text>
      </Touchable>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        <Chip
          icon={SlidersHorizontal}
          label={filterLabel}
          isSelected={lineCount > 0}
          onPress={onFilterPress}
        />
        <Chip
          role="switch"
          aria-checked={arePortsShown}
          icon={Anchor}
          label={formatMessage(messages.ports)}
          isSelected={arePortsShown}
          onPress={onPortsPress}
        />
        <Chip
          icon={LocateFixed}
          label={formatMessage(messages.nearMe)}
          isSelected={isNearMeActive}
          onPress={onNearMePress}
        />
      </ScrollView>
      <View style={styles.notice}>{children}</View>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: 6,
    pointerEvents: 'box-none',
  },
  searchBar: {
    minHeight: 48,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  searchText: {fontSize: 16},
  chips: {paddingHorizontal: SCREEN_MARGIN, gap: 8},
  notice: {
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: radii.input,
    boxShadow: FLOATING_SHADOW,
  },
}));
