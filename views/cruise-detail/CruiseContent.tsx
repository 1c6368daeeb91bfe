import {useIntl} from 'react-intl';
import {CruiseChecklists} from '../../components/checklists/CruiseChecklists';
import {CountdownCard} from '../../components/cruises/CountdownCard';
import {useCountdown} from '../../components/cruises/useCountdown';
import {useVoyage} from '../../components/cruises/useVoyage';
import {InlineError} from '../../components/InlineError';
import {commonMessages} from '../../components/messages';
import {useNavigation} from '../../components/navigation/useNavigation';
import {useTopBar} from '../../components/navigation/useTopBar';
import {Screen, ScrollContent} from '../../components/Screen';
import {Section} from '../../components/Section';
import {FleetBanner} from '../../components/ships/FleetBanner';
import {useFleetRefresh} from '../../components/ships/useFleetRefresh';
import {useLiveShip} from '../../components/ships/useLiveShip';
import {WeatherCard} from '../../components/weather/WeatherCard';
import {hasPosition} from '../../helpers/geo';
import {buildItinerary} from '../../helpers/itinerary';
import {isStale} from '../../helpers/staleness';
import type {Cruise} from '../../store/cruises';
import {useAppSelector} from '../../store/hooks';
import {selectPortsById} from '../../store/ports';
import {CalendarRow} from './CalendarRow';
import {Itinerary} from './Itinerary';
import {Memories} from './Memories';
import {messages} from './messages';
import {RouteCard} from './RouteCard';
import {ShipNow} from './ShipNow';

const PositionsBanner = () => <FleetBanner error={useFleetRefresh().error} />;

export const CruiseContent = ({cruise}: {cruise: Cruise}) => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {countdown, now} = useCountdown(cruise);
  const {voyage, isLoading, error, retry} = useVoyage(cruise);
  const portsById = useAppSelector(selectPortsById);
  const isTracked = cruise.shipId !== null && countdown.phase !== 'after';
  const ship = useLiveShip(isTracked ? cruise.shipId : null);
  const sailingShip = countdown.phase === 'before' ? undefined : ship;
  const stops = voyage?.stops ?? [];
  const itinerary = buildItinerary({
    cruise,
    stops,
    // An old report's destination and ETA may have passed.
    liveShip:
      sailingShip && !isStale(sailingShip, now) ? sailingShip : undefined,
    portsById,
  });

  useTopBar({
    title: cruise.shipName,
    rightButtons: [
      {
        label: formatMessage(messages.share),
        icon: 'share',
        onPress: () => openScreen('ShareCruise', {cruiseId: cruise.id}),
      },
      {
        label: formatMessage(commonMessages.edit),
        onPress: () => openScreen('CruiseEditor', {cruiseId: cruise.id}),
      },
    ],
  });

  return (
    <Screen>
      <ScrollContent>
        {isTracked && <PositionsBanner />}
        {countdown.phase === 'before' && <CountdownCard cruise={cruise} />}
        <RouteCard
          cruise={cruise}
          itinerary={itinerary}
          voyage={voyage}
          ship={sailingShip}
          isLoading={isLoading}
        />
        {!!error && (
          <InlineError
            text={formatMessage(messages.routeFailed)}
            onRetry={retry}
          />
        )}
        <Itinerary cruise={cruise} entries={itinerary} stops={stops} />
        {ship && <ShipNow ship={ship} />}
        {sailingShip && hasPosition(sailingShip) && (
          <WeatherCard lat={sailingShip.lat} lon={sailingShip.lon} />
        )}
        <Memories cruise={cruise} />
        <Section title={formatMessage(messages.checklists)}>
          <CruiseChecklists cruiseId={cruise.id} />
        </Section>
        <CalendarRow cruise={cruise} />
      </ScrollContent>
    </Screen>
  );
};
