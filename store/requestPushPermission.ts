import {setPushEnabled} from './settings';
import type {AppThunk} from './store';

/** Resolves with whether permission is granted. A refusal sets `pushEnabled` to false. */
export const requestPushPermission =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, {services}) => {
    const isGranted = await services.pushSender.register();
    if (!isGranted) {
      dispatch(setPushEnabled(false));
    }
    return isGranted;
  };
