import { press } from '../support/preview';
import { defineScreenshot } from '../support/screenshots';

const now = '2027-01-09T15:21:18';
const path = '/bakes/sample-bake';

defineScreenshot('today-empty', { now });
defineScreenshot('today-running', { now, scenario: 'sample' });
defineScreenshot('today-planned', { now, scenario: 'bake-planned' });
defineScreenshot('today-mixing', { now, scenario: 'bake-mixing' });
defineScreenshot('today-long-instruction', { now, scenario: 'bake-many-extras' });
defineScreenshot('today-retard', { now: '2027-01-09T23:10', scenario: 'bake-retard' });
defineScreenshot('today-fold-due', { now, scenario: 'bake-fold-due' });
defineScreenshot('today-overdue', { now: '2027-01-10T09:30', scenario: 'bake-overdue' });
defineScreenshot('today-delayed', {
  now,
  scenario: 'bake-bulk',
  arrange: (page, t) => press(page, t('bakes.action.delay')),
});

defineScreenshot('bake-steps', { now, path, scenario: 'bake-bulk' });
defineScreenshot('bake-planned', { now, path, scenario: 'bake-planned' });
defineScreenshot('bake-overdue', { now: '2027-01-10T09:30', path, scenario: 'bake-overdue' });
defineScreenshot('bake-finished', { now: '2027-01-10T09:10', path, scenario: 'bake-finished' });
defineScreenshot('bake-cancelled', { now, path, scenario: 'bake-cancelled' });
defineScreenshot('bake-missing', { path });
defineScreenshot('bake-ingredients', {
  now,
  path,
  scenario: 'bake-in-oven',
  arrange: (page, t) => press(page, t('bakes.section.ingredients'), 'radio'),
});
defineScreenshot('bake-method', {
  now,
  path,
  scenario: 'bake-retard',
  arrange: (page, t) => press(page, t('bakes.section.method'), 'radio'),
});
defineScreenshot('bake-menu', {
  now,
  path,
  scenario: 'bake-bulk',
  arrange: (page, t) => press(page, t('common.more')),
});
defineScreenshot('bake-step-dialog', {
  now,
  path,
  scenario: 'bake-bulk',
  arrange: (page, t) => press(page, new RegExp(`^${t('bakes.step.shape')},`)),
});
defineScreenshot('bake-room-temperature', {
  now,
  path,
  scenario: 'bake-bulk',
  arrange: async (page, t) => {
    await press(page, t('common.more'));
    await press(page, new RegExp(`^${t('bakes.temperature.title')}`));
  },
});
defineScreenshot('bake-end-early', {
  now,
  path,
  scenario: 'bake-retard',
  arrange: (page, t) => press(page, t('bakes.action.markDone')),
});

defineScreenshot('kitchen-waiting', { now, path: '/kitchen/sample-bake', scenario: 'bake-bulk' });
defineScreenshot('kitchen-due', { now, path: '/kitchen/sample-bake', scenario: 'bake-mixing' });
defineScreenshot('kitchen-method', {
  now,
  path: '/kitchen/sample-bake',
  scenario: 'bake-bulk',
  arrange: (page, t) => press(page, t('bakes.section.method')),
});
defineScreenshot('kitchen-long-instruction', {
  now,
  path: '/kitchen/sample-bake',
  scenario: 'bake-many-extras',
});
