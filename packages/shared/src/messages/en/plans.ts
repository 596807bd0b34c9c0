// The Plans screen, and the refusals of a receipt.

export const plans = {
  title: 'Plans',
  headline: 'Leave at the\nright time',
  benefits: {
    trends: 'Trends and the best time to cross',
    alerts: 'Alerts when a wait rises or eases',
    follow: 'Lock-screen follow and widgets',
    planner: 'Schengen planner and timeline',
  },
  names: {
    none: 'Free',
    weekend: 'Weekend Pass',
    trip: 'Trip Pass',
    monthly: 'Monthly',
    yearly: 'Yearly',
  },
  terms: {
    weekend: '3 days · does not renew',
    trip: '14 days · does not renew',
    monthly: 'Renews every month',
    yearly: 'Renews every year',
  },
  periods: {
    weekend: 'once',
    trip: 'once',
    monthly: 'a month',
    yearly: 'a year',
  },
  errors: {
    unavailable: 'Purchases aren’t available in this build.',
    receiptRefused: 'The store did not confirm this purchase.',
    receiptUsed:
      'This purchase belongs to another Wayover account. Sign in to that account to use it.',
    storeUnreachable: 'We could not reach the store. Try again in a moment.',
  },
} as const;
