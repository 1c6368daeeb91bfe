import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Units} from '../helpers/units';
import type {ThemePreference} from '../theme/theme';

interface SettingsState {
  theme: ThemePreference;
  pushEnabled: boolean;
  /** A unit that is absent here follows the phone's locale. */
  unitOverrides: Partial<Units>;
}

const initialState: SettingsState = {
  theme: 'system',
  pushEnabled: true,
  unitOverrides: {},
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    setTheme: (state, {payload}: PayloadAction<ThemePreference>) => {
      state.theme = payload;
    },
    setPushEnabled: (state, {payload}: PayloadAction<boolean>) => {
      state.pushEnabled = payload;
    },
    setUnitOverrides: (state, {payload}: PayloadAction<Partial<Units>>) => {
      state.unitOverrides = payload;
    },
  },
  selectors: {
    selectThemePreference: state => state.theme,
    selectPushEnabled: state => state.pushEnabled,
    selectUnitOverrides: state => state.unitOverrides,
  },
});

export const {setTheme, setPushEnabled, setUnitOverrides} =
  settingsSlice.actions;
export const {selectThemePreference, selectPushEnabled, selectUnitOverrides} =
  settingsSlice.selectors;
