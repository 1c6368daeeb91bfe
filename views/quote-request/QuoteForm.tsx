import {FormikProvider, useFormik} from 'formik';
import Mail from 'lucide-react-native/icons/mail';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Budget} from '../../api/generated';
import {Button} from '../../components/Button';
import {Field} from '../../components/forms/Field';
import {TextField} from '../../components/forms/TextField';
import {useDiscardGuard} from '../../components/navigation/useDiscardGuard';
import {Screen, ScrollContent} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {useAppSelector} from '../../store/hooks';
import {selectQuotes, type QuoteFields} from '../../store/quotes';
import {messages} from './messages';
import {MonthField} from './MonthField';
import {QuoteList} from './QuoteList';
import {EMPTY_QUOTE_FORM, quoteSchema, toQuoteFields} from './quoteSchema';
import {RegionField} from './RegionField';
import {TravellersField} from './TravellersField';

const BUDGETS: Budget[] = ['low', 'mid', 'high', 'luxury'];

interface Props {
  onSubmit: (fields: QuoteFields) => void;
}

export const QuoteForm = ({onSubmit}: Props) => {
  const {formatMessage} = useIntl();
  const lastQuote = useAppSelector(state => selectQuotes(state).at(0));
  const form = useFormik({
    initialValues: {
      ...EMPTY_QUOTE_FORM,
      name: lastQuote?.name ?? '',
      email: lastQuote?.email ?? '',
    },
    validationSchema: quoteSchema,
    onSubmit: values => onSubmit(toQuoteFields(values)),
  });
  useDiscardGuard(form.dirty);

  const footer = (
    <View style={styles.footer}>
      {form.submitCount > 0 && !form.isValid && (
        <Text variant="label" color="danger" align="center">
          {formatMessage(messages.checkFields)}
        </Text>
      )}
      <Button
        label={formatMessage(messages.submit)}
        disabled={form.isSubmitting}
        onPress={() => form.handleSubmit()}
      />
    </View>
  );

  return (
    <FormikProvider value={form}>
      <Screen footer={footer}>
        <ScrollContent>
          {lastQuote ? (
            <QuoteList />
          ) : (
            <Text color="textMuted" style={styles.note}>
              {formatMessage(messages.introduction)}
            </Text>
          )}
          <TextField
            name="name"
            label={formatMessage(messages.name)}
            placeholder={formatMessage(messages.namePlaceholder)}
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
          />
          <TextField
            name="email"
            label={formatMessage(messages.email)}
            placeholder={formatMessage(messages.emailPlaceholder)}
            icon={Mail}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <View style={styles.pickers}>
            <RegionField style={styles.picker} />
            <MonthField style={styles.picker} />
          </View>
          <TravellersField />
          <Field label={formatMessage(messages.budget)}>
            <SegmentedControl
              label={formatMessage(messages.budget)}
              options={BUDGETS.map(value => ({
                value,
                label: formatMessage(messages[value]),
              }))}
              value={form.values.budget}
              onChange={budget => form.setFieldValue('budget', budget)}
            />
          </Field>
          <TextField
            name="notes"
            label={formatMessage(messages.notes)}
            placeholder={formatMessage(messages.notesPlaceholder)}
            multiline
          />
          <Text variant="caption" color="textMuted" style={styles.note}>
            {formatMessage(messages.sharingNotice)}
          </Text>
        </ScrollContent>
      </Screen>
    </FormikProvider>
  );
};

const styles = StyleSheet.create({
  footer: {gap: 8},
  note: {paddingHorizontal: 4},
  pickers: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  picker: {flexGrow: 1, minWidth: 160, maxWidth: '100%'},
});
