import {useIntl} from 'react-intl';
import type {Ship, ShipStatus} from '../../api/generated';
import {getCurrentStatus, isStale} from '../../helpers/staleness';
import type {ColorRole} from '../../theme/theme';
import {Pill} from '../Pill';
import {useNow} from '../useNow';
import {shipMessages, statusMessages} from './messages';

const STATUS_COLORS: Record<ShipStatus, ColorRole> = {
  underway: 'success',
  docked: 'primary',
  anchored: 'warning',
  unknown: 'textMuted',
};

export const ShipStatusPill = ({ship}: {ship: Ship}) => {
  const now = useNow();
  const status = getCurrentStatus(ship, now);
  return (
    <Pill
      label={useIntl().formatMessage(
        ship.updatedAt === null
          ? shipMessages.noPosition
          : statusMessages[status],
      )}
      color={isStale(ship, now) ? 'textMuted' : STATUS_COLORS[status]}
    />
  );
};
