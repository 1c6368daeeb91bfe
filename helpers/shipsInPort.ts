import {getCurrentStatus} from './staleness';

interface ShipReport {
  portId: string | null;
  status: string;
  updatedAt: string | null;
}

/** A stale ship stays in its port until its status becomes unknown. */
export const getCurrentPortId = (
  ship: ShipReport,
  now: number,
): string | null =>
  getCurrentStatus(ship, now) === 'unknown' ? null : ship.portId;

export const countShipsByPort = (
  ships: readonly ShipReport[],
  now: number,
): Map<string, number> => {
  const counts = new Map<string, number>();
  for (const ship of ships) {
    const portId = getCurrentPortId(ship, now);
    if (portId !== null) {
      counts.set(portId, (counts.get(portId) ?? 0) + 1);
    }
  }
  return counts;
};
