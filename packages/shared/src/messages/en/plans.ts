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
  history: {
    note: 'Trends come from drivers’ reports, so a quiet crossing may have none yet.',
    none: {
      title: 'No trends yet at {{name}}',
      message:
        'This direction and vehicle have no waits in the last 90 days, so a plan cannot show the best time here yet.',
    },
    thin: {
      title: 'Little history at {{name}}',
      message_one:
        'This direction and vehicle have {{count}} wait in the last 90 days, so the charts will have gaps.',
      message_other:
        'This direction and vehicle have {{count}} waits in the last 90 days, so the charts will have gaps.',
    },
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
  status: {
    free: 'You are on the free plan',
    active: '{{plan}} until {{end}}',
    lapsed: '{{plan}} ended {{end}}',
  },
  accountRow: 'Plan',
  buy: 'Get {{plan}} for {{price}}',
  staysFree: 'Waits, Schengen balance and Guide stay free.',
  unlocked: 'Everything is unlocked',
  subscriptionNote: 'Change or cancel a subscription in your store account.',
  passNote:
    'A pass is paid once and ends by itself. A second pass adds its time.',
  renewalNote:
    'Renews at {{price}} {{period}} until you cancel it in your store account, at least 24 hours before it renews.',
  confirmPurchase: 'Confirm my purchase',
  restore: 'Restore',
  restorePurchases: 'Restore purchases',
  termsLink: 'Terms',
  privacyLink: 'Privacy',
  cancelled: 'Purchase cancelled. Nothing was charged.',
  nothingToRestore:
    'There is no running plan to restore for this store account.',
  errors: {
    offline: 'We cannot reach Wayover. Connect to buy or restore a plan.',
    storeFailed: 'The store could not complete that. Your plan is unchanged.',
    unconfirmed:
      'Your purchase has not reached us yet. Confirm it when you have a signal. You will not pay again.',
    unavailable: 'Purchases aren’t available in this build.',
    receiptRefused: 'The store did not confirm this purchase.',
    receiptUsed:
      'This purchase belongs to another Wayover account. Sign in to that account to use it.',
    storeUnreachable: 'We could not reach the store. Try again in a moment.',
  },
} as const;
