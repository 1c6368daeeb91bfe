import {useIntl} from 'react-intl';
import {hasErrorKind} from '../../api/errors';
import {getLocalDate} from '../../helpers/dateFormat';
import {useServices} from '../../services/useServices';
import {selectFleetRefreshedAt} from '../../store/fleet';
import {useAppSelector} from '../../store/hooks';
import {selectIsConnected} from '../../store/lifecycle';
import {Banner} from '../Banner';
import {useTimeFormatter} from '../useTimeFormatter';
import {useToday} from '../useToday';
import {shipMessages} from './messages';

/** States the age of the cached positions, if offline or if `error` is set. */
export const FleetBanner = ({error}: {error: unknown}) => {
  const {formatMessage} = useIntl();
  const {formatTime, formatDateTime} = useTimeFormatter();
  const timeZone = useServices().device.getTimeZone();
  const today = useToday();
  const refreshedAt = useAppSelector(selectFleetRefreshedAt);
  const isConnected = useAppSelector(selectIsConnected);
  if (refreshedAt === null || (isConnected && !error)) {
    return null;
  }

  const isToday = getLocalDate(refreshedAt, timeZone) === today;
  return (
    <Banner
      text={formatMessage(shipMessages.positionsFrom, {
        isOffline: !isConnected || hasErrorKind(error, 'unreachable'),
        time: isToday
          ? formatTime(refreshedAt)
          : formatDateTime(refreshedAt, 'dayMonth'),
      })}
    />
  );
};
