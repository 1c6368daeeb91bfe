import type {BackgroundTask} from '../context';
import {startLifecycleEvents} from './lifecycleEvents';
import {startNativeTheme} from './nativeTheme';
import {startPortsRefresh} from './portsRefresh';
import {startRootNavigation} from './rootNavigation';

/** Started in this order, once the stored state has loaded. */
export const backgroundTasks: BackgroundTask[] = [
  startLifecycleEvents,
  startNativeTheme,
  startRootNavigation,
  startPortsRefresh,
];
