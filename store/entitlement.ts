import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {REQUEST_TIMEOUT_MS} from '../api/request';
import {isValidOffline} from '../helpers/subscription';
import {withTimeout} from '../helpers/withTimeout';
import {type Entitlement, INACTIVE_ENTITLEMENT} from '../services/billing';
import {selectIsConnected} from './lifecycle';
import type {AppThunk} from './store';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {current: INACTIVE_ENTITLEMENT, wasEverActive: false},
  reducers: {
    setEntitlement: (state, {payload}: PayloadAction<Entitlement>) => {
      state.current = payload;
      state.wasEverActive ||= payload.active;
    },
  },
  selectors: {
    selectEntitlement: state => state.current,
    selectIsSubscribed: state => state.current.active,
    selectHasLapsed: state => state.wasEverActive && !state.current.active,
  },
});

export const {setEntitlement} = entitlementSlice.actions;
export const {selectEntitlement, selectIsSubscribed, selectHasLapsed} =
  entitlementSlice.selectors;

/**
 * Rejects when the store cannot confirm a lapse. Offline, its cache drops a
 * subscription at expiry although it may have renewed.
 */
const fetchEntitlement =
  (): AppThunk<Promise<Entitlement>> =>
  async (_dispatch, getState, {services: {billing}}) => {
    const entitlement = await billing.getEntitlement();
    if (entitlement.active || !selectIsSubscribed(getState())) {
      return entitlement;
    }
    if (!selectIsConnected(getState())) {
      throw new Error('A lapse cannot be confirmed without a network');
    }
    // Fails on a network that does not reach the store, such as ship Wi-Fi before login.
    await billing.getPlans();
    return billing.getEntitlement();
  };

/** Stores the store's answer. Without one, the cached entitlement holds through the offline grace period. */
export const refreshEntitlement =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    try {
      dispatch(
        setEntitlement(
          await withTimeout(dispatch(fetchEntitlement()), REQUEST_TIMEOUT_MS),
        ),
      );
    } catch {
      if (!isValidOffline(selectEntitlement(getState()), new Date())) {
        dispatch(setEntitlement(INACTIVE_ENTITLEMENT));
      }
    }
  };
