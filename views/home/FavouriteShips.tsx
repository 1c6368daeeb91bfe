import Star from 'lucide-react-native/icons/star';
import {useIntl} from 'react-intl';
import {FlatList, StyleSheet} from 'react-native';
import {useNavigation} from '../../components/navigation/useNavigation';
import {Section} from '../../components/Section';
import type {FleetRefresh} from '../../components/ships/useFleetRefresh';
import {selectFavouriteRefIds} from '../../store/favourites';
import {selectShipsById} from '../../store/fleet';
import {useAppSelector} from '../../store/hooks';
import {SCREEN_MARGIN} from '../../theme/theme';
import {ActionCard} from './ActionCard';
import {FavouriteShipCard} from './FavouriteShipCard';
import {FleetPlaceholder} from './FleetPlaceholder';
import {messages} from './messages';

export const FavouriteShips = ({fleet}: {fleet: FleetRefresh}) => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const shipIds = useAppSelector(state => selectFavouriteRefIds(state, 'ship'));
  const shipsById = useAppSelector(selectShipsById);
  const ships = shipIds.flatMap(shipId => shipsById[shipId] ?? []);

  const renderContent = () => {
    if (shipIds.length > 0 && !fleet.hasCache) {
      return <FleetPlaceholder fleet={fleet} />;
    }
    if (ships.length === 0) {
      return (
        <ActionCard
          icon={Star}
          title={formatMessage(messages.findShipTitle)}
          subtitle={formatMessage(messages.findShipBody)}
          onPress={() => openScreen('Search')}
        />
      );
    }
    return (
      <FlatList
        horizontal
        data={ships}
        initialNumToRender={4}
        renderItem={({item}) => <FavouriteShipCard ship={item} />}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    );
  };

  const seeAllAction = {
    label: formatMessage(messages.seeAll),
    onPress: () => openScreen('Favourites'),
  };
  return (
    <Section
      title={formatMessage(messages.favouriteShips)}
      action={shipIds.length > 0 ? seeAllAction : undefined}>
      {renderContent()}
    </Section>
  );
};

const styles = StyleSheet.create({
  list: {marginHorizontal: -SCREEN_MARGIN},
  content: {paddingHorizontal: SCREEN_MARGIN, gap: 10},
});
