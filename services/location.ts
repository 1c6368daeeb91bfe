import type {Coordinate} from '../helpers/geo';

export type LocationProvider = {
  /** Resolves to whether location access is granted. Never prompts. */
  checkPermission(): Promise<boolean>;
  /** Prompts if the system still allows it, then resolves as `checkPermission`. */
  requestPermission(): Promise<boolean>;
  /** Requires a granted permission. Rejects if no fix arrives in time. */
  getPosition(): Promise<Coordinate>;
  /** Opens the system settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
};
