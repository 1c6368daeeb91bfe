import type {Dispatch} from '@reduxjs/toolkit';
import {FLUSH} from 'redux-persist';

/** `persistor.flush()` as a thunk: resolves when every slice's current state is stored. */
export const flushStore = () => async (dispatch: Dispatch) => {
  const writes: unknown[] = [];
  dispatch({type: FLUSH, result: (write: unknown) => writes.push(write)});
  await Promise.all(writes);
};
