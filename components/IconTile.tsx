import type {LucideIcon} from 'lucide-react-native';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {getTint, type ColorRole} from '../theme/theme';
import {useTheme} from '../theme/useTheme';

interface TileProps extends PropsWithChildren {
  backgroundColor: string;
}

/** The rounded square at the start of a list row. */
export const Tile = ({backgroundColor, children}: TileProps) => (
  <View style={[styles.tile, {backgroundColor}]}>{children}</View>
);

interface IconTileProps {
  icon: LucideIcon;
  color?: ColorRole;
}

export const IconTile = ({icon: Icon, color = 'primary'}: IconTileProps) => {
  const iconColor = useTheme().colors[color];
  return (
    <Tile backgroundColor={getTint(iconColor)}>
      <Icon size={20} color={iconColor} />
    </Tile>
  );
};

const styles = StyleSheet.create({
  tile: {
    minWidth: 40,
    minHeight: 40,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
