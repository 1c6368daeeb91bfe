import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {WidgetStyle} from '../services/widgetStore';
import {userDataErased} from './userData';

export const NEXT_CRUISE_TARGET = 'next';

interface WidgetConfig {
  /** A cruise id, or `NEXT_CRUISE_TARGET`. */
  target: string;
  style: WidgetStyle;
}

const initialState: WidgetConfig = {target: NEXT_CRUISE_TARGET, style: 'ocean'};

export const widgetConfigSlice = createSlice({
  name: 'widgetConfig',
  initialState,
  reducers: {
    setWidgetTarget: (state, {payload}: PayloadAction<string>) => {
      state.target = payload;
    },
    setWidgetStyle: (state, {payload}: PayloadAction<WidgetStyle>) => {
      state.style = payload;
    },
  },
  extraReducers: builder => builder.addCase(userDataErased, () => initialState),
  selectors: {
    selectWidgetTarget: state => state.target,
    selectWidgetStyle: state => state.style,
  },
});

export const {setWidgetTarget, setWidgetStyle} = widgetConfigSlice.actions;
export const {selectWidgetTarget, selectWidgetStyle} =
  widgetConfigSlice.selectors;
