// The Schengen counter: its screens, refusals and reminders.

export const schengen = {
  errors: {
    exitBeforeEntry: 'The exit must be on or after the entry.',
    noteTooLong: 'Use 500 characters or fewer.',
    overlap: 'This overlaps your stay of {{dates}}.',
    overlapOpen:
      'This overlaps your stay since {{date}}, which has no exit yet.',
    changed: 'This stay was changed on another phone.',
    deleted: 'This stay was deleted on another phone.',
    idInUse: 'We could not save this stay. Add it again.',
    tooMany: 'You have reached 10,000 stays. Delete old ones to add more.',
  },
  reminder: {
    title_zero: 'No Schengen days left',
    title_one: '1 Schengen day left',
    title_other: '{{count}} Schengen days left',
    overstayTitle_one: '1 day over the Schengen limit',
    overstayTitle_other: '{{count}} days over the Schengen limit',
    inside: 'Your last legal day is {{date}}.',
    overstay:
      'Your last legal day was {{date}}. If you have left, add your exit.',
    outside: 'Your next day frees up on {{date}}.',
    outsideWithNoDays: 'You can enter again from {{date}}.',
  },
} as const;
