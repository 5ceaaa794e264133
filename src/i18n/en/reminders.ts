export const reminders = {
  title: 'Reminders',
  banner: {
    denied: {
      title: 'Reminders are off',
      message: 'Allow notifications and we’ll tell you when each step is due.',
      action: 'Open settings',
    },
    inexact: {
      title: 'Reminders may be late',
      message: 'Android can hold them back for up to an hour until you allow “Alarms & reminders”.',
      action: 'Allow on-time reminders',
    },
    undetermined: {
      title: 'Never miss a fold',
      message: 'Allow notifications and we’ll tell you when each step is due.',
      action: 'Turn on reminders',
    },
    failed: {
      title: 'Reminders didn’t update',
      message: 'Your changes are saved, but a reminder may be missing or come at the old time.',
      action: 'Try again',
    },
  },
  settings: {
    notifications: 'Notifications',
    notificationsHint: 'At each step of a bake, and for your starters',
    permission: 'Phone permission',
    status: {
      granted: 'Allowed',
      inexact: 'Allowed, but may be late',
      denied: 'Not allowed',
      undetermined: 'Not asked yet',
    },
  },
  test: {
    send: 'Send a test reminder',
    scheduled: 'Test reminder coming in {{seconds}} seconds.',
    blocked: 'Your phone isn’t allowing notifications from Ovenward.',
    title: 'Reminders are working',
    body: 'This is how we’ll tell you that the dough needs you.',
  },
  starter: {
    peak: {
      title: '{{name}} is reaching its peak',
      body: 'If it’s domed and full of bubbles, now is the time to mix.',
    },
    feeding: {
      title: '{{name}} is hungry',
      body: 'A feeding now keeps it strong for your next bake.',
    },
  },
};
