import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import {ErrorState} from '../../components/ErrorState';
import {ScrollContent} from '../../components/Screen';
import {SkeletonList} from '../../components/Skeleton';
import {SortableList} from '../../components/sortable/SortableList';
import {Text} from '../../components/Text';
import {
  moveFavourite,
  selectFavourites,
  type Favourite,
  type FavouriteKind,
} from '../../store/favourites';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {FavouriteRow} from './FavouriteRow';
import {messages} from './messages';
import {NoFavourites} from './NoFavourites';

interface Props {
  kind: FavouriteKind;
  /** Whether the ships or ports that the favourites refer to have been downloaded. */
  isLoaded: boolean;
  error: unknown;
  retry: () => void;
}

const getFavouriteId = (favourite: Favourite) => favourite.id;
const renderRow = (favourite: Favourite) => (
  <FavouriteRow favourite={favourite} />
);

export const FavouriteList = ({kind, isLoaded, error, retry}: Props) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const favourites = useAppSelector(state => selectFavourites(state, kind));
  const moveRow = useCallback(
    ({id}: Favourite, toIndex: number) =>
      dispatch(moveFavourite({id, toIndex})),
    [dispatch],
  );

  if (favourites.length === 0) {
    return (
      <ScrollContent>
        <NoFavourites kind={kind} />
      </ScrollContent>
    );
  }
  if (!isLoaded) {
    return (
      <ScrollContent>
        {error ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <SkeletonList />
        )}
      </ScrollContent>
    );
  }
  return (
    <SortableList
      data={favourites}
      keyExtractor={getFavouriteId}
      renderItem={renderRow}
      onMove={moveRow}
      footer={
        <Text variant="caption" color="textMuted" align="center">
          {formatMessage(messages.hint)}
        </Text>
      }
    />
  );
};
