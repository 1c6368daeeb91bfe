import type {Coordinate} from '../../helpers/geo';
import type {LocationProvider} from '../../services/location';

type Options = {
  isGranted?: boolean;
  /** The user's answer to the permission prompt. */
  isGrantedOnRequest?: boolean;
  /** Without a position, `getPosition` rejects. */
  position?: Coordinate;
};

export const createFakeLocation = ({
  isGranted = false,
  isGrantedOnRequest = isGranted,
  position,
}: Options = {}) => {
  const calls = {promptCount: 0, openSettingsCount: 0};
  const provider: LocationProvider = {
    checkPermission: async () => isGranted,
    requestPermission: async () => {
      calls.promptCount += 1;
      isGranted = isGrantedOnRequest;
      return isGranted;
    },
    getPosition: async () =>
      position ?? Promise.reject(new Error('The fake has no position.')),
    openSettings: async () => {
      calls.openSettingsCount += 1;
    },
  };
  return {...provider, calls};
};
