import {useIntl} from 'react-intl';

import {hasErrorKind} from '../../api/errors';
import {formatDate, getLocalDate} from '../../helpers/dateFormat';
import {useServices} from '../../services/useServices';
import {selectFleetRefreshedAt} from '../../store/fleet';
import {useAppSelector} from '../../store/hooks';
import {selectIsConnected} from '../../store/lifecycle';
import {Banner} from '../Banner';
import {useNow} from '../useNow';
import {useTimeFormatter} from '../useUnits';
import {shipMessages} from './messages';

/** States the age of the cached positions, if offline or if `error` is set. */
export const FleetBanner = ({error}: {error: unknown}) => {
  const {formatMessage} = useIntl();
  const formatTime = useTimeFormatter();
  const timeZone = useServices().device.getTimeZone();
  const now = useNow();
  const refreshedAt = useAppSelector(selectFleetRefreshedAt);
  const isConnected = useAppSelector(selectIsConnected);
  if (refreshedAt === null || (isConnected && !error)) {
    return null;
  }

  const date = getLocalDate(refreshedAt, timeZone);
  const clockTime = formatTime(refreshedAt);
  const isToday = date === getLocalDate(now, timeZone);
  return (
    <Banner
      text={formatMessage(shipMessages.positionsFrom, {
        isOffline: !isConnected || hasErrorKind(error, 'unreachable'),
        time: isToday
          ? clockTime
          : `${formatDate(date, 'dayMonth')}, ${clockTime}`,
      })}
    />
  );
};
