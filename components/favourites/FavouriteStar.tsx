import Star from 'lucide-react-native/icons/star';
import {IconButton} from '../IconButton';
import {useFavourite, type NamedFavouriteTarget} from './useFavourite';

export const FavouriteStar = (target: NamedFavouriteTarget) => {
  const {isFavourite, label, toggleStar} = useFavourite(target);
  return (
    <IconButton
      icon={Star}
      label={label}
      color={isFavourite ? 'star' : 'textMuted'}
      isFilled={isFavourite}
      onPress={toggleStar}
    />
  );
};
