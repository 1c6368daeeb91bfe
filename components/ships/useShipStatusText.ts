import {useIntl} from 'react-intl';
import type {Ship} from '../../api/generated';
import {useAppSelector} from '../../store/hooks';
import {selectPortById} from '../../store/ports';
import {useNow} from '../useNow';
import {formatActivity, formatStaleness} from './shipText';

/** Returns "Docked in Nassau", "To Cozumel", "Last seen 3 h ago" and so on. */
export const useShipStatusText = (ship: Ship): string => {
  const intl = useIntl();
  const now = useNow();
  const port = useAppSelector(state => selectPortById(state, ship.portId));
  return (
    formatStaleness(intl, ship, now) ?? formatActivity(intl, ship, port?.name)
  );
};
