import {startSyncScheduler} from '../../store/sync/scheduler';
import type {BackgroundTask} from '../context';

export const startSync: BackgroundTask = ({store}) => startSyncScheduler(store);
