import {addYears} from 'date-fns/addYears';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import type {MessageDescriptor} from 'react-intl';
import {array, object, string} from 'yup';
import {createTextSchema} from '../../components/forms/textSchema';
import {intl} from '../../i18n/intl';
import {LIMITS} from '../../store/limits';
import {messages} from './messages';

const MIN_YEAR = '1950';
const MAX_YEARS_AHEAD = 10;

/** The earliest and the latest date of a cruise, inclusive. */
export const getDateRange = (today: string) => ({
  minDate: `${MIN_YEAR}-01-01`,
  maxDate: formatISO(addYears(parseISO(today), MAX_YEARS_AHEAD), {
    representation: 'date',
  }),
});

const createDateSchema = (
  today: string,
  requiredMessage: MessageDescriptor,
) => {
  const {minDate, maxDate} = getDateRange(today);
  return string()
    .required(intl.formatMessage(requiredMessage))
    .test(
      'dateRange',
      intl.formatMessage(messages.dateOutOfRange, {
        minYear: MIN_YEAR,
        maxYearsAhead: MAX_YEARS_AHEAD,
      }),
      date => !date || (date >= minDate && date <= maxDate),
    );
};

export const createCruiseSchema = (today: string) =>
  object({
    shipName: createTextSchema(LIMITS.shipNameLength)
      .trim()
      .required(intl.formatMessage(messages.shipRequired)),
    line: createTextSchema(LIMITS.lineLength).trim(),
    departDate: createDateSchema(today, messages.departDateRequired),
    returnDate: createDateSchema(today, messages.returnDateRequired).test(
      'dateOrder',
      intl.formatMessage(messages.returnBeforeDeparture),
      (returnDate, {parent: {departDate}}) =>
        !returnDate || !departDate || returnDate >= departDate,
    ),
    destinations: array().max(
      LIMITS.destinationCount,
      intl.formatMessage(messages.tooManyDestinations, {
        maxCount: LIMITS.destinationCount,
      }),
    ),
    cabin: createTextSchema(LIMITS.cabinLength).trim(),
    memories: createTextSchema(LIMITS.memoriesLength),
  });
