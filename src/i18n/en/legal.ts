export const legal = {
  privacy: {
    title: 'Privacy policy',
    summary:
      'No account, no ads, no analytics. Your baking stays on your phone unless you send it.',
  },
  terms: {
    title: 'Terms of use',
    summary: 'Ovenward is free to use. Pro is optional, and what you save is always yours.',
  },
  sections: {
    storage: {
      title: 'What’s on your phone',
      text: 'Your bakes, starters, recipes, journal, photos and settings are stored on this phone, and we can’t see them. Reminders and widgets work on the phone too. Ovenward keeps a copy of each photo you add, without its location. Your phone’s own backup may include this data, under your Apple or Google account. Android’s cloud backup leaves out the photos.',
    },
    doughCheck: {
      title: 'Dough check',
      text: 'This is the only feature that sends anything to us, only when you ask for a check, and it asks your permission the first time. It sends that photo, your language, the bake’s flour weight, hydration and room temperature, its stage and progress, whether the dough is in the fridge, and any rise or poke test you enter. The photo and the result stay on your phone with the bake.\n\nOur server analyses them in memory, answers, and stores none of it. No third-party analysis service sees them. Your IP address is held briefly in memory to limit repeated requests. The server’s log records whether a request worked and how long it took, and not who sent it.',
    },
    purchases: {
      title: 'Purchases',
      text: 'Payments go through your {{store}} account, under that store’s privacy policy. Ovenward never sees your payment details. It asks the store whether you have Pro, and remembers the answer on this phone.',
    },
    sharing: {
      title: 'Exports and email',
      text: 'Exports, backups, PDFs and shared recipes go only where you send them, and aren’t encrypted. A JSON export holds your records, dough check results and settings; a backup adds your photos. Neither holds your purchase.\n\nIf you email us, we see your address and your message, with the app version and platform in its subject, and use them only to help you.',
    },
    deletion: {
      title: 'Deleting your data',
      text: 'Delete a record in the app, or choose Delete all data in Settings to remove all your Ovenward data from this phone. Files you’ve exported and your phone’s own backups stay where they are. We hold no copy, so back up first if you might want it again.',
    },
    subscription: {
      title: 'The Pro subscription',
      text: 'Pro is billed monthly or yearly to your {{store}} account, at the price shown before you confirm. It renews automatically unless you cancel at least 24 hours before the period ends. You can restore it on another phone that uses the same account. Offline, it stays unlocked for {{days}} days after the last check with the store.',
    },
    cancellation: {
      title: 'Cancelling and refunds',
      text: 'Cancel at any time in your {{store}} subscriptions, and Pro lasts until the end of the period you’ve paid for. Deleting the app doesn’t cancel it. Refunds follow the store’s rules.',
    },
    lapse: {
      title: 'When Pro ends',
      text: 'Nothing is deleted or hidden. Recipes and journal entries stay editable, and you can add more while you have fewer than {{recipes}} recipes or {{bakeLogs}} entries. One starter of your choice stays active and the others become read-only. JSON and CSV exports are always free.',
    },
    estimates: {
      title: 'Trust your dough first',
      text: 'Schedules, starter scores and dough checks are estimates. A dough check rests mainly on time, rise and the poke test, and can be wrong: a photo alone can’t tell whether dough is ready. None of them says whether food is safe to eat. Your phone can delay or silence a reminder, so never leave a hot oven to it.',
    },
    ownership: {
      title: 'Your recipes and your rights',
      text: 'The recipes, notes and photos you add belong to you. The store’s standard licence terms cover your use of the app, and nothing here limits your legal rights as a consumer.',
    },
    contact: { title: 'Questions', text: 'Write to {{address}}.' },
  },
};
