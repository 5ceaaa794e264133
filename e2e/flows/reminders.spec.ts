import { expect, test } from '@playwright/test';

import { openPreview, runDevCommand } from '../support/preview';

// The notification panel shows beside the app in a wide window.
test.use({ viewport: { width: 1100, height: 900 } });

test.beforeEach(async ({ page }) => {
  await openPreview(page, { scenario: 'bake-retard' });
  await page.waitForFunction(() => window.preview.services.reminders.listPending().length > 0);
  await runDevCommand(page, 'Jump to the next reminder');
});

test('a reminder fires and opens its bake', async ({ page }) => {
  const reminder = page.getByRole('group', { name: /^Preheat/ });
  await reminder.getByRole('button', { name: 'Open' }).click();
  await expect(page).toHaveURL(/\/bakes\/sample-bake$/);
});

test('a delayed reminder fires again', async ({ page }) => {
  const reminder = page.getByRole('group', { name: /^Preheat/ });
  await reminder.getByRole('button', { name: 'Delay 30 min' }).click();
  await expect(reminder).toBeHidden();
  await runDevCommand(page, 'Jump to the next reminder');
  await expect(reminder).toBeVisible();
});
