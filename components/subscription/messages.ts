import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('subscription', {
  manage: 'Manage subscription',
  status:
    '{plan, select, weekly {Weekly plan} other {Yearly plan}}{inTrial, select, true { · free trial} other {}}',
  manageFailed:
    'Couldn’t open the store. Check your connection, then try again.',
});
