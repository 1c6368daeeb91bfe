import {useIntl} from 'react-intl';
import {View, type DimensionValue} from 'react-native';
import {createThemedStyles} from '../theme/useTheme';
import {ListCard} from './Card';
import {commonMessages} from './messages';

interface BlockProps {
  width: DimensionValue;
  height: number;
}

export const SkeletonBlock = ({width, height}: BlockProps) => {
  const styles = useStyles();
  return <View style={[styles.block, {width, height}]} />;
};

/** The outline of a list that is loading. */
export const SkeletonList = ({rowCount = 3}: {rowCount?: number}) => {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={formatMessage(commonMessages.loading)}>
      <ListCard>
        {Array.from({length: rowCount}, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={40} height={40} />
            <View style={styles.lines}>
              <SkeletonBlock width={index % 2 ? '42%' : '56%'} height={13} />
              <SkeletonBlock width={index % 2 ? '24%' : '36%'} height={11} />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  block: {borderRadius: 12, backgroundColor: colors.fill},
  row: {
    paddingHorizontal: 14,
    paddingVertical: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  lines: {flex: 1, gap: 8},
}));
