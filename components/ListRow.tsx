import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../services/useServices';
import type {ColorRole} from '../theme/theme';
import {useTheme} from '../theme/useTheme';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

/** Above this, `trailing` moves below the title. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  title: ReactNode;
  titleColor?: ColorRole;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Static content at the end of the row, such as a pill. */
  trailing?: ReactNode;
  /** A control with a touch target of its own, such as a star or a switch. */
  control?: ReactNode;
  /** A radio or check mark, which stays at the end of the row at any text size. */
  mark?: ReactNode;
  hasChevron?: boolean;
}

export const ListRow = ({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  control,
  mark,
  hasChevron = false,
  ...touchableProps
}: Props) => {
  const {colors} = useTheme();
  const isStacked =
    useServices().device.getFontScale() > MAX_SINGLE_ROW_FONT_SCALE;
  const contentStyle = [styles.content, !!control && styles.beforeControl];
  const content = (
    <>
      {leading}
      <View style={isStacked ? styles.stackedDetails : styles.details}>
        <View style={isStacked ? styles.stackedTexts : styles.texts}>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {mark}
      {hasChevron && <ChevronRight size={18} color={colors.textMuted} />}
    </>
  );
  return (
    <View style={styles.row}>
      {touchableProps.onPress ? (
        <Touchable style={contentStyle} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {!!control && <View style={styles.control}>{control}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  content: {
    flex: 1,
    minHeight: 62,
    paddingHorizontal: 14,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  beforeControl: {paddingRight: 0},
  details: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10},
  texts: {flex: 1},
  stackedDetails: {flex: 1, alignItems: 'flex-end', gap: 4},
  stackedTexts: {alignSelf: 'stretch'},
  control: {paddingRight: 4},
});
