import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('photoViewer', {
  deleteBody: 'It’s removed from Wakeline on all your devices.',
  deletePhoto: 'Delete photo',
  deleteTitle: 'Delete this photo?',
  next: 'Next photo',
  position: '{number} of {count}',
  previous: 'Previous photo',
  status:
    '{status, select, uploaded {Backed up} missing {Waiting for this photo from your other device} invalid {This kind of picture can’t be backed up, so it’s only on this phone} overQuota {Your photo storage is full, so this one is only on this phone} other {On this phone. It backs up when you’re online.}}',
});
