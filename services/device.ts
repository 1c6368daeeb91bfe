import type {Units} from '../helpers/units';

export interface Device {
  getAppVersion(): string;
  /** The user's text size, where 1 is the default. */
  getFontScale(): number;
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
