import type {LucideIcon} from 'lucide-react-native';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import type {ColorRole} from '../../theme/theme';

interface Props {
  icon: LucideIcon;
  color?: ColorRole;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export const ActionCard = ({icon, color, ...rowProps}: Props) => (
  <Card>
    <ListRow
      hasChevron
      leading={<IconTile icon={icon} color={color} />}
      {...rowProps}
    />
  </Card>
);
