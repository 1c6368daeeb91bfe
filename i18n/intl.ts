import {createIntl, createIntlCache} from 'react-intl';

/** The app's formatter. Components read it with `useIntl()`; background tasks import it. */
export const intl = createIntl(
  {locale: 'en', defaultLocale: 'en'},
  createIntlCache(),
);
