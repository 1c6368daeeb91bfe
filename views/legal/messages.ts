import {createMessages} from '../../i18n/createMessages';

/** PRIVACY-POLICY.md holds the same text, which legal.test.tsx verifies. */
export const privacyPolicy = {
  ...createMessages('privacy', {
    title: 'Privacy policy',
    summary:
      'Wakeline needs no sign-up, shows no ads and never sells your data.',
  }),
  sections: [
    createMessages('privacy.account', {
      heading: 'Your account',
      body: 'The app creates an account with a random number and nothing else: no name, e-mail address or password. Its key stays in your phone’s secure storage. Link and recovery codes are stored only in scrambled form.',
    }),
    createMessages('privacy.logbook', {
      heading: 'Your logbook',
      body: 'Your cruises, memories, photos, checklists and favourites are kept on your phone and on our server, so that they reach the devices you link. No other account can see them. The server removes the location and other hidden details from photos.',
    }),
    createMessages('privacy.location', {
      heading: 'Your location',
      body: 'If you allow it, the app uses your location to find nearby ships. This is worked out on your phone, and your location is never sent to us.',
    }),
    createMessages('privacy.quotes', {
      heading: 'Quote requests',
      body: 'When you ask for a quote, we e-mail what you entered to our partner travel agency: your name, e-mail address, region, month, number of travellers, budget and notes. We keep the request so that you can see its status. The agency handles its copy under its own privacy policy.',
    }),
    createMessages('privacy.usage', {
      heading: 'Usage counts',
      body: 'The app tells us when it’s opened, when a cruise or checklist is added, when a star is tapped and when a quote is requested. It sends only the name of the event, without your account or any content, and we keep only daily totals.',
    }),
    createMessages('privacy.crashes', {
      heading: 'Crash reports',
      body: 'If the app hits an error, it may send a report to Sentry with the kind of error, where in the code it happened, the app’s version, and your phone’s model and system version. The report holds no account, location or anything you wrote.',
    }),
    createMessages('privacy.connections', {
      heading: 'Connections',
      body: 'Like any server, ours sees your internet address. It keeps it for up to an hour to limit abuse, and doesn’t log it.\n\nMaps come from Google, which receives your internet address and the area on screen, and may collect device details under its own policy. A webcam loads from its operator, who sees your internet address. Apple or Google handles your subscription, and we never see your payment details.',
    }),
    createMessages('privacy.deletion', {
      heading: 'Exporting and deleting',
      body: 'You can export your logbook from More at any time. A cruise, checklist or favourite that you delete stays on the server, marked as deleted, so that your linked devices agree.\n\n“Delete all my data” permanently removes your account and everything in it from our server and from that phone, and works after your subscription ends. It can’t recall a quote request that the agency already has.',
    }),
    createMessages('privacy.contact', {
      heading: 'Questions',
      body: 'Reach us through the support link on Wakeline’s App Store or Google Play page.',
    }),
  ],
};

export const terms = {
  ...createMessages('terms', {
    title: 'Terms of use',
    summary: 'By using Wakeline, you agree to these terms.',
  }),
  sections: [
    createMessages('terms.subscription', {
      heading: 'Your subscription',
      body: 'Wakeline needs a weekly or yearly subscription, billed by Apple or Google at the price shown before you buy. It renews automatically unless you cancel at least 24 hours before the period ends. A free trial becomes a paid subscription in the same way.\n\nYou cancel and ask for refunds through your store account. Deleting the app or your data doesn’t cancel it.',
    }),
    createMessages('terms.lapse', {
      heading: 'When it ends',
      body: 'Your logbook is kept. You can still export it, delete it, or subscribe again and carry on.',
    }),
    createMessages('terms.accuracy', {
      heading: 'Not for navigation',
      body: 'Positions, times, weather and port details come from other sources, and can be late, incomplete or wrong. Don’t rely on them for navigation or safety, or to know when to be back on board. Always follow your cruise line’s times.',
    }),
    createMessages('terms.content', {
      heading: 'Your content',
      body: 'What you write and upload stays yours. You let us store it and copy it to your linked devices. Upload only what you have the right to. Keep your recovery code safe: without it or a linked device, we can’t restore your account.',
    }),
    createMessages('terms.quotes', {
      heading: 'Quotes',
      body: 'A quote request is free and commits you to nothing. Any offer or booking is between you and the travel agency. Wakeline isn’t affiliated with any cruise line.',
    }),
    createMessages('terms.use', {
      heading: 'Fair use',
      body: 'Wakeline is for your personal use. Don’t resell its data, copy it in bulk or disrupt the service.',
    }),
    createMessages('terms.liability', {
      heading: 'Our responsibility',
      body: 'Wakeline is provided as it is, and may sometimes be unavailable. As far as the law allows, we aren’t liable for losses from relying on it. Your rights as a consumer aren’t affected.',
    }),
  ],
};
