import type {BackgroundTask} from '../context';
import {getTabs} from '../tabs';

export const startRootNavigation: BackgroundTask = ({services: {navigator}}) =>
  navigator.subscribeToLaunch(() => navigator.setTabsRoot(getTabs()));
