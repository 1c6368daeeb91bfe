import type {LucideIcon} from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {View} from 'react-native';
import {getTint, type ColorRole} from '../theme/theme';
import {createThemedStyles, useTheme} from '../theme/useTheme';
import {Text} from './Text';

interface Props {
  text: string;
  icon?: LucideIcon;
  color?: ColorRole;
}

/** A notice above content. The defaults give the offline banner. */
export const Banner = ({
  text,
  icon: Icon = CloudOff,
  color = 'warning',
}: Props) => {
  const styles = useStyles();
  const iconColor = useTheme().colors[color];
  return (
    <View accessible role="alert" style={styles.opaqueBase}>
      <View style={[styles.banner, {backgroundColor: getTint(iconColor)}]}>
        <Icon size={17} color={iconColor} />
        <Text variant="label" color={color} style={styles.text}>
          {text}
        </Text>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  opaqueBase: {
    borderRadius: 12,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  banner: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  text: {flex: 1},
}));
