import type {ComponentProps} from 'react';
import type {Ship} from '../../api/generated';
import {ListRow} from '../ListRow';
import {ShipIcon} from './ShipIcon';
import {useShipStatusText} from './useShipStatusText';

type Props = Partial<ComponentProps<typeof ListRow>> & {ship: Ship};

/** A `ListRow` that defaults to the ship's icon, name and status text. */
export const ShipRow = ({ship, subtitle, ...rowProps}: Props) => {
  const statusText = useShipStatusText(ship);
  return (
    <ListRow
      leading={<ShipIcon ship={ship} />}
      title={ship.name}
      subtitle={subtitle ?? statusText}
      {...rowProps}
    />
  );
};
