import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('favouriteStar', {
  add: 'Add {name} to favourites',
  remove: 'Remove {name} from favourites',
});
