// Sign-in, the Account tab, and failures that arise on the device.

export const account = {
  failures: {
    unreachable: 'We cannot reach Wayover. Check your signal and try again.',
    storage:
      'We could not save this on your phone. Free some space and try again.',
    unsendable: 'We could not prepare this for sending.',
  },
} as const;
