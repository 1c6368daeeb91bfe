import {type TurboModule, TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  /** Redraws every home-screen widget from the stored snapshot. */
  reloadWidgets(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWidgets');
