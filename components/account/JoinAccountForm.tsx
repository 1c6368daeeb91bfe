import {Formik, type FormikHelpers} from 'formik';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {object, string} from 'yup';
import {hasErrorKind} from '../../api/errors';
import {joinAccount, type CodeKind} from '../../store/account';
import {useAppDispatch} from '../../store/hooks';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {Card} from '../Card';
import {TextField} from '../forms/TextField';
import {useNavigation} from '../navigation/useNavigation';
import {Text} from '../Text';
import {showToast} from '../toast/toast';
import {describeRequestError} from './describeRequestError';
import {codeMessages as messages} from './messages';

const CODE_FORMATS = {
  link: {
    length: 8,
    placeholder: 'XXXX-XXXX',
    lengthError: messages.linkLength,
    unknownError: messages.linkUnknown,
  },
  recovery: {
    length: 24,
    placeholder: 'XXXX-XXXX-XXXX-…',
    lengthError: messages.recoveryLength,
    unknownError: messages.recoveryUnknown,
  },
};

const removeSeparators = (code: string) => code.replace(/[^a-z0-9]/gi, '');

interface Values {
  code: string;
}

interface Props {
  kind: CodeKind;
  instructions: string;
  fieldLabel: string;
  submitLabel: string;
  successText: string;
}

export const JoinAccountForm = ({
  kind,
  instructions,
  fieldLabel,
  submitLabel,
  successText,
}: Props) => {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const dispatch = useAppDispatch();
  const [requestError, setRequestError] = useState<unknown>(null);
  const {length, placeholder, lengthError, unknownError} = CODE_FORMATS[kind];

  const schema = object({
    code: string()
      .ensure()
      .transform(removeSeparators)
      .length(length, formatMessage(lengthError)),
  });

  const submitCode = async ({code}: Values, form: FormikHelpers<Values>) => {
    setRequestError(null);
    try {
      await dispatch(joinAccount(kind, removeSeparators(code)));
      showToast({text: successText});
      closeScreen();
    } catch (error) {
      if (hasErrorKind(error, 'rejected')) {
        form.setFieldError('code', formatMessage(unknownError));
      } else {
        setRequestError(error);
      }
    }
  };

  return (
    <Formik
      initialValues={{code: ''}}
      validationSchema={schema}
      validateOnBlur={false}
      onSubmit={submitCode}>
      {({submitForm, isSubmitting}) => (
        <>
          {!!requestError && (
            <Banner text={formatMessage(describeRequestError(requestError))} />
          )}
          <Card isPadded style={styles.card}>
            <Text>{instructions}</Text>
            <TextField
              name="code"
              label={fieldLabel}
              icon={KeyRound}
              placeholder={placeholder}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              returnKeyType="go"
              onSubmitEditing={submitForm}
            />
            <Button
              label={submitLabel}
              isLoading={isSubmitting}
              onPress={submitForm}
            />
          </Card>
          <Text variant="caption" color="textMuted" style={styles.note}>
            {formatMessage(messages.mergeNote)}
          </Text>
        </>
      )}
    </Formik>
  );
};

const styles = StyleSheet.create({
  card: {gap: 14},
  note: {paddingHorizontal: 4},
});
