import {useField} from 'formik';
import {Field} from './Field';
import {TextBox, type TextBoxProps} from './TextBox';

interface Props extends TextBoxProps {
  /** The Formik field name. */
  name: string;
  label: string;
}

export const TextField = ({name, label, ...props}: Props) => {
  const [{value}, meta, {setValue, setTouched}] = useField<string>(name);
  const error = meta.touched ? meta.error : undefined;
  return (
    <Field label={label} error={error}>
      <TextBox
        aria-label={label}
        value={value}
        isInvalid={!!error}
        onChangeText={text => setValue(text)}
        onBlur={() => setTouched(true)}
        {...props}
      />
    </Field>
  );
};
