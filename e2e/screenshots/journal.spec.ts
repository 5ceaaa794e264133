import { navigate, press, runDevCommand } from '../support/preview';
import { defineScreenshot } from '../support/screenshots';

const journal = { path: '/journal', scenario: 'journal' };
const entry = { path: '/journal/sample-log-1', scenario: 'journal' };

defineScreenshot('journal', journal);
defineScreenshot('journal-empty', { path: '/journal' });
defineScreenshot('journal-unrated', { path: '/journal', scenario: 'journal-long-entry' });
defineScreenshot('journal-full', {
  path: '/journal',
  scenario: 'journal-full,bake-finished',
  height: 1200,
});
defineScreenshot('journal-selection', {
  ...journal,
  async arrange(page, t) {
    await press(page, t('journal.compare.title'));
    await page.getByRole('checkbox').first().click();
  },
});
defineScreenshot('journal-compare', {
  path: '/compare?firstId=sample-log-1&secondId=sample-log-5',
  scenario: 'journal',
  height: 1150,
});
defineScreenshot('journal-compare-sparse', {
  path: '/compare?firstId=long-log&secondId=sample-log-2',
  scenario: 'journal,journal-long-entry',
  height: 1150,
});
defineScreenshot('journal-entry', { ...entry, height: 1250 });
defineScreenshot('journal-entry-no-photos', { ...entry, path: '/journal/sample-log-7' });
defineScreenshot('journal-entry-long', {
  path: '/journal/long-log',
  scenario: 'journal-long-entry',
});
defineScreenshot('journal-photo-viewer', {
  ...entry,
  arrange: (page, t) =>
    page.getByRole('button', { name: t('journal.photos.open', { number: 2 }) }).click(),
});
defineScreenshot('journal-log-bake', {
  path: '/journal',
  scenario: 'bake-finished',
  height: 1250,
  arrange: (page) => navigate(page, '/log-bake?bakeId=sample-bake'),
});
defineScreenshot('journal-edit', { ...entry, arrange: (page, t) => press(page, t('common.edit')) });
defineScreenshot('journal-camera-denied', {
  path: '/journal',
  async arrange(page, t) {
    await runDevCommand(page, 'Camera denied');
    await press(page, t('journal.logBake'));
    await press(page, t('journal.photos.take'));
  },
});
