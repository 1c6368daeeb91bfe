import {createObservable} from '../../helpers/observable';
import type {NetworkMonitor} from '../../services/device';

export const createFakeNetworkMonitor = () => {
  const isConnected = createObservable(true);
  const subscribe: NetworkMonitor['subscribe'] = listener => {
    listener(isConnected.getValue());
    return isConnected.subscribe(() => listener(isConnected.getValue()));
  };
  return {subscribe, setConnected: isConnected.setValue};
};
