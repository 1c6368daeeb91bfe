import type {Cruise, Port, Ship, VoyageStop} from '../api/generated';

export interface ItineraryEntry {
  port: Pick<Port, 'id' | 'name' | 'lat' | 'lon' | 'timeZone'>;
  /** `visited` and `next` come from the ship's own reports, `planned` from the user. */
  status: 'visited' | 'next' | 'planned';
  /** The ETA when `status` is `next`. */
  arrivedAt: string | null;
  departedAt: string | null;
}

type CruisePorts = Pick<Cruise, 'embarkPortId' | 'destinations'>;

interface ItinerarySources {
  cruise: CruisePorts;
  stops: readonly VoyageStop[];
  /** Only while the cruise is under way. */
  liveShip?: Pick<Ship, 'destinationPortId' | 'portId' | 'eta'>;
  portsById: Record<string, Port | undefined>;
}

export const listCruisePortIds = ({
  embarkPortId,
  destinations,
}: CruisePorts): string[] =>
  embarkPortId ? [embarkPortId, ...destinations] : destinations;

const convertStop = (stop: VoyageStop): ItineraryEntry => ({
  port: {
    id: stop.portId,
    name: stop.portName,
    lat: stop.lat,
    lon: stop.lon,
    timeZone: stop.portTimeZone,
  },
  status: 'visited',
  arrivedAt: stop.arrivedAt,
  departedAt: stop.departedAt,
});

/** The ship's real stops, then its next port, then the planned ports that it has not reached. */
export const buildItinerary = ({
  cruise,
  stops,
  liveShip,
  portsById,
}: ItinerarySources): ItineraryEntry[] => {
  const createEntries = (
    portIds: string[],
    status: ItineraryEntry['status'],
    arrivedAt: string | null = null,
  ): ItineraryEntry[] =>
    portIds
      .flatMap(portId => portsById[portId] ?? [])
      .map(port => ({port, status, arrivedAt, departedAt: null}));

  const nextPortId = liveShip?.destinationPortId;
  const nextPortIds =
    nextPortId && nextPortId !== liveShip.portId ? [nextPortId] : [];
  const visitedIds = stops.map(stop => stop.portId);
  const hasEmbarkation = stops[0]?.arrivedAt === null;
  const embarkPortIds =
    cruise.embarkPortId && !hasEmbarkation ? [cruise.embarkPortId] : [];
  const remainingIds = cruise.destinations.filter(
    portId => !visitedIds.includes(portId) && portId !== nextPortIds[0],
  );
  return [
    ...createEntries(embarkPortIds, 'planned'),
    ...stops.map(convertStop),
    ...createEntries(nextPortIds, 'next', liveShip?.eta),
    ...createEntries(remainingIds, 'planned'),
  ];
};

/** The visited ports that the cruise does not list yet, in the order of the visits. */
export const listUnloggedPortIds = (
  cruise: CruisePorts,
  stops: readonly VoyageStop[],
): string[] => {
  const loggedIds = listCruisePortIds(cruise);
  return [...new Set(stops.map(stop => stop.portId))].filter(
    portId => !loggedIds.includes(portId),
  );
};
