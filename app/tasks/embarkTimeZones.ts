import {
  saveEmbarkTimeZones,
  selectEmbarkTimeZones,
} from '../../store/embarkTimeZones';
import {subscribeToSelector} from '../../store/listeners';
import type {BackgroundTask} from '../context';

export const startEmbarkTimeZones: BackgroundTask = ({store}) =>
  subscribeToSelector(store, selectEmbarkTimeZones, timeZones =>
    store.dispatch(saveEmbarkTimeZones(timeZones)),
  );
