import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('paywall', {
  appName: 'Wakeline',
  headline: 'Every cruise ship,\nlive in your pocket',
  trackingFeature: 'Live positions, weather and port calls',
  portsFeature: 'Thousands of ports, with webcams',
  countdownFeature: 'Countdown, widgets and packing lists',
  logbookFeature: 'A logbook for every voyage',

  plans: 'Plans',
  planName: '{plan, select, weekly {Weekly} other {Yearly}}',
  price: '{price} {plan, select, weekly {a week} other {a year}}',
  priceAfterTrial:
    '{count} {unit, select, day {{count, plural, one {day} other {days}}} month {{count, plural, one {month} other {months}}} other {{count, plural, one {year} other {years}}}} free, then {price}',
  saving: 'Save {percent}%',
  plansErrorTitle: 'Couldn’t load the plans',
  plansErrorBody:
    'The store isn’t answering. Check your connection, then try again.',

  startTrial: 'Start free trial',
  subscribe: 'Subscribe',
  renewalTerms:
    'Renews automatically at {price} unless you cancel in the store at least 24 hours before.',
  restore: 'Restore purchase',
  terms: 'Terms',
  privacy: 'Privacy',

  cancelled: 'Purchase cancelled. You haven’t been charged.',
  pending:
    'Your purchase is waiting for approval. Wakeline opens as soon as it goes through.',
  failed: 'The purchase didn’t go through. Try again.',
  unconfirmed:
    'The store hasn’t confirmed your purchase yet. Try Restore purchase in a moment.',
  nothingToRestore: 'There’s no active subscription on this store account.',
  restoreFailed:
    'Couldn’t restore your purchase. Check your connection and store sign-in, then try again.',

  lapsed:
    'Your subscription has ended. Your logbook is safe, and returns when you subscribe.',
  yourData: 'Your data',
});
