import type {DockedShip} from '../../api/generated';

/** The ships' total capacity to the nearest hundred; 0 when too small or unknown. */
export const estimateGuestCount = (docked: readonly DockedShip[]): number =>
  Math.round(
    docked.reduce((sum, ship) => sum + (ship.passengerCapacity ?? 0), 0) / 100,
  ) * 100;
