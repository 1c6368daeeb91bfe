import type {Port, Voyage, VoyageStop} from '../../api/generated';
import {stubPorts} from './ports';

export const createStop = (
  {id, name, timeZone, lat, lon}: Port,
  arrivedAt: string | null,
  departedAt: string | null,
): VoyageStop => ({
  portId: id,
  portName: name,
  portTimeZone: timeZone,
  lat,
  lon,
  arrivedAt,
  departedAt,
});

/** Miami to Nassau and back, 10 to 12 July 2023. */
export const sailedVoyage: Voyage = {
  route: [
    [25.77, -80.17],
    [26.0, -78.0],
    [25.08, -77.34],
    [25.77, -80.17],
  ],
  distanceNm: 1372,
  hasGaps: false,
  stops: [
    createStop(stubPorts.miami, null, '2023-07-10T20:32:00Z'),
    createStop(
      stubPorts.nassau,
      '2023-07-11T12:05:00Z',
      '2023-07-11T21:00:00Z',
    ),
    createStop(stubPorts.miami, '2023-07-12T10:15:00Z', null),
  ],
};

export const voyageReplies = {
  'GET /ships/*/voyage': {
    route: [],
    distanceNm: null,
    hasGaps: true,
    stops: [],
  } satisfies Voyage,
};
