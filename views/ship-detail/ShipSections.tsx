import Radar from 'lucide-react-native/icons/radar';
import {useIntl} from 'react-intl';
import type {Ship} from '../../api/generated';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {FleetBanner} from '../../components/ships/FleetBanner';
import {shipMessages} from '../../components/ships/messages';
import {useShipVoyage} from '../../components/ships/useShipVoyage';
import {useNow} from '../../components/useNow';
import {WeatherCard} from '../../components/weather/WeatherCard';
import {type Coordinate, hasPosition} from '../../helpers/geo';
import {isStale} from '../../helpers/staleness';
import {messages} from './messages';
import {RecentCalls} from './RecentCalls';
import {ShipFacts} from './ShipFacts';
import {VoyageCard} from './VoyageCard';

const VoyageSections = ({ship}: {ship: Ship & Coordinate}) => {
  const {formatMessage} = useIntl();
  const voyage = useShipVoyage(ship);
  const weatherTitle = isStale(ship, useNow())
    ? formatMessage(messages.staleWeatherTitle)
    : undefined;
  return (
    <>
      <VoyageCard ship={ship} voyage={voyage} />
      <WeatherCard lat={ship.lat} lon={ship.lon} title={weatherTitle} />
      <RecentCalls voyage={voyage} />
    </>
  );
};

interface Props {
  ship: Ship;
  refreshError: unknown;
}

/** The scrolling content of Ship Detail, as a screen and as the map's sheet. */
export const ShipSections = ({ship, refreshError}: Props) => {
  const {formatMessage} = useIntl();
  return (
    <>
      <FleetBanner error={refreshError} />
      {hasPosition(ship) ? (
        <VoyageSections ship={ship} />
      ) : (
        <Card>
          <EmptyState
            icon={Radar}
            title={formatMessage(shipMessages.noPosition)}
            body={formatMessage(messages.noPositionBody, {
              line: ship.line,
            })}
          />
        </Card>
      )}
      <ShipFacts ship={ship} />
    </>
  );
};
