import {addListener} from '@reduxjs/toolkit';
import type {Dependencies} from '../api/baseApi';
import type {AppDispatch, AppStore, RootState} from './store';

/** `store.dispatch(addAppListener({...}))` runs an effect after matching actions and returns an unsubscribe function. */
export const addAppListener = addListener.withTypes<
  RootState,
  AppDispatch,
  Dependencies
>();

/** Calls `listener` with the selected value now and whenever it changes. */
export const subscribeToSelector = <Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => void,
): (() => void) => {
  let lastValue = selectValue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== lastValue) {
      lastValue = value;
      listener(value);
    }
  });
  listener(lastValue);
  return unsubscribe;
};
