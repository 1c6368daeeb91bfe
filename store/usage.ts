import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {UsageEventName} from '../api/generated';
import {createChecklist} from './checklists';
import {createCruise} from './cruises';
import {toggleFavourite} from './favourites';
import {createQuote} from './quotes';

/** The server's batch limit. Later events are dropped until the batch is sent. */
const MAX_PENDING_EVENTS = 100;

export const appOpened = createAction('usage/appOpened');

/** An event is only its name: nothing of the action's payload is recorded. */
const EVENT_NAMES_BY_ACTION_TYPE: Record<string, UsageEventName> = {
  [appOpened.type]: 'app_opened',
  [createChecklist.type]: 'checklist_added',
  [createCruise.type]: 'cruise_added',
  [createQuote.type]: 'quote_requested',
  [toggleFavourite.type]: 'favourite_toggled',
};

export const usageSlice = createSlice({
  name: 'usage',
  initialState: {pendingNames: [] as UsageEventName[]},
  reducers: {
    removeUsageEvents: (state, {payload: count}: PayloadAction<number>) => {
      state.pendingNames.splice(0, count);
    },
  },
  extraReducers: builder => {
    for (const [type, name] of Object.entries(EVENT_NAMES_BY_ACTION_TYPE)) {
      builder.addCase(type, ({pendingNames}) => {
        if (pendingNames.length < MAX_PENDING_EVENTS) {
          pendingNames.push(name);
        }
      });
    }
  },
  selectors: {selectPendingUsageEvents: state => state.pendingNames},
});

export const {removeUsageEvents} = usageSlice.actions;
export const {selectPendingUsageEvents} = usageSlice.selectors;
