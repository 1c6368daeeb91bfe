import Compass from 'lucide-react-native/icons/compass';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import {useIntl} from 'react-intl';
import {IconButton} from '../../components/IconButton';
import {useNavigation} from '../../components/navigation/useNavigation';
import {Screen, ScreenTitle, ScrollContent} from '../../components/Screen';
import {FleetBanner} from '../../components/ships/FleetBanner';
import {useFleetRefresh} from '../../components/ships/useFleetRefresh';
import {useNow} from '../../components/useNow';
import {useSyncRefresh} from '../../components/useSyncRefresh';
import {useServices} from '../../services/useServices';
import {ActionCard} from './ActionCard';
import {CountdownSection} from './CountdownSection';
import {getDayPeriod} from './dayPeriod';
import {FavouriteShips} from './FavouriteShips';
import {messages} from './messages';
import {NearbyVessels} from './NearbyVessels';

export const Home = () => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const dayPeriod = getDayPeriod(useNow(), useServices().device.getTimeZone());
  const fleet = useFleetRefresh();
  const sync = useSyncRefresh();
  return (
    <Screen>
      <ScreenTitle title={formatMessage(messages[dayPeriod])}>
        <IconButton
          icon={Search}
          label={formatMessage(messages.search)}
          onPress={() => openScreen('Search')}
        />
        <IconButton
          icon={Star}
          label={formatMessage(messages.favourites)}
          onPress={() => openScreen('Favourites')}
        />
      </ScreenTitle>
      <ScrollContent
        isRefreshing={sync.isRefreshing}
        onRefresh={() => {
          fleet.refresh();
          sync.syncNow();
        }}>
        <FleetBanner error={fleet.error} />
        <CountdownSection />
        <FavouriteShips fleet={fleet} />
        <ActionCard
          icon={Compass}
          color="accent"
          title={formatMessage(messages.planTitle)}
          subtitle={formatMessage(messages.planBody)}
          onPress={() => openScreen('QuoteRequest')}
        />
        <NearbyVessels fleet={fleet} />
      </ScrollContent>
    </Screen>
  );
};
