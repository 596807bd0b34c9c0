// Refusals that any request can get, and those of sign-in and the profile.

export const errors = {
  invalidField: 'The value of {{field}} is missing or not valid.',
  unreadableRequest: 'We could not read that request.',
  unsupportedCharacter: 'This text has a character that we cannot save.',
  tooLarge: 'That is too large to send.',
  tooManyRequests:
    'Too many requests from this connection. Try again in a minute.',
  idConflict: 'This was already sent with different details.',
  notFound: 'We could not find that.',
  unavailable: 'Wayover is briefly unavailable. Try again in a moment.',
  internal: 'Something went wrong on our side. Try again in a moment.',
  signInRequired: 'Sign in to continue.',
  planRequired: 'This needs a pass or a subscription.',
  moderatorRequired: 'Only moderators can do this.',
  accountSuspended: 'This account is suspended and cannot post.',
  invalidEmail: 'Enter an email address, like name@example.com.',
  malformedCode: 'Enter the 6 digits from the email.',
  wrongCode:
    'That code is wrong or has expired. Check it, or ask for a new one.',
  tooManyCodes:
    'That is a lot of codes. Use the latest one, or try again in {{minutes}} min.',
  mailUnavailable: 'We could not send the email. Try again in a moment.',
  displayNameTooLong: 'Use 40 characters or fewer.',
} as const;
