import {useIntl} from 'react-intl';
import type {Ship} from '../../api/generated';
import {ShipRow} from '../../components/ships/ShipRow';
import {ShipStatusPill} from '../../components/ships/ShipStatusPill';
import {formatStaleness} from '../../components/ships/shipText';
import {Text} from '../../components/Text';
import {useNow} from '../../components/useNow';

const HighlightedName = ({name, query}: {name: string; query: string}) => {
  const start = name.toLowerCase().indexOf(query.toLowerCase());
  if (start < 0) {
    return name;
  }
  const end = start + query.length;
  return (
    <>
      {name.slice(0, start)}
      <Text variant="bodyStrong" color="primary">
        {name.slice(start, end)}
      </Text>
      {name.slice(end)}
    </>
  );
};

interface Props {
  ship: Ship;
  query: string;
  onPress: () => void;
}

export const SearchResultRow = ({ship, query, onPress}: Props) => {
  const staleness = formatStaleness(useIntl(), ship, useNow());
  return (
    <ShipRow
      ship={ship}
      title={<HighlightedName name={ship.name} query={query} />}
      subtitle={
        staleness && ship.updatedAt ? `${ship.line}\n${staleness}` : ship.line
      }
      trailing={<ShipStatusPill ship={ship} />}
      onPress={onPress}
    />
  );
};
