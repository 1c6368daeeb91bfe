import {useIntl, type IntlShape} from 'react-intl';
import type {Ship} from '../../api/generated';
import {joinDetails} from '../../helpers/joinDetails';
import {isStale} from '../../helpers/staleness';
import {useAppSelector} from '../../store/hooks';
import {selectPortById} from '../../store/ports';
import type {TopBarAction} from '../navigation/useTopBar';
import {formatActivity, formatLineAndAge, formatSpeed} from '../ships/shipText';
import {sharingMessages} from './messages';
import {useShare} from './useShare';

const describeShip = (intl: IntlShape, ship: Ship, portName?: string) => {
  const now = Date.now();
  const speed =
    ship.status === 'underway' && ship.speedKn !== null && ship.destination
      ? intl.formatMessage(sharingMessages.speed, {
          speed: formatSpeed(intl, ship.speedKn),
        })
      : null;
  const isCurrent = ship.updatedAt !== null && !isStale(ship, now);
  return [
    ship.name,
    isCurrent && joinDetails([formatActivity(intl, ship, portName), speed]),
    formatLineAndAge(intl, ship, now),
  ]
    .filter(Boolean)
    .join('\n');
};

/** A top-bar button that shares the ship's current status as text. */
export const useShareShipButton = (ship: Ship): TopBarAction => {
  const intl = useIntl();
  const share = useShare();
  const port = useAppSelector(state => selectPortById(state, ship.portId));
  return {
    label: intl.formatMessage(sharingMessages.share),
    icon: 'share',
    onPress: () =>
      share(sharing => sharing.shareText(describeShip(intl, ship, port?.name))),
  };
};
