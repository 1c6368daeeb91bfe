import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('shareCruise', {
  brand: 'Wakeline',
  miles:
    '{distance, number}{hasGaps, select, true {+} other {}} nautical miles',
  privacy: 'Your cabin number and memories are never shared.',
  shareImage: 'Share image',
  title: 'Share',
});

export const captionMessages = createMessages('shareCruise.caption', {
  before:
    '{days, plural, one {# day} other {# days}} until I sail on {shipName}!',
  today: 'Today I sail on {shipName}!',
  during: 'Day {dayNumber} of {dayCount} on board {shipName}.',
  after: 'My cruise on {shipName}: {summary}',
});
