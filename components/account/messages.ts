import {createMessages} from '../../i18n/createMessages';

export const syncMessages = createMessages('syncStatus', {
  syncing: 'Syncing…',
  synced: 'Everything is synced',
  pending: '{count, plural, one {# change} other {# changes}} waiting to sync',
  rejected:
    '{count, plural, one {# change} other {# changes}} couldn’t be synced',
  offline: 'You’re offline',
  unavailable: 'Can’t sync right now',
  lastSynced: 'Last synced {day} at {time}',
  lastSyncedToday: 'Last synced today at {time}',
  neverSynced: 'Your data is saved on this phone',
  waitingForConnection: 'Saved on this phone until you’re back online',
  waitingForServer: 'Saved on this phone. Tap to try again.',
  syncNowHint: 'Syncs now',
});

export const deletionMessages = createMessages('deleteAllData', {
  action: 'Delete all my data',
  deleting: 'Deleting…',
  confirmTitle: 'Delete all your data?',
  confirmBody:
    'Your cruises, photos, checklists, favourites and quote requests will be removed from this phone and from Wakeline’s server. This can’t be undone, and it doesn’t cancel your subscription.',
  confirm: 'Delete everything',
  deleted: 'All your data was deleted',
  offlineTitle: 'You need a connection',
  offlineBody:
    'Your data is also on Wakeline’s server, so nothing was deleted. Try again when you’re online.',
  failedTitle: 'Couldn’t delete your data',
  failedBody:
    'Wakeline’s server isn’t answering, so nothing was deleted from this phone. Try again in a moment.',
  ok: 'OK',
});

export const codeMessages = createMessages('accountCode', {
  mode: 'Get or enter a code',
  enter: 'Enter a code',
  mergeNote:
    'Nothing on this phone is lost. Its cruises, checklists and favourites are added to the others.',
  linkLength: 'A link code has 8 letters and numbers.',
  recoveryLength: 'A recovery code has 24 letters and numbers.',
  linkUnknown:
    'That code is wrong, used or expired. Check it, or get a new one on your other device.',
  recoveryUnknown:
    'That code is wrong, or a newer one replaced it. Check it and try again.',
  offline: 'You’re offline. Connect to the internet and try again.',
  tooManyAttempts: 'That’s too many tries for now. Wait a while and try again.',
  unavailable: 'Wakeline’s server isn’t answering. Try again in a moment.',
});
