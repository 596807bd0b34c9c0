// The emails that the server sends.

export const mail = {
  signInSubject: 'Your Wayover sign-in code',
  signInText:
    'Your Wayover code is {{code}}.\n\nIt works once, for {{minutes}} minutes. If you did not ask for it, you can ignore this email.',
} as const;
