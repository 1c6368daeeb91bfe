import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import {useIntl} from 'react-intl';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useNavigation} from '../../components/navigation/useNavigation';
import {PortRow} from '../../components/ports/PortRow';
import {SortableRow} from '../../components/sortable/SortableRow';
import {showToast} from '../../components/toast/toast';
import {
  removeFavourite,
  restoreFavourite,
  type Favourite,
} from '../../store/favourites';
import {selectShipById} from '../../store/fleet';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectPortById} from '../../store/ports';
import {FavouriteShipRow} from './FavouriteShipRow';
import {messages} from './messages';

export const FavouriteRow = ({favourite}: {favourite: Favourite}) => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const dispatch = useAppDispatch();
  const {id, kind, refId} = favourite;
  const ship = useAppSelector(state =>
    selectShipById(state, kind === 'ship' ? refId : null),
  );
  const port = useAppSelector(state =>
    selectPortById(state, kind === 'port' ? refId : null),
  );
  const name =
    (ship ?? port)?.name ?? formatMessage(messages.unlistedName, {kind});

  const removeWithUndo = () => {
    dispatch(removeFavourite(id));
    showToast({
      text: formatMessage(messages.removed, {name}),
      onUndo: () => dispatch(restoreFavourite(favourite)),
    });
  };

  return (
    <SortableRow
      name={name}
      removeLabel={formatMessage(messages.remove)}
      onRemove={removeWithUndo}>
      {ship && <FavouriteShipRow ship={ship} />}
      {port && (
        <PortRow
          port={port}
          onPress={() => openScreen('PortDetail', {portId: refId})}
        />
      )}
      {!ship && !port && (
        <ListRow
          leading={<IconTile icon={CircleQuestionMark} color="textMuted" />}
          title={name}
          subtitle={formatMessage(messages.unlistedDetail)}
        />
      )}
    </SortableRow>
  );
};
