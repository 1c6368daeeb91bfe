import {object, string} from 'yup';
import type {Region} from '../../api/generated';
import {createTextSchema} from '../../components/forms/textSchema';
import {replaceLoneSurrogates} from '../../helpers/codePoints';
import {intl} from '../../i18n/intl';
import type {QuoteFields} from '../../store/quotes';
import {messages} from './messages';

/** The server's rules; quoteSchema.test.ts compares them with its OpenAPI document. */
export const QUOTE_RULES = {
  name: {maxLength: 100},
  email: {
    maxLength: 254,
    pattern:
      "^[A-Za-z0-9_&+'-]+(\\.[A-Za-z0-9_&+'-]+)*@([A-Za-z0-9-]+\\.)+[A-Za-z0-9-]{2,}$",
  },
  travellers: {minimum: 1, maximum: 12},
  notes: {maxLength: 1000},
};

interface QuoteFormValues extends Omit<QuoteFields, 'region'> {
  region: Region | '';
}

export const EMPTY_QUOTE_FORM: QuoteFormValues = {
  name: '',
  email: '',
  region: '',
  month: '',
  travellers: 2,
  budget: 'mid',
  notes: '',
};

const createTrimmedSchema = ({maxLength}: {maxLength: number}) =>
  createTextSchema(maxLength).trim().transform(replaceLoneSurrogates);

const emailError = intl.formatMessage(messages.emailInvalid);

export const quoteSchema = object({
  name: createTrimmedSchema(QUOTE_RULES.name).required(
    intl.formatMessage(messages.nameRequired),
  ),
  email: createTrimmedSchema(QUOTE_RULES.email)
    .required(emailError)
    .matches(new RegExp(QUOTE_RULES.email.pattern), emailError),
  region: string<Region>().required(
    intl.formatMessage(messages.regionRequired),
  ),
  month: string().required(intl.formatMessage(messages.monthRequired)),
  notes: createTrimmedSchema(QUOTE_RULES.notes).default(''),
});

/** Returns valid form values with their text trimmed. */
export const toQuoteFields = (values: QuoteFormValues): QuoteFields => ({
  ...values,
  ...quoteSchema.cast(values),
});
