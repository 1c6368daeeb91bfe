import type {Port, Region} from '../api/generated';

/** Android cannot read back a stored value of over 2 MB. This holds about 14,000 ports. */
const MAX_PACKED_BYTES = 1_800_000;

/** A port without its keys, which are over half of its JSON. */
export type PackedPort = [
  id: string,
  name: string,
  aliases: string[],
  country: string,
  countryCode: string,
  region: Region,
  lat: number,
  lon: number,
  timeZone: string,
  terminals: string[],
  cruiseTier: number,
];

const packPort = (port: Port): PackedPort => [
  port.id,
  port.name,
  port.aliases,
  port.country,
  port.countryCode,
  port.region,
  port.lat,
  port.lon,
  port.timeZone,
  port.terminals,
  port.cruiseTier,
];

export const unpackPort = ([
  id,
  name,
  aliases,
  country,
  countryCode,
  region,
  lat,
  lon,
  timeZone,
  terminals,
  cruiseTier,
]: PackedPort): Port => ({
  id,
  name,
  aliases,
  country,
  countryCode,
  region,
  lat,
  lon,
  timeZone,
  terminals,
  cruiseTier,
});

/** redux-persist stores JSON inside JSON. Each escaped byte of `encodeURI` counts once. */
const countStoredBytes = (row: PackedPort): number =>
  encodeURI(JSON.stringify(JSON.stringify(row))).replace(/%../g, '.').length;

/** Packs as many ports as `MAX_PACKED_BYTES` holds. The server lists cruise ports first. */
export const packPorts = (ports: Port[]): PackedPort[] => {
  let byteCount = 0;
  return ports.map(packPort).filter(row => {
    byteCount += countStoredBytes(row);
    return byteCount <= MAX_PACKED_BYTES;
  });
};
