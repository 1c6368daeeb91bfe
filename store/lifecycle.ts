import {createSlice} from '@reduxjs/toolkit';
import {baseApi} from '../api/baseApi';

// RTK Query's own actions, so that one dispatch also refetches its queries.
export const {
  onFocus: appForegrounded,
  onFocusLost: appBackgrounded,
  onOnline: connectionRestored,
  onOffline: connectionLost,
} = baseApi.internalActions;

export const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState: {isForeground: true, isConnected: true},
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(appForegrounded, state => {
        state.isForeground = true;
      })
      .addCase(appBackgrounded, state => {
        state.isForeground = false;
      })
      .addCase(connectionRestored, state => {
        state.isConnected = true;
      })
      .addCase(connectionLost, state => {
        state.isConnected = false;
      }),
  selectors: {
    selectIsForeground: state => state.isForeground,
    /** Whether the phone has a network. The server may still be unreachable. */
    selectIsConnected: state => state.isConnected,
  },
});

export const {selectIsForeground, selectIsConnected} = lifecycleSlice.selectors;
