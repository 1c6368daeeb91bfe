import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type {PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../components/IconButton';
import {commonMessages} from '../../components/messages';
import {useBackInterceptor} from '../../components/navigation/useBackInterceptor';
import {Text} from '../../components/Text';
import {SCREEN_MARGIN} from '../../theme/theme';
import {createThemedStyles} from '../../theme/useTheme';
import {MapSheet} from './MapSheet';

type Props = PropsWithChildren<{
  title: string;
  subtitle: string;
  collapsedHeight: number;
  onClose: () => void;
}>;

export const ListSheet = ({
  title,
  subtitle,
  collapsedHeight,
  onClose,
  children,
}: Props) => {
  const {formatMessage} = useIntl();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN;
  useBackInterceptor(true, onClose);
  return (
    <MapSheet collapsedHeight={collapsedHeight} onClose={onClose}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </View>
        <IconButton
          icon={X}
          size={22}
          color="textMuted"
          label={formatMessage(commonMessages.close)}
          onPress={onClose}
        />
      </View>
      <BottomSheetScrollView
        contentContainerStyle={[styles.content, {paddingBottom}]}>
        {children}
      </BottomSheetScrollView>
    </MapSheet>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  header: {
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 6,
    paddingBottom: 10,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titles: {flex: 1},
  content: {paddingHorizontal: 2, backgroundColor: colors.surface},
}));
