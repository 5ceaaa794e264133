import { navigate, press, runDevCommand } from '../support/preview';
import { defineScreenshot } from '../support/screenshots';

const CAPTURE_PATH = '/dough-check?bakeId=sample-bake';
const CHECK_PATH = `${CAPTURE_PATH}&doughCheckId=sample-check`;

function defineSheet(name, scenario, path, { arrange, ...options } = {}) {
  defineScreenshot(`dough-check-${name}`, {
    scenario: `pro,${scenario}`,
    ...options,
    async arrange(page, t) {
      await navigate(page, path);
      await arrange?.(page, t);
    },
  });
}

function defineRetry(name, devCommand, expectedTextKey) {
  defineSheet(name, 'dough-unsent', CHECK_PATH, {
    async arrange(page, t) {
      await runDevCommand(page, devCommand);
      await press(page, t('doughCheck.retry'));
      await press(page, t('doughCheck.consent.confirm'));
      await page.getByText(t(expectedTextKey)).waitFor();
    },
  });
}

defineSheet('bulk', 'bake-bulk', CAPTURE_PATH, { arrange: (page) => press(page, '50%', 'radio') });
defineSheet('proof', 'bake-retard', CAPTURE_PATH);
defineSheet('consent', 'bake-bulk', CAPTURE_PATH, {
  arrange: (page, t) => press(page, t('journal.photos.take')),
});
defineSheet('unavailable', 'bake-mixing', CAPTURE_PATH);
defineSheet('perfect', 'dough-perfect', CHECK_PATH, { height: 1150 });
defineSheet('under', 'dough-under', CHECK_PATH);
defineSheet('over', 'dough-over', CHECK_PATH);
defineRetry('analysing', 'Stand-in: timeout', 'doughCheck.analysing');
defineRetry('offline', 'Offline', 'doughCheck.offline');
defineRetry('too-dark', 'Stand-in: tooDark', 'doughCheck.failed');
defineScreenshot('dough-check-history', {
  scenario: 'pro,dough-perfect',
  path: '/bakes/sample-bake',
  height: 1250,
});
