import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('sortable', {
  handle: 'Reorder {name}',
  moveDown: 'Move down',
  moveUp: 'Move up',
  moved: 'Moved to position {position} of {rowCount}',
});
