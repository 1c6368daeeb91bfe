import type {ImageRequireSource} from 'react-native';
import type {BarIconName} from '../../services/navigator';

export const barIcons: Record<BarIconName, ImageRequireSource> = {
  anchor: require('../../assets/bar-icons/anchor.png'),
  'chevron-left': require('../../assets/bar-icons/chevron-left.png'),
  ellipsis: require('../../assets/bar-icons/ellipsis.png'),
  house: require('../../assets/bar-icons/house.png'),
  map: require('../../assets/bar-icons/map.png'),
  plus: require('../../assets/bar-icons/plus.png'),
  share: require('../../assets/bar-icons/share.png'),
  ship: require('../../assets/bar-icons/ship.png'),
  star: require('../../assets/bar-icons/star.png'),
  'star-filled': require('../../assets/bar-icons/star-filled.png'),
  x: require('../../assets/bar-icons/x.png'),
};
