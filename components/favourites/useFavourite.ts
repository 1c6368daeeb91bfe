import {useIntl} from 'react-intl';
import {useServices} from '../../services/useServices';
import {
  selectIsFavourite,
  toggleFavourite,
  type FavouriteTarget,
} from '../../store/favourites';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {useTheme} from '../../theme/useTheme';
import type {TopBarAction} from '../navigation/useTopBar';
import {messages} from './messages';

export interface NamedFavouriteTarget extends FavouriteTarget {
  /** The ship's or port's name, for screen readers. */
  name: string;
}

export const useFavourite = ({kind, refId, name}: NamedFavouriteTarget) => {
  const {formatMessage} = useIntl();
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const isFavourite = useAppSelector(state =>
    selectIsFavourite(state, {kind, refId}),
  );
  return {
    isFavourite,
    label: formatMessage(isFavourite ? messages.remove : messages.add, {name}),
    toggleStar: () => {
      haptics.playImpact();
      dispatch(toggleFavourite({kind, refId}));
    },
  };
};

/** Returns a star for the `rightButtons` of `useTopBar`. */
export const useFavouriteButton = (
  target: NamedFavouriteTarget,
): TopBarAction => {
  const {colors} = useTheme();
  const {isFavourite, label, toggleStar} = useFavourite(target);
  return {
    label,
    icon: isFavourite ? 'star-filled' : 'star',
    color: isFavourite ? colors.star : colors.primary,
    onPress: toggleStar,
  };
};
