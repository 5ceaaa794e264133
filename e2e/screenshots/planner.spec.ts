import { press } from '../support/preview';
import { defineScreenshot } from '../support/screenshots';

async function chooseFinishTime(page, t, localTime: string) {
  await press(page, t('planner.time.finish'), 'radio');
  await press(page, new RegExp(`^${t('planner.time.finishLabel')}`));
  await page.getByLabel('Date and time').fill(localTime);
  await press(page, t('common.done'));
}

async function fillField(page, name: string, text: string) {
  const input = page.getByRole('textbox', { name, exact: true });
  await input.fill(text);
  await input.blur();
}

function waitForAlternatives(page, t) {
  return page.getByText(t('planner.alternatives.use'), { exact: true }).first().waitFor();
}

defineScreenshot('plan-first', { path: '/plan' });

defineScreenshot('plan-finish', {
  path: '/plan?recipeId=country-loaf',
  arrange: (page, t) => press(page, t('planner.time.finish'), 'radio'),
});

defineScreenshot('plan-conflict', {
  path: '/plan',
  scenario: 'away-on-weekdays',
  now: '2027-01-09T19:30',
  arrange: waitForAlternatives,
});

defineScreenshot('plan-unreachable', {
  path: '/plan',
  async arrange(page, t) {
    await chooseFinishTime(page, t, '2027-01-09T22:00');
    await waitForAlternatives(page, t);
  },
});

defineScreenshot('plan-nearest', {
  path: '/plan',
  async arrange(page, t) {
    await chooseFinishTime(page, t, '2027-01-11T07:30');
    await waitForAlternatives(page, t);
  },
});

defineScreenshot('plan-recipes', {
  path: '/plan',
  arrange: (page, t) => press(page, new RegExp(t('planner.recipe.defaultTitle'))),
});

defineScreenshot('plan-loaves', {
  path: '/plan',
  arrange: (page, t) => press(page, new RegExp(`^${t('planner.loaves.title')}`)),
});

defineScreenshot('plan-pace', {
  path: '/plan',
  scenario: 'slow-bakes',
  arrange: (page, t) => press(page, t('planner.pace.evidence', { count: 3 })),
});

defineScreenshot('plan-hours', { path: '/availability', scenario: 'away-on-weekdays' });

defineScreenshot('plan-long-again', {
  path: '/plan?bakeLogId=pace-log-0',
  scenario: 'slow-bakes,starter-at-peak',
  height: 3100,
  async arrange(page, t) {
    await chooseFinishTime(page, t, '2027-01-11T08:30');
    await press(page, t('planner.feeding.title'), 'switch');
    await page.waitForTimeout(1000);
  },
});

defineScreenshot('plan-long-notes', {
  path: '/plan',
  scenario: 'starter-neglected',
  now: '2027-01-09T19:30',
  height: 3100,
  async arrange(page, t) {
    await fillField(page, t('common.formula.room'), '90');
    await fillField(page, t('common.formula.retard'), '0');
    await fillField(page, t('common.formula.hydration'), '120');
    await press(page, new RegExp(`^${t('planner.more.title')}`));
    await press(page, t('planner.feeding.title'), 'switch');
    await page.waitForTimeout(1000);
  },
});
