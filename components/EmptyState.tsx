import type {LucideIcon} from 'lucide-react-native';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {getTint} from '../theme/theme';
import {createThemedStyles, useTheme} from '../theme/useTheme';
import {Text} from './Text';

interface Props extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  body?: string;
}

/** An icon, a sentence and, as `children`, the buttons for what to do next. */
export const EmptyState = ({icon: Icon, title, body, children}: Props) => {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Icon size={28} color={colors.primary} />
      </View>
      <Text role="heading" variant="cardTitle" align="center">
        {title}
      </Text>
      {!!body && (
        <Text color="textMuted" align="center">
          {body}
        </Text>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  container: {padding: 26, gap: 6},
  circle: {
    width: 64,
    height: 64,
    marginBottom: 6,
    borderRadius: 32,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: getTint(colors.primary),
  },
  actions: {marginTop: 8, gap: 4},
}));
