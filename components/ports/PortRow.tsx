import type {ComponentProps} from 'react';
import type {Port} from '../../store/ports';
import {ListRow} from '../ListRow';
import {CountryTile} from './CountryTile';

interface Props extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  port: Port;
}

export const PortRow = ({port, ...props}: Props) => (
  <ListRow
    title={port.name}
    subtitle={port.country}
    leading={<CountryTile countryCode={port.countryCode} />}
    {...props}
  />
);
