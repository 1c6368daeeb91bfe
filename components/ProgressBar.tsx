import {View} from 'react-native';
import {createThemedStyles} from '../theme/useTheme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
}

export const ProgressBar = ({fraction, label}: Props) => {
  const styles = useStyles();
  const percentage = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}>
      <View style={[styles.bar, {width: `${percentage}%`}]} />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  track: {height: 6, borderRadius: 3, backgroundColor: colors.fill},
  bar: {height: 6, borderRadius: 3, backgroundColor: colors.primary},
}));
