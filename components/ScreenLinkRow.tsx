import type {LucideIcon} from 'lucide-react-native';
import type {RouteArguments} from '../services/routes';
import type {ColorRole} from '../theme/theme';
import {IconTile} from './IconTile';
import {ListRow} from './ListRow';
import {useNavigation} from './navigation/useNavigation';

interface Props {
  title: string;
  icon: LucideIcon;
  color?: ColorRole;
  route: RouteArguments;
}

/** A menu row that opens a screen. */
export const ScreenLinkRow = ({title, icon, color, route}: Props) => {
  const {openScreen} = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={icon} color={color} />}
      title={title}
      hasChevron
      onPress={() => openScreen(...route)}
    />
  );
};
