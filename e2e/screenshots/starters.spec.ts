import { navigate, press } from '../support/preview';
import { defineScreenshot } from '../support/screenshots';

const LIST = '/starters';
const DETAIL = '/starters/sample-juniper';

defineScreenshot('starters-empty', { path: LIST });
defineScreenshot('starters-one', { path: LIST, scenario: 'starter-at-peak' });
defineScreenshot('starters-unfed', { path: LIST, scenario: 'starter-unfed' });
defineScreenshot('starters-refrigerated', { path: LIST, scenario: 'starter-refrigerated' });
defineScreenshot('starters-neglected', { path: LIST, scenario: 'starter-neglected', height: 1000 });
defineScreenshot('starters-lapsed', { path: LIST, scenario: 'several-starters', height: 1300 });
defineScreenshot('starters-today', { scenario: 'pro,several-starters', height: 1100 });

for (const state of [
  'at-peak',
  'rising',
  'past-peak',
  'neglected',
  'unfed',
  'estimate',
  'one-peak',
  'archived',
]) {
  defineScreenshot(`starter-${state}`, {
    path: DETAIL,
    scenario: `starter-${state}`,
    height: 1300,
  });
}

defineScreenshot('starter-read-only', {
  path: '/starters/sample-long-name',
  scenario: 'several-starters',
  height: 1100,
});
defineScreenshot('starter-missing', { path: DETAIL });
defineScreenshot('starter-advanced-chart', {
  path: DETAIL,
  scenario: 'pro,starter-at-peak',
  height: 1100,
  arrange: async (page, t) => {
    await press(page, t('common.time.dayCount', { count: 90 }), 'radio');
    await press(page, t('common.formula.hydration'), 'checkbox');
  },
});

const detail = { path: DETAIL, scenario: 'starter-at-peak' };

defineScreenshot('starter-menu', {
  ...detail,
  arrange: (page, t) => press(page, t('common.more')),
});
defineScreenshot('starter-score-help', {
  ...detail,
  arrange: async (page, t) => {
    await press(page, t('common.more'));
    await press(page, t('starters.score.helpTitle'));
  },
});
defineScreenshot('starter-record-peak', {
  ...detail,
  arrange: (page, t) => press(page, t('starters.peak.action')),
});
defineScreenshot('starter-form-add', {
  path: LIST,
  arrange: (page, t) => press(page, t('starters.list.addStarter')),
});
defineScreenshot('starter-form-feeding', {
  ...detail,
  arrange: (page, t) => press(page, t('starters.feeding.log')),
});
defineScreenshot('starter-form-feeding-invalid', {
  ...detail,
  arrange: async (page, t) => {
    await navigate(page, '/log-feeding?starterId=sample-juniper&feedingId=sample-juniper-2');
    await page.getByRole('textbox', { name: t('common.formula.water'), exact: true }).fill('0');
    await page.getByRole('textbox', { name: t('starters.feeding.riseRatio') }).fill('7');
    await press(page, t('common.save'));
  },
});
