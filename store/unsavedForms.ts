import {createSlice} from '@reduxjs/toolkit';

/** The number of open forms that have unsaved changes. */
export const unsavedFormsSlice = createSlice({
  name: 'unsavedForms',
  initialState: 0,
  reducers: {
    formEdited: count => count + 1,
    formReleased: count => count - 1,
  },
  selectors: {selectHasUnsavedForm: count => count > 0},
});

export const {formEdited, formReleased} = unsavedFormsSlice.actions;
export const {selectHasUnsavedForm} = unsavedFormsSlice.selectors;
