import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('linkDevice', {
  title: 'Link another device',
  show: 'Show a code',
  introTitle: 'One logbook on every device',
  introBody:
    'Linked devices share their cruises, photos, checklists and favourites.',
  getCode: 'Get a link code',
  getNewCode: 'Get a new code',
  codeTitle: 'Your link code',
  codeBody:
    'On your other device, open More › Link another device and choose “Enter a code”.',
  timeLeft: 'Works once. Expires in {time}.',
  expiredTitle: 'That code has expired',
  expiredBody: 'A link code works for 10 minutes.',
  instructions:
    'On your other device, open More › Link another device and get a link code.',
  field: 'Link code',
  submit: 'Link this device',
  linked: 'This device is now linked',
});
