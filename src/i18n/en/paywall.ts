export const paywall = { title: 'Ovenward Pro', purchase: 'Subscribe', restore: 'Restore' };
