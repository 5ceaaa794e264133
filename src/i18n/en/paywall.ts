export const paywall = {
  title: 'Ovenward Pro',
  purchase: 'Subscribe',
  restore: 'Restore',
  manage: 'Manage subscription',
  manageFailed: 'That page didn’t open. You’ll find Pro in your {{store}} subscriptions.',
  loading: 'Fetching prices',
  packagesLabel: 'Billing period',
  saving: 'Save {{savingPct}}%',
  benefitsTitle: 'What Pro adds',
  includedTitle: 'Yours with Pro',
  renewalTerms:
    'Pro is charged to your {{store}} account and renews automatically for the same period and price. To stop, cancel in your {{store}} subscriptions at least 24 hours before it renews. Everything you’ve saved stays yours.',
  packages: {
    monthly: {
      title: 'Monthly',
      period: 'a month',
      summary: '{{price}} a month. Renews until you cancel.',
    },
    yearly: {
      title: 'Yearly',
      period: 'a year',
      summary: '{{price}} a year. Renews until you cancel.',
    },
  },
  reasons: {
    none: {
      title: 'Give your baking room to rise',
      message:
        'Free holds {{recipes}} recipes, {{bakeLogs}} journal entries and {{starters}}\u00a0starter. Pro lifts every limit.',
    },
    recipes: {
      title: 'Room for every recipe',
      message:
        'Your {{recipes}} free recipes are in use. Go Pro to add more, or delete some to make room.',
    },
    bakeLogs: {
      title: 'Room for every loaf',
      message:
        'Your {{bakeLogs}} free journal entries are in use. Go Pro to keep writing, or delete some to make room.',
    },
    starters: {
      title: 'Room for another jar',
      message: 'Free looks after one starter. Pro tracks the rye, the stiff one and all the rest.',
    },
    doughCheck: {
      title: 'A second opinion on your dough',
      message:
        'An estimate from your timing, the rise and the poke test, with notes on your photo.',
    },
    advancedCharts: {
      title: 'See a whole season',
      message: 'Follow your starter over 90 days, with hydration drawn alongside.',
    },
    pdfExport: {
      title: 'Put it on paper',
      message: 'Turn a bake or a starter’s record into a PDF to print or share.',
    },
    lockScreenWidgets: {
      title: 'Your next step, at a glance',
      message: 'Keep the countdown in a Lock Screen widget, for when your hands are in the dough.',
    },
    prioritySupport: {
      title: 'Go to the front of the queue',
      message: 'Pro bakers have their own support address, and we read it first.',
    },
  },
  benefits: {
    recipes: { title: 'Unlimited recipes', detail: 'Keep every formula and variation' },
    bakeLogs: { title: 'Unlimited journal', detail: 'Every loaf, with photos and notes' },
    starters: { title: 'More starters', detail: 'Each with its own score and reminders' },
    doughCheck: {
      title: 'Dough check',
      detail: 'An estimate from time, rise and poke, with notes on your photo. Needs a connection',
    },
    advancedCharts: { title: 'Advanced charts', detail: '90 days, with a hydration overlay' },
    pdfExport: { title: 'PDF export', detail: 'Print or share a bake or a starter' },
    lockScreenWidgets: { title: 'Lock Screen widgets', detail: 'The countdown without unlocking' },
    prioritySupport: { title: 'Priority support', detail: 'We read your email first' },
  },
  offline: {
    title: 'You’re offline',
    message: 'Connect to subscribe or restore. Your bakes carry on as usual.',
  },
  unavailable: {
    title: 'The store isn’t answering',
    message: 'Check that you’re signed in to your {{store}} account, then try again.',
  },
  pending: {
    title: 'Waiting for your payment',
    message:
      'It still has to be approved or completed in your {{store}} account. Pro unlocks by itself then, so you can close this.',
  },
  unconfirmed: {
    title: 'Pro needs a quick check',
    message:
      'We haven’t reached your {{store}} account for over {{days}} days. Connect and reopen Ovenward; there’s no need to pay again.',
  },
  welcome: {
    title: 'Welcome to Pro',
    message: 'It’s all unlocked. Happy baking.',
  },
  active: {
    title: 'You have Pro',
    message: 'Thank you. Your plan and renewal date are in your {{store}} subscriptions.',
  },
  outcomes: {
    purchased: 'Pro is unlocked',
    restored: 'Pro is restored',
    pending: 'Pro unlocks once your payment goes through',
    cancelled: 'Cancelled. Nothing has changed.',
    nothingToRestore: 'No active Pro subscription on this {{store}} account',
    networkError: 'No connection. Get back online and try again.',
    storeUnavailable: 'The store isn’t answering. Try again in a moment.',
    notAllowed: 'The store declined. Check your payment method and purchase restrictions.',
    failed: 'That didn’t go through. If you’ve already paid, tap Restore.',
  },
  settings: {
    title: 'Subscription',
    open: 'See Ovenward Pro',
    restore: 'Restore purchase',
    included: 'See what’s included',
    manageHint: 'In your {{store}} account',
  },
  support: {
    title: 'Support',
    email: 'Email us',
    noMailApp: 'No mail app opened. Write to us at {{address}}',
  },
};
