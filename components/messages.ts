import {createMessages} from '../i18n/createMessages';

export const commonMessages = createMessages('common', {
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  discard: 'Discard',
  discardTitle: 'Discard your changes?',
  done: 'Done',
  edit: 'Edit',
  keepEditing: 'Keep editing',
  knots: 'kn',
  loading: 'Loading',
  offlineBody: 'Check your connection, then try again.',
  offlineTitle: 'You’re offline',
  retry: 'Retry',
  save: 'Save',
  serverErrorBody: 'Wakeline’s server isn’t answering. Try again in a moment.',
  serverErrorTitle: 'Couldn’t load this',
  undo: 'Undo',
});
