import {useFormik} from 'formik';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {object} from 'yup';
import {TextBox} from '../../components/forms/TextBox';
import {IconButton} from '../../components/IconButton';
import {useDiscardGuard} from '../../components/navigation/useDiscardGuard';
import {Text} from '../../components/Text';
import {itemTextSchema} from './itemTextSchema';
import {messages} from './messages';

const validationSchema = object({text: itemTextSchema});

/** Keeps the keyboard open after each item, for the next one. */
export const AddItemForm = ({onAdd}: {onAdd: (text: string) => void}) => {
  const {formatMessage} = useIntl();
  const form = useFormik({
    initialValues: {text: ''},
    validationSchema,
    onSubmit: ({text}, {resetForm}) => {
      onAdd(text.trim());
      resetForm();
    },
  });
  const hasText = form.values.text.trim() !== '';
  useDiscardGuard(hasText);

  const submitForm = () => {
    if (hasText && !form.isSubmitting) {
      form.submitForm();
    }
  };

  return (
    <View style={styles.form}>
      <TextBox
        aria-label={formatMessage(messages.addPlaceholder)}
        placeholder={formatMessage(messages.addPlaceholder)}
        icon={Plus}
        value={form.values.text}
        isInvalid={!!form.errors.text}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={form.handleChange('text')}
        onSubmitEditing={submitForm}
        control={
          hasText && (
            <IconButton
              icon={CircleArrowUp}
              label={formatMessage(messages.add)}
              onPress={submitForm}
            />
          )
        }
      />
      {!!form.errors.text && (
        <Text role="alert" variant="caption" color="danger">
          {form.errors.text}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({form: {gap: 6}});
