// The Alerts screen and the text of wait alerts.

export const alerts = {
  title: 'Alerts',
  subtitle: 'At most one per crossing in 2 h',
  accountSubtitle: 'Waits at your favourites, and Schengen days',
  channelName: 'Wait alerts and reminders',
  push: {
    spikeTitle: 'The wait is rising',
    easeTitle: 'The wait has eased',
    spikeBody: '{{crossing}}, {{direction}}: up to {{wait}}',
    easeBody: '{{crossing}}, {{direction}}: down to {{wait}}',
  },
  unsent: 'Your changes are not sent yet',
  banner: {
    unavailable:
      'Push isn’t available in this build. Alerts are listed here instead.',
    denied: 'Notifications are off, so alerts cannot reach you.',
    openSettings: 'Open settings',
    undetermined:
      'Notifications are off. Allow them to get alerts and reminders.',
    allow: 'Allow',
    guest: 'Sign in to get alerts and reminders on this phone.',
    signIn: 'Sign in',
    lapsed:
      'Wait alerts are paused until you have a plan. Your settings are kept.',
  },
  waits: {
    heading: 'Favourite crossings',
    needsPlan: 'Needs a plan',
    emptyTitle: 'No favourites yet',
    emptyMessage: 'Star a crossing to hear when its wait rises or eases.',
    findCrossing: 'Find a crossing',
    toggle: 'Alert me',
    toggleFor: 'Alerts for {{crossing}}',
    toggleOn: 'Above {{wait}}, and when it eases',
    toggleOff: 'When the wait rises or eases',
    togglePaused: 'Paused until you have a plan',
    threshold: 'Threshold',
    thresholdUnit: 'min',
    direction: 'Direction',
    eitherDirection: 'Either way',
    towards: 'To {{country}}',
  },
  schengen: {
    heading: 'Schengen reminder',
    leadTime: 'Lead time',
    hint_one: 'Remind me at {{count}} day left',
    hint_other: 'Remind me at {{count}} days left',
  },
  latest: {
    heading: 'Latest alerts',
    empty: 'None in the last 30 days.',
    failed: 'We could not load your alerts.',
  },
} as const;
