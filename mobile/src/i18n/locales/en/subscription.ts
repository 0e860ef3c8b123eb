export const paywall = {
  title: 'Go further with Plus',
  reason: {
    distance: '{{distance}} routes need Wend Plus.',
    favourite: 'You’ve used your {{maxCount}} free favourites.',
    wallpaper: '{{name}} is a Wend Plus wallpaper.',
  },
  plansLabel: 'Plans',
  loadingPlans: 'Loading plans…',
  plansUnavailable: 'Plans unavailable',
  plansUnavailableDetail:
    'The store isn’t offering plans right now. Your free account works as before.',
  planDetail: {
    annual: '{{pricePerMonth}} a month',
    monthly: 'Billed monthly',
  },
  planLabel: {
    annual: 'Annual, {{billedPrice}} a year',
    monthly: 'Monthly, {{billedPrice}} a month',
  },
  subscribe: {
    annual: 'Subscribe for {{billedPrice}} a year',
    monthly: 'Subscribe for {{billedPrice}} a month',
  },
  purchasing: 'Completing your purchase…',
  chooseAgain: 'Choose a plan again',
  renewal: 'Renews until you cancel in your store account.',
  purchasedTitle: 'Welcome to Plus',
  resumed: {
    distance: 'Your distance is set to {{distance}}.',
    favourite: '“{{name}}” is in your favourites.',
    wallpaper: 'Your widget now shows {{name}}.',
  },
  continue: 'Continue',
} as const;

export const subscription = {
  title: 'Subscription',
  included: 'Included with Plus',
  benefits: {
    distance: 'Routes up to {{distance}}',
    distanceDetail: 'Free routes go up to {{distance}}',
    favourites: 'Unlimited favourites',
    favouritesDetail: 'Free accounts keep {{maxCount}}',
    wallpapers: 'Every widget wallpaper',
    wallpapersDetail: 'A view for each season',
  },
  period: { annual: 'Annual', monthly: 'Monthly' },
  planName: { annual: 'Wend Plus, annual', monthly: 'Wend Plus, monthly' },
  freePlan: 'Free plan',
  summary: {
    free: 'Go further with Wend Plus',
    active: 'Renews on {{date}}',
    canceled: 'Cancelled. Plus ends on {{date}}',
    pastDue: 'Payment failed. Plus ends on {{date}}',
    suspended: 'Payment failed. Plus ended on {{date}}',
    unverified: 'Paid period ended on {{date}}',
    ended: 'Plus ended on {{date}}',
  },
  explanation: {
    free: 'Longer routes, unlimited favourites and every wallpaper.',
    active: 'Change or cancel your plan in your store account.',
    canceled:
      'You won’t be charged again. After that day your favourites stay, and you can still walk them all.',
    pastDue: 'Update your payment method in your store account to keep Plus.',
    suspended:
      'Update your payment method in your store account to get Plus back.',
    unverified:
      'Wend hasn’t been able to check your subscription since. Plus keeps working until it can.',
    ended: 'Your favourites are still here, and you can walk them all.',
  },
  action: {
    free: 'See plans',
    active: 'Manage in store',
    canceled: 'Renew in store',
    pastDue: 'Update payment method',
    suspended: 'Update payment method',
    unverified: 'Manage in store',
    ended: 'See plans',
  },
  restore: 'Restore purchase',
  restored: 'Your subscription is up to date',
  outcome: {
    deferred: {
      title: 'Waiting for your store',
      detail:
        'Plus starts as soon as the payment is approved. If it was declined, you can choose a plan again.',
    },
    offline: {
      title: 'No connection, try again',
      detail: 'You haven’t been charged.',
    },
    purchaseFailed: {
      title: 'The purchase didn’t go through',
      detail:
        'Check your payment method in your store account, then try again.',
    },
    purchaseTimedOut: {
      title: 'Your store hasn’t answered',
      detail:
        'If you’ve paid, Plus starts by itself. Trying again won’t charge you twice.',
    },
    storeUnreachable: {
      title: 'Couldn’t reach your store',
      detail: 'Check that you’re signed in to it, then try again.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      detail: 'This store account has no Wend Plus purchase.',
    },
    unconfirmed: {
      title: 'Your purchase is safe',
      detail:
        'Wend can’t confirm it just now and will keep trying. You don’t need to pay again.',
    },
    expired: {
      title: 'Nothing to restore',
      detail: 'The subscription on this store account has ended.',
    },
    storeAccountInUse: {
      title: 'This store account already has Wend Plus',
      detail:
        'It belongs to another Wend account. Sign in to that one, or subscribe here once it has ended. You haven’t been charged.',
    },
    receiptInUse: {
      title: 'This purchase belongs to another Wend account',
      detail: 'Sign in to that account to use Plus.',
    },
    receiptInvalid: {
      title: 'Wend couldn’t verify this purchase',
      detail: 'Try Restore purchase, or ask your store for a refund.',
    },
  },
} as const;
