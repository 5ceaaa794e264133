export const widgets = {
  title: 'Widgets',
  settingsRow: 'Widgets and live countdown',
  settingsHint: 'See the next step without opening the app',
  overdue: 'Overdue',
  since: 'since {{time}}',
  score: 'health score',
  estimatedScore: 'estimated score',
  feedNow: 'Feed me',
  lastFed: 'last fed {{date}}',
  expectedPeak: 'Expected peak',
  readyUntil: 'Ready until',
  nextFeeding: 'Next feeding',
  staleHint: 'Tap to update',
  locked: { title: 'Unlock with Pro', caption: 'Tap to find out more' },
  exampleBake: 'Country loaf',
  example: 'Example: {{summary}}',
  gallery: {
    name: 'Bake countdown',
    home: 'The current step of your bake, or how your starter is doing.',
    lockScreen: 'The countdown to your next step, with Ovenward Pro.',
  },
  home: {
    title: 'Home Screen',
    message: 'It follows your bake step by step. Between bakes, it keeps an eye on your starter.',
    add: 'Add to Home Screen',
    addManually: 'Your launcher can’t add it from here. Follow the steps above.',
    steps: {
      ios: 'Touch and hold an empty part of your Home Screen.\nTap Edit, then Add Widget.\nFind Ovenward and pick a size.',
      android:
        'Touch and hold an empty part of your Home Screen.\nTap Widgets and find Ovenward.\nDrag it into place. Widen it to see the next steps.',
    },
  },
  liveCountdown: {
    title: 'Live countdown',
    switch: 'Show during a bake',
    hint: {
      ios: 'On the Lock Screen and in the Dynamic Island. It stays for up to 8 hours, and comes back when you open Ovenward.',
      android: 'A silent notification that counts down, on the lock screen too.',
    },
    blockedTitle: 'Your phone is hiding the countdown',
    blocked: {
      ios: 'Turn on Live Activities for Ovenward in your phone’s settings.',
      android: 'Allow Ovenward’s notifications, including “Live countdown”.',
    },
    openSettings: 'Open settings',
  },
  lockScreen: {
    title: 'Lock Screen',
    message: 'The next step, right beside the clock.',
    steps:
      'Touch and hold your Lock Screen, then tap Customise.\nTap the space under the clock.\nFind Ovenward and pick a shape.',
  },
  failed: {
    title: 'Widgets didn’t update',
    message: 'They may show an earlier step. Your bake is safe.',
  },
};
