// The tab bar, sign-in, the Account tab, and failures that arise on the device.

export const account = {
  tabs: {
    Crossings: 'Crossings',
    Schengen: 'Schengen',
    Guide: 'Guide',
    Account: 'Account',
  },
  failures: {
    unreachable: 'We cannot reach Wayover. Check your signal and try again.',
    storage:
      'We could not save this on your phone. Free some space and try again.',
    unsendable: 'We could not prepare this for sending.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Everything you saved is still on this phone.',
  },
  signIn: {
    title: 'Sign in',
    emailTitle: 'Your email is all it takes',
    emailMessage:
      'We send you a code, so there is no password. New here? The same code makes your account.',
    emailLabel: 'Email address',
    privacyNote:
      'Other drivers never see your address, or who reported a wait.',
    legalNote: 'By signing in you accept the terms.',
    sendCode: 'Send code',
    enterCode: 'I already have a code',
    codeTitle: 'Check your email',
    codeMessage:
      'We sent a code to {{email}}. It works for {{minutes}} minutes.',
    codeLabel: '6-digit code',
    resendCode: 'Send a new code',
    codeResent: 'New code sent. Earlier ones no longer work.',
  },
  signOut: {
    action: 'Sign out',
    question: 'Sign out?',
    message:
      'Your favourites and stays leave this phone. They return when you sign in again.',
    unsentWarning_one:
      '{{count}} report or change on this phone has not been sent. Signing out deletes it.',
    unsentWarning_other:
      '{{count}} reports or changes on this phone have not been sent. Signing out deletes them.',
    discardAndSignOut: 'Delete and sign out',
    cancel: 'Stay signed in',
    done: 'Signed out',
  },
  profile: {
    signedIn: 'Signed in',
    guestTitle: 'Travelling as a guest',
    guestDetail:
      'Sign in to report waits and keep your favourites and stays on any phone.',
    expiredTitle: 'Your sign-in has ended',
    expiredDetail: 'Sign in as {{email}} to send anything that is waiting.',
  },
  displayName: {
    title: 'Display name',
    label: 'Name',
    unset: 'Not set',
    hint: 'Shown with your comments and photos, never with your waits.',
    save: 'Save name',
  },
  travel: {
    title: 'Travel',
    homeCurrency: 'Home currency',
    passport: 'Passport',
  },
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  credits: {
    title: 'Credits',
    crossings: 'Crossings',
    guide: 'Road guide',
    design: 'Design',
    typeface: 'Inter, by the Inter Project Authors',
    flags: 'Circle Flags, by HatScripts',
    icons: 'Lucide icons, by the Lucide contributors',
  },
  about: 'About',
  version: 'Wayover {{version}} ({{buildNumber}})',
  independence: 'Independent of any government.',
} as const;
