import type {Cruise, Port} from '../api/generated';
import {countNights} from './countdown';
import {listCruisePortIds} from './itinerary';
import {normalizeText} from './normalizeText';

export interface NameCount {
  name: string;
  cruiseCount: number;
}

export interface Statistics {
  cruiseCount: number;
  nightCount: number;
  portCount: number;
  /** Most visited first. Lacks the ports that the directory cache does not have. */
  ports: Port[];
  countries: NameCount[];
  ships: NameCount[];
  lines: NameCount[];
}

/** Counts each name once per cruise, ignoring case and accents. Most frequent first. */
const countNames = (namesByCruise: string[][]): NameCount[] => {
  const counts = new Map<string, NameCount>();
  for (const names of namesByCruise) {
    for (const name of new Set(names)) {
      const key = normalizeText(name) || name;
      const count = counts.get(key) ?? {name, cruiseCount: 0};
      count.cruiseCount += 1;
      counts.set(key, count);
    }
  }
  return [...counts.values()].sort((a, b) => b.cruiseCount - a.cruiseCount);
};

export const computeStatistics = (
  cruises: readonly Cruise[],
  portsById: Record<string, Port | undefined>,
): Statistics => {
  const portIdsByCruise = cruises.map(listCruisePortIds);
  const portCounts = countNames(portIdsByCruise);
  const listCountries = (portIds: string[]) =>
    portIds.flatMap(id => portsById[id]?.country ?? []);
  return {
    cruiseCount: cruises.length,
    nightCount: cruises.reduce((sum, cruise) => sum + countNights(cruise), 0),
    portCount: portCounts.length,
    ports: portCounts.flatMap(({name: id}) => portsById[id] ?? []),
    countries: countNames(portIdsByCruise.map(listCountries)),
    ships: countNames(cruises.map(({shipName}) => [shipName])),
    lines: countNames(cruises.map(({line}) => (line ? [line] : []))),
  };
};
