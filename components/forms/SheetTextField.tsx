import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useFormikContext} from 'formik';
import type {ComponentProps} from 'react';
import {TextField} from './TextField';

/** A `TextField` for a `Sheet`: the sheet stays above the keyboard, whose Done key submits the form. */
export const SheetTextField = (props: ComponentProps<typeof TextField>) => (
  <TextField
    inputComponent={BottomSheetTextInput}
    enterKeyHint="done"
    onSubmitEditing={useFormikContext().submitForm}
    {...props}
  />
);
