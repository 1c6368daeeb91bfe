import {createMemoryStorage} from '../fakes/storage';
import storedValues from './storedVersion1.json';

export const CRUISE_GROUP_KEY =
  'persist:cruises:c0000000-0000-4000-8000-000000000001';

/** Storage as version 1 of the app wrote it. Never edit the JSON: every later version must load it. */
export const createVersion1Storage = (overrides: Record<string, string> = {}) =>
  createMemoryStorage({
    ...Object.fromEntries(
      Object.entries(storedValues).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ),
    ...overrides,
  });
