import {useFormikContext} from 'formik';
import type {ComponentProps} from 'react';
import {TextField} from './TextField';

/** A `TextField` whose Done key submits the form. */
export const SheetTextField = (props: ComponentProps<typeof TextField>) => (
  <TextField
    enterKeyHint="done"
    onSubmitEditing={useFormikContext().submitForm}
    {...props}
  />
);
