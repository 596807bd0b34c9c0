// The home-screen widgets, and the screen that explains them.

export const widgets = {
  title: 'Widgets',
  subtitle: 'Waits and days left on your home screen',
  needsPlan: 'Widgets need a plan. This is how yours would look.',
  locked: 'Needs a plan. Tap to see plans.',
  lapsed: 'Your plan has ended. Tap to renew.',
  favourites: {
    title: 'Favourite crossings',
    hint: 'Longest waits first. Each shows its alert’s direction, or else the slower one.',
    emptyTitle: 'No favourites yet',
    emptyMessage: 'Star a crossing to see its wait here.',
  },
  schengen: {
    title: 'Schengen days',
    hint: 'Your balance moves on at midnight, even with the app closed.',
    overUnit_one: 'day over',
    overUnit_other: 'days over',
    leaveBy: 'Leave by {{date}}',
    lastLegalDay: 'Limit was {{date}}',
    nextFreeDay: '+1 day on {{date}}',
    disclaimer: 'A planning aid',
    emptyTitle: 'No stays yet',
    emptyMessage: '90 days left. Tap to add a stay.',
    exemptTitle: 'No days to count',
    exemptMessage: 'The 90/180 rule does not apply to you.',
    outdatedTitle: 'Out of date',
    outdatedMessage: 'Open Wayover to update your days.',
  },
  steps: {
    heading: 'Add a widget',
    open: 'Touch and hold an empty part of your home screen.',
    findOnIos: 'Tap Edit or +, then Add Widget, and find Wayover.',
    findOnAndroid: 'Tap Widgets and find Wayover.',
    choose: 'Choose a widget and put it where you like.',
  },
  refreshOnIos:
    'Waits update whenever you open Wayover. Widgets need iOS 16.2 or later.',
  refreshOnAndroid:
    'Waits update about every 30 min, and whenever you open Wayover.',
} as const;
