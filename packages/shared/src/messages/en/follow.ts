// Following a crossing on the lock screen, and the wait card that widgets share.

export const follow = {
  start: 'Follow on lock screen',
  stop: 'Stop following',
  started: 'On your lock screen until {{time}}',
  stopped: 'No longer following',
  denied: 'Your settings keep Wayover off the lock screen.',
  openSettings: 'Settings',
  unsupported: 'Following on the lock screen needs iOS 16.2 or later.',
  failed: 'We could not put this on your lock screen. Try again.',
  channelName: 'Followed crossing',
  notificationTitle: '{{wait}} · {{crossing}}',
  card: {
    lastReport: 'Last report {{time}}',
    noReports: 'No reports in the last 3 h',
    notLive: 'Not live',
    ended: 'Follow ended',
    endedHint: 'Open Wayover for the current wait',
  },
} as const;
