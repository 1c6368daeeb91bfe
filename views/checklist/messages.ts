import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('checklist', {
  add: 'Add',
  addPlaceholder: 'Add an item',
  deleteItem: 'Delete item',
  deleteList: 'Delete checklist',
  deleted: 'Deleted “{name}”',
  editItem: 'Edit item',
  editItemLabel: 'Edit {text}',
  editList: 'Edit checklist',
  emptyBody:
    'Add your first item below. Tap an item to edit it, or swipe it away.',
  emptyTitle: 'Nothing here yet',
  item: 'Item',
  itemRequired: 'Write something, or delete the item.',
  listFull:
    'This list is full at {maxCount, number} items. Start another to add more.',
  missingBody: 'It was deleted on another device.',
  missingTitle: 'This checklist is gone',
  progress:
    '{doneCount}/{totalCount} {template, select, packing {packed} other {done}}',
  remaining: '{count, plural, =0 {All done} other {# to go}}',
});
