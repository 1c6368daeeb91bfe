import type {Units} from '../helpers/units';

export interface Device {
  getAppVersion(): string;
  /** The IANA time zone name. */
  getTimeZone(): string;
  getLocaleUnits(): Units;
}

export interface Haptics {
  playImpact(): void;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and after each change. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
