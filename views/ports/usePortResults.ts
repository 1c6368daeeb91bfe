import {useMemo} from 'react';
import type {Region} from '../../api/generated';
import {usePortIndex} from '../../components/ports/usePortIndex';
import {useNow} from '../../components/useNow';
import {searchPorts, sortByShipCount} from '../../helpers/portSearch';
import {countShipsByPort} from '../../helpers/shipsInPort';
import {selectFavouriteRefIds} from '../../store/favourites';
import {selectShips} from '../../store/fleet';
import {useAppSelector} from '../../store/hooks';

export interface PortFilter {
  query: string;
  segment: 'all' | 'favourites';
  region: Region | null;
}

/** All ports are listed busiest first, favourites in the user's own order. */
export const usePortResults = ({query, segment, region}: PortFilter) => {
  const index = usePortIndex();
  const ships = useAppSelector(selectShips);
  const favouriteIds = useAppSelector(state =>
    segment === 'favourites' ? selectFavouriteRefIds(state, 'port') : null,
  );
  const now = useNow();
  const shipCounts = useMemo(() => countShipsByPort(ships, now), [ships, now]);

  const entries = useMemo(() => {
    const orderedEntries = favouriteIds
      ? favouriteIds.flatMap(id => index.find(({port}) => port.id === id) ?? [])
      : sortByShipCount(index, shipCounts);
    return orderedEntries.filter(({port}) => !region || port.region === region);
  }, [favouriteIds, index, region, shipCounts]);

  const ports = useMemo(() => searchPorts(entries, query), [entries, query]);
  return {ports, shipCounts};
};
