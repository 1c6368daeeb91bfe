import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorRole} from '../theme/theme';
import {useTheme} from '../theme/useTheme';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  title: ReactNode;
  titleColor?: ColorRole;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Static content at the end of the row, such as a pill. */
  trailing?: ReactNode;
  /** A control with a touch target of its own, such as a star or a switch. */
  control?: ReactNode;
  hasChevron?: boolean;
}

export const ListRow = ({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  control,
  hasChevron = false,
  ...touchableProps
}: Props) => {
  const {colors} = useTheme();
  const contentStyle = [styles.content, !!control && styles.beforeControl];
  const content = (
    <>
      {leading}
      <View style={styles.details}>
        <View style={styles.texts}>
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
  // With large text, `trailing` wraps below the title.
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 4,
  },
  texts: {flexGrow: 1, flexBasis: '62%'},
  control: {paddingRight: 4},
});
