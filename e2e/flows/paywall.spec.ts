import { expect, test } from '@playwright/test';

import { openPreview, press } from '../support/preview';

test('a subscription survives a restart', async ({ page }) => {
  await openPreview(page, { path: '/settings' });
  await press(page, 'See Ovenward Pro');
  await press(page, 'Subscribe');
  await press(page, 'Done');

  await page.reload();

  await expect(page.getByRole('button', { name: /^You have Pro/ })).toBeVisible();
});
