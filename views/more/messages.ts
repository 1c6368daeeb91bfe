import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('more', {
  title: 'More',
  appearance: 'Appearance',
  system: 'System',
  light: 'Light',
  dark: 'Dark',
  quoteRequest: 'Plan Your Next Cruise',
  favourites: 'Favourites',
  checklists: 'Checklists',
  units: 'Units',
  widget: 'Widget',
  yourData: 'Your data',
  linkDevice: 'Link another device',
  recoveryCode: 'Recovery code',
  about: 'About',
});
