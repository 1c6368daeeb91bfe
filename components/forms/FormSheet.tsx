import {Formik, type FormikConfig, type FormikValues} from 'formik';
import {useRef, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {Sheet} from '../Sheet';
import {useDialogs} from '../useDialogs';

interface Props<Values> extends Pick<
  FormikConfig<Values>,
  'initialValues' | 'validationSchema' | 'onSubmit' | 'children'
> {
  title: string;
  onClose: () => void;
}

/** A form in a `Sheet`. Dismissing it after an edit asks first, and can reopen it with the draft. */
export const FormSheet = <Values extends FormikValues>({
  title,
  initialValues,
  onClose,
  ...formProps
}: Props<Values>) => {
  const {confirmDiscard} = useDialogs();
  const draftRef = useRef(initialValues);
  const [isConfirming, setIsConfirming] = useState(false);

  const requestClose = async () => {
    if (shallowEqual(draftRef.current, initialValues)) {
      onClose();
      return;
    }
    setIsConfirming(true);
    if (await confirmDiscard()) {
      onClose();
    } else {
      setIsConfirming(false);
    }
  };

  // The form is inside the sheet: state kept outside its portal would reach an input one commit late.
  return (
    !isConfirming && (
      <Sheet title={title} onClose={requestClose}>
        <Formik
          {...formProps}
          initialValues={draftRef.current}
          innerRef={form => {
            draftRef.current = form?.values ?? draftRef.current;
          }}
        />
      </Sheet>
    )
  );
};
