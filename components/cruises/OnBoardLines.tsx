import Anchor from 'lucide-react-native/icons/anchor';
import Navigation from 'lucide-react-native/icons/navigation';
import Thermometer from 'lucide-react-native/icons/thermometer';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Ship} from '../../api/generated';
import {hasPosition, type Coordinate} from '../../helpers/geo';
import {joinDetails} from '../../helpers/joinDetails';
import {getCurrentStatus} from '../../helpers/staleness';
import {getVoyageLeg} from '../../helpers/voyageLeg';
import {useAppSelector} from '../../store/hooks';
import {selectPortsById} from '../../store/ports';
import {shipMessages} from '../ships/messages';
import {useFleetRefresh} from '../ships/useFleetRefresh';
import {useLiveShip} from '../ships/useLiveShip';
import {usePortTime} from '../ships/usePortTime';
import {useShipStatusText} from '../ships/useShipStatusText';
import {Text} from '../Text';
import {useNow} from '../useNow';
import {useUnits} from '../useUnits';
import {messages as weatherMessages} from '../weather/messages';
import {useWeather} from '../weather/useWeather';
import {formatWeatherSummary} from '../weather/weatherText';
import {HeroLine} from './HeroLine';
import {cruiseMessages} from './messages';

const StatusLine = ({ship}: {ship: Ship}) => (
  // Without a destination, the text gives the speed; the next line names the port.
  <HeroLine
    icon={Navigation}
    text={useShipStatusText({...ship, destination: null})}
  />
);

const NextPortLine = ({ship}: {ship: Ship}) => {
  const {formatMessage} = useIntl();
  const describeTime = usePortTime();
  const portsById = useAppSelector(selectPortsById);
  const {destination} = getVoyageLeg({
    ship,
    calls: [],
    getPort: portId => portsById[portId],
    now: useNow(),
  });
  if (!destination) {
    return null;
  }
  const {name, eta, port} = destination;
  const text = joinDetails([
    formatMessage(cruiseMessages.nextPort, {name}),
    eta && formatMessage(shipMessages.eta, describeTime(eta, port?.timeZone)),
  ]);
  return <HeroLine icon={Anchor} text={text} />;
};

const WeatherLine = (position: Coordinate) => {
  const intl = useIntl();
  const units = useUnits();
  const {data: weather, isError} = useWeather(position);
  // The line has no room for an age, so it shows current readings only.
  if (!weather || weather.isStale || isError) {
    return null;
  }
  return (
    <View>
      <HeroLine
        icon={Thermometer}
        text={formatWeatherSummary(intl, weather, units)}
      />
      <Text variant="caption" color="onImage" style={styles.attribution}>
        {intl.formatMessage(weatherMessages.attribution)}
      </Text>
    </View>
  );
};

/** A ship's live status, next port and weather, for the footer of a `HeroCard`. */
export const OnBoardLines = ({shipId}: {shipId: string}) => {
  useFleetRefresh();
  const ship = useLiveShip(shipId);
  const now = useNow();
  if (!ship) {
    return null;
  }
  const isTracked =
    hasPosition(ship) && getCurrentStatus(ship, now) !== 'unknown';
  return (
    <View style={styles.lines}>
      <StatusLine ship={ship} />
      {isTracked && <NextPortLine ship={ship} />}
      {isTracked && <WeatherLine lat={ship.lat} lon={ship.lon} />}
    </View>
  );
};

const styles = StyleSheet.create({
  lines: {
    marginTop: 3,
    paddingTop: 11,
    gap: 8,
    borderTopWidth: 1,
    borderTopColor: 'rgba(255, 255, 255, 0.18)',
  },
  attribution: {marginLeft: 23, fontSize: 11, lineHeight: 15, opacity: 0.75},
});
