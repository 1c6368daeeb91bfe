import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {WelcomeSchedule} from '../helpers/welcomeHome';
import {userDataErased} from './userData';

const initialState: {schedule: WelcomeSchedule} = {schedule: {}};

/** The notifications that this phone has scheduled. It is not synced. */
export const welcomeHomeSlice = createSlice({
  name: 'welcomeHome',
  initialState,
  reducers: {
    setWelcomeSchedule: (state, {payload}: PayloadAction<WelcomeSchedule>) => {
      state.schedule = payload;
    },
  },
  extraReducers: builder => builder.addCase(userDataErased, () => initialState),
  selectors: {selectWelcomeSchedule: state => state.schedule},
});

export const {setWelcomeSchedule} = welcomeHomeSlice.actions;
export const {selectWelcomeSchedule} = welcomeHomeSlice.selectors;
