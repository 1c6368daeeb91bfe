import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('licences', {
  title: 'Licences',
  introduction: 'Wakeline is built with these open-source libraries and fonts.',
});
