import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('recoveryCode', {
  title: 'Recovery code',
  create: 'Create a code',
  introTitle: 'In case you lose this phone',
  introBody:
    'A recovery code brings your cruises, photos, checklists and favourites to a new phone.',
  createCode: 'Create a recovery code',
  confirmTitle: 'Create a recovery code?',
  confirmBody: 'If you already have one, it will stop working.',
  confirm: 'Create',
  codeTitle: 'Your recovery code',
  codeBody:
    'Write it down and keep it away from this phone. It’s shown only once.',
  warning: 'Anyone who has this code can open your logbook.',
  saved: 'I’ve saved it',
  instructions: 'Enter the recovery code that you saved from your old phone.',
  submit: 'Restore my data',
  restored: 'Code accepted. Your data is on its way.',
});
