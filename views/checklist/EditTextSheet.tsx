import {useState} from 'react';
import {useIntl} from 'react-intl';
import {object, type StringSchema} from 'yup';
import {Button} from '../../components/Button';
import {FormSheet} from '../../components/forms/FormSheet';
import {SheetTextField} from '../../components/forms/SheetTextField';
import {commonMessages} from '../../components/messages';

const MAX_SINGLE_LINE_LENGTH = 32;

interface Props {
  title: string;
  label: string;
  text: string;
  schema: StringSchema;
  deleteLabel: string;
  /** Called with the trimmed text, and only if the user changed it. */
  onSave: (text: string) => void;
  onDelete: () => void;
  onClose: () => void;
}

/** Edits or deletes something that consists of one text: a list's title or an item. */
export const EditTextSheet = ({
  title,
  label,
  text,
  schema,
  deleteLabel,
  onSave,
  onDelete,
  onClose,
}: Props) => {
  const {formatMessage} = useIntl();
  const [initialValues] = useState({text});

  const saveText = (values: {text: string}) => {
    if (values.text !== initialValues.text) {
      onSave(values.text.trim());
    }
    onClose();
  };

  return (
    <FormSheet
      title={title}
      initialValues={initialValues}
      validationSchema={object({text: schema})}
      onSubmit={saveText}
      onClose={onClose}>
      {({submitForm}) => (
        <>
          <SheetTextField
            name="text"
            label={label}
            multiline={initialValues.text.length > MAX_SINGLE_LINE_LENGTH}
            submitBehavior="blurAndSubmit"
          />
          <Button
            label={formatMessage(commonMessages.save)}
            onPress={submitForm}
          />
          <Button
            variant="plain"
            color="danger"
            label={deleteLabel}
            onPress={() => {
              onClose();
              onDelete();
            }}
          />
        </>
      )}
    </FormSheet>
  );
};
