// The first launch: three slides, the disclaimer and two choices.

export const onboarding = {
  skip: 'Skip',
  progress: 'Slide {{number}} of {{total}}',
  independence: 'Independent of any government.',
  example: 'Example',
  slides: {
    waits: {
      title: 'Know the wait\nbefore you drive',
      message:
        'Live waits at Europe’s road borders, from drivers who have just crossed.',
      cardTitle: 'Tompa – Kelebija',
    },
    schengen: {
      title: 'Keep count of your\nSchengen days',
      message:
        'Log entries and exits as you cross, and see how many of your 90 days are left.',
      cardTitle: 'Days left',
      cardDetail: 'Out of 90',
    },
    guide: {
      title: 'Know the road,\neven offline',
      message:
        'Fuel prices, vignettes, speed limits and customs rules for the countries on your way.',
      cardTitle: 'Road guide',
      cardDetail: 'Free, and works offline',
    },
  },
  disclaimer: {
    title: 'Before you set off',
    independent: {
      title: 'We are independent',
      message:
        'Wayover is not run or endorsed by any government or border authority.',
    },
    estimates: {
      title: 'Waits are estimates',
      message:
        'They come from recent reports and queue counts, and can change quickly.',
    },
    schengen: {
      title: 'The official record prevails',
      message: 'The Schengen day count is only a planning aid.',
    },
    safety: {
      title: 'The road comes first',
      message:
        'Use Wayover only when you are safely parked, or ask a passenger.',
    },
    accept: 'I understand',
  },
  setup: {
    title: 'Make it yours',
    message: 'You can change both later in Account.',
    currency: 'Home currency',
    currencyHint: 'Fuel and vignette prices are shown in it.',
    passport: 'Your passport',
    passports: {
      other: {
        title: 'Another passport',
        message:
          'We count your 90 days in 180. Days under a residence permit or long-stay visa do not count.',
      },
      schengen: {
        title: 'EU or Schengen passport',
        message: 'The 90-day limit does not apply to you.',
      },
    },
    finish: 'See the waits',
    noAccount: 'No account is needed to look around.',
  },
} as const;
