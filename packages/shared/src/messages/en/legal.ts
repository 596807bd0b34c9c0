// The legal documents. The app and the server's web pages both render them, so
// their text must hold no HTML. Update `privacy` whenever stored data changes.

const contactSection = {
  heading: 'Contact',
  body: 'Write to {{contactEmail}} with questions or complaints, or to appeal against a moderation decision.',
} as const;

export const legal = {
  contactFallback: 'the contact address under Account',
  terms: {
    title: 'Terms of use',
    summary:
      'These terms apply when you use Wayover. If you do not agree with them, do not use the app.',
    sections: [
      {
        heading: 'A planning aid',
        body: 'Wayover is independent of any government or border authority. Waits are estimates made from what drivers report, and they can be wrong or out of date. So can prices, rates and road rules.\n\nThe Schengen count rests on the stays you enter. The official record prevails, and you remain responsible for following the law of each country.',
      },
      {
        heading: 'Drive first',
        body: 'Use the app only where it is safe and legal to do so. Many crossings forbid photographs: follow their signs and officers.',
      },
      {
        heading: 'Your account',
        body: 'You must be 16 or older to have an account. Anyone who can read your email can sign in as you, so keep it secure. You can delete your account at any time under Account.',
      },
      {
        heading: 'What you post',
        body: 'Everything you post must follow the community rules. We do not tolerate abuse or objectionable content: we may hide it and suspend the account that posted it.\n\nYour comments and photos remain yours. You allow us to store, resize and show them in Wayover until you delete them. Your wait reports and queue counts become part of the statistics and stay there, without an author, if you delete your account.',
      },
      {
        heading: 'Passes and subscriptions',
        body: 'Plans are sold by your app store at the price it shows. A pass ends by itself. A subscription renews until you cancel it in the store’s settings; deleting your account or the app does not cancel it. The store also handles refunds.',
      },
      {
        heading: 'Liability',
        body: 'We cannot promise that Wayover is always available or right. As far as the law allows, we are not liable for delays, fines or other losses that come from relying on it. Your rights as a consumer are not affected.',
      },
      contactSection,
    ],
  },
  privacy: {
    title: 'Privacy policy',
    summary:
      'Wayover has no adverts and no tracking, and sells no data. Your phone’s location is never sent to us.',
    sections: [
      {
        heading: 'Without an account',
        body: 'Your favourites, stays and settings stay on your phone. Our server sees your IP address when the app connects and keeps it in memory for a few minutes to limit abuse. It does not write it to its logs.',
      },
      {
        heading: 'What we store with an account',
        body: 'Your email address, sign-ins, display name, currency, passport type, time zone and reminder setting.\n\nYour stays and their notes, favourites and alerts, and for each phone the crossing it follows on the lock screen and a token that lets us send you notifications, with the notifications themselves.\n\nYour wait reports, queue counts, ratings, comments and photos, what you flagged, whom you blocked and when you accepted the community rules.\n\nYour plan and the store’s record of your purchases. We never see your payment details.',
      },
      {
        heading: 'Why we store it',
        body: 'To provide the service you ask for, and in our legitimate interest of keeping it accurate and free of abuse. We use it for nothing else.',
      },
      {
        heading: 'What others see',
        body: 'Wait reports and queue counts are public without any name. Ratings, comments and photos are public with your display name, if you chose one, and after a day they show only their date. We remove the location and all other hidden data from photos.\n\nNo other driver sees your email address, stays, favourites, flags or blocks.',
      },
      {
        heading: 'Who else handles it',
        body: 'The companies that host our server and deliver our sign-in emails and notifications do so on our behalf. Your app store handles purchases. The map is drawn by Apple on iPhone and by Google on Android, under their own privacy policies.',
      },
      {
        heading: 'How long we keep it',
        body: 'A request for a sign-in code is deleted after about a day, a notification after 30 days, and a sign-in after 180 days without use. Everything else stays until you delete it or your account. A wait that you withdraw stops counting, and is deleted with your account.\n\nAfter you delete your account, your wait reports and queue counts remain with no link to you or to each other.\n\nIf you delete your account while it is suspended, we keep a one-way code (a hash) made from your email address for one year. We use it only to apply the suspension to a new account with that address.',
      },
      {
        heading: 'Your rights',
        body: 'Under Account you can correct your details, export everything we hold and delete your account. You can also object to our use of your data, ask us to restrict it, and complain to your country’s data protection authority.',
      },
      contactSection,
    ],
  },
  rules: {
    title: 'Community rules',
    summary:
      'Comments and photos are public. They are there to help the next driver.',
    sections: [
      {
        heading: 'Say what you saw',
        body: 'Post only about this crossing, from your own trip. No adverts or invented waits.',
      },
      {
        heading: 'Be civil',
        body: 'No insults, threats, hatred, or sexual or violent content.',
      },
      {
        heading: 'Keep people private',
        body: 'No faces, number plates, names or documents.',
      },
      {
        heading: 'Stay within the law',
        body: 'Take no photos where they are forbidden, and give no help with evading checks.',
      },
      {
        heading: 'If a post breaks the rules',
        body: 'Flag it, block its author or write to {{contactEmail}}. Moderators hide such posts, and we suspend accounts for abuse.',
      },
    ],
  },
  deletion: {
    title: 'Delete your Wayover account',
    summary: 'You can delete your account in the app, or ask us to do it.',
    sections: [
      {
        heading: 'In the app',
        body: 'Open Account and choose Delete account. It takes effect at once.',
      },
      {
        heading: 'Without the app',
        body: 'Write to {{contactEmail}} from the address that you sign in with. We reply to that address to check that the request is yours, and delete the account within 30 days.',
      },
      {
        heading: 'What is deleted',
        body: 'Your email address, profile, sign-ins, stays, favourites, alerts, followed crossing, plan, ratings, comments, photos, flags and blocks.',
      },
      {
        heading: 'What stays',
        body: 'Your wait reports and queue counts, with no link to you or to each other.\n\nIf the account is suspended, we also keep a one-way code (a hash) made from your email address for one year, so that the suspension applies to a new account with that address.',
      },
      {
        heading: 'Subscriptions',
        body: 'Deleting your account does not cancel a subscription. Cancel it in your app store’s settings.',
      },
    ],
  },
} as const;
