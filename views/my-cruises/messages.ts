import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('myCruises', {
  addCruise: 'Add a cruise',
  logPastAction: 'Log a past cruise',
  noPastBody: 'Keep every voyage here, with its ports, photos and memories.',
  noPastTitle: 'Start your logbook',
  past: 'Past',
  portList: '{names}{moreCount, plural, =0 {} other { +#}}',
  title: 'My Cruises',
  upcoming: 'Upcoming',
});
