import { defineScreenshot } from '../support/screenshots';

defineScreenshot('reminders-denied', { scenario: 'sample,reminders-denied' });
defineScreenshot('reminders-inexact', { scenario: 'sample,reminders-inexact' });
defineScreenshot('reminders-settings', {
  path: '/settings',
  scenario: 'reminders-denied',
  arrange: (page, t) =>
    page
      .getByRole('heading', { name: t('reminders.title'), exact: true })
      .evaluate((heading) => heading.scrollIntoView()),
});

defineScreenshot('widgets', { path: '/widgets', height: 1500 });
defineScreenshot('widgets-pro', { path: '/widgets', scenario: 'pro,sample', height: 1650 });
defineScreenshot('widgets-android', {
  path: '/widgets',
  scenario: 'sample,android-widgets,live-countdown-blocked',
  height: 1400,
});
