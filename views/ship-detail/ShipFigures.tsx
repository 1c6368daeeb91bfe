import {useIntl} from 'react-intl';
import type {Ship} from '../../api/generated';
import {Figure} from '../../components/Figure';
import {commonMessages} from '../../components/messages';
import {formatDistance, formatSpeed} from '../../components/ships/shipText';
import {usePortTime} from '../../components/ships/usePortTime';
import {getCompassPoint} from '../../helpers/geo';
import type {VoyageLeg} from '../../helpers/voyageLeg';
import {messages} from './messages';

const MISSING_VALUE = '—';

export const SpeedFigure = ({ship: {speedKn}}: {ship: Ship}) => {
  const intl = useIntl();
  const label = intl.formatMessage(messages.speed);
  return speedKn === null ? (
    <Figure value={MISSING_VALUE} label={label} />
  ) : (
    <Figure
      value={formatSpeed(intl, speedKn)}
      unit={intl.formatMessage(commonMessages.knots)}
      label={label}
    />
  );
};

export const HeadingFigure = ({ship: {headingDeg}}: {ship: Ship}) => {
  const {formatMessage} = useIntl();
  return headingDeg === null ? (
    <Figure value={MISSING_VALUE} label={formatMessage(messages.heading)} />
  ) : (
    <Figure
      value={`${headingDeg}°`}
      label={formatMessage(messages.headingWithPoint, {
        point: getCompassPoint(headingDeg),
      })}
    />
  );
};

export const DistanceFigure = ({distanceNm}: {distanceNm: number}) => {
  const intl = useIntl();
  return (
    <Figure
      value={formatDistance(intl, distanceNm)}
      unit={intl.formatMessage(messages.nauticalMiles)}
      label={intl.formatMessage(messages.distanceToGo)}
    />
  );
};

/** The current port, else the arrival time, else the destination. */
export const ArrivalFigure = ({
  leg: {origin, destination},
}: {
  leg: VoyageLeg;
}) => {
  const {formatMessage} = useIntl();
  const describeTime = usePortTime();
  if (origin?.isInPort) {
    return (
      <Figure value={origin.name} label={formatMessage(messages.inPort)} />
    );
  }
  if (!destination?.eta) {
    return (
      <Figure
        value={destination?.name ?? MISSING_VALUE}
        label={formatMessage(messages.destination)}
      />
    );
  }
  const {clock, zone, day, isToday} = describeTime(
    destination.eta,
    destination.port?.timeZone,
  );
  return (
    <Figure
      value={clock}
      unit={zone}
      label={formatMessage(messages.dueAt, {
        isToday,
        day,
        name: destination.name,
      })}
    />
  );
};
