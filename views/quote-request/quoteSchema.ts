import {object, string} from 'yup';
import type {Region} from '../../api/generated';
import {countCodePoints, replaceLoneSurrogates} from '../../helpers/codePoints';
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

export interface QuoteFormValues extends Omit<QuoteFields, 'region'> {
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

const createTextSchema = ({maxLength}: {maxLength: number}) =>
  string()
    .trim()
    .transform(replaceLoneSurrogates)
    .test(
      'maxLength',
      intl.formatMessage(messages.tooLong, {max: maxLength}),
      (text = '') => countCodePoints(text) <= maxLength,
    );

const emailError = intl.formatMessage(messages.emailInvalid);

export const quoteSchema = object({
  name: createTextSchema(QUOTE_RULES.name).required(
    intl.formatMessage(messages.nameRequired),
  ),
  email: createTextSchema(QUOTE_RULES.email)
    .required(emailError)
    .matches(new RegExp(QUOTE_RULES.email.pattern), emailError),
  region: string<Region>().required(
    intl.formatMessage(messages.regionRequired),
  ),
  month: string().required(intl.formatMessage(messages.monthRequired)),
  notes: createTextSchema(QUOTE_RULES.notes).default(''),
});

/** Returns valid form values with their text trimmed. */
export const toQuoteFields = (values: QuoteFormValues): QuoteFields => ({
  ...values,
  ...quoteSchema.cast(values),
});
