import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Units} from '../helpers/units';
import type {ThemePreference} from '../theme/theme';

export interface SettingsState {
  theme: ThemePreference;
  /** A unit that is absent here follows the phone's locale. */
  unitOverrides: Partial<Units>;
}

const initialState: SettingsState = {theme: 'system', unitOverrides: {}};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    setTheme: (state, {payload}: PayloadAction<ThemePreference>) => {
      state.theme = payload;
    },
    setUnitOverrides: (state, {payload}: PayloadAction<Partial<Units>>) => {
      state.unitOverrides = payload;
    },
  },
  selectors: {
    selectThemePreference: state => state.theme,
    selectUnitOverrides: state => state.unitOverrides,
  },
});

export const {setTheme, setUnitOverrides} = settingsSlice.actions;
export const {selectThemePreference, selectUnitOverrides} =
  settingsSlice.selectors;
