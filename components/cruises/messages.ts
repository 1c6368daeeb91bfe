import {createMessages} from '../../i18n/createMessages';

export const countdownMessages = createMessages('countdown', {
  before:
    '{days, plural, one {#<unit> day</unit>} other {#<unit> days</unit>}}',
  today: 'Today!',
  during: 'Day {dayNumber}<unit> of {dayCount}</unit>',
  after: 'Welcome home',
});

export const cruiseMessages = createMessages('cruises', {
  addAction: 'Start the countdown',
  addTitle: 'Add your next cruise',
  checklistProgress: '{doneCount} of {totalCount} checklist items done',
  daysToGo: '{days, plural, one {# day} other {# days}} to go',
  nextPort: 'Next: {name}',
  nights: '{count, plural, =0 {Day cruise} one {# night} other {# nights}}',
  overline:
    '{phase, select, during {On board} after {Last cruise} other {Next cruise}} · {shipName}',
  returns: 'Back {date}',
  sailsToday: 'Bon voyage',
  timeLeft: '{days, plural, =0 {} other {# d }}{hours} h {minutes} min to go',
});
