import {createMessages} from '../../i18n/createMessages';

export const sharingMessages = createMessages('sharing', {
  csv: 'Spreadsheet (CSV)',
  export: 'Export my data',
  exportBody: 'Your logbook and checklists, as files that you can keep.',
  failed: 'That couldn’t be shared. Try again.',
  json: 'JSON',
  share: 'Share',
  speed: '{speed} kn',
});
