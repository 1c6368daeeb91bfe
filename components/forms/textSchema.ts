import {string} from 'yup';
import {countCodePoints} from '../../helpers/codePoints';
import {createMessages} from '../../i18n/createMessages';
import {intl} from '../../i18n/intl';

const messages = createMessages('forms', {
  tooLong: 'Use {maxLength, number} characters or fewer.',
});

/** Limits a text to `maxLength` code points, as the server does; yup's `max` counts UTF-16 units. */
export const createTextSchema = (maxLength: number) =>
  string().test(
    'maxCodePoints',
    () => intl.formatMessage(messages.tooLong, {maxLength}),
    text => countCodePoints(text ?? '') <= maxLength,
  );
