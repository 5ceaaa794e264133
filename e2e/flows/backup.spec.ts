import { expect, test } from '@playwright/test';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { downloadFile, pickFile } from '../support/files';
import { navigate, openPreview, press } from '../support/preview';

test('a backup brings the journal and its photos back after Delete all data', async ({ page }) => {
  await openPreview(page, { path: '/settings', scenario: 'sample' });
  const backup = await downloadFile(page, /^Back up with photos/);
  await press(page, 'Delete all data');
  await press(page, 'Delete everything');
  await expect(page.getByText('All data deleted')).toBeVisible();

  await pickFile(page, /^Import a file/, backup);
  await press(page, 'Import');

  await expect(page.getByText('Import complete')).toBeVisible();
  await navigate(page, '/journal/sample-log-1');
  await expect(page.getByText('Cut after two hours')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]').last()).toBeVisible();
  await expect(page.getByText('Photo missing')).toHaveCount(0);
});

test('a backup with an undecodable photo is imported', async ({ page }) => {
  await openPreview(page, { path: '/settings', scenario: 'sample' });
  const entries = unzipSync(await downloadFile(page, /^Back up with photos/));
  const photoPath = Object.keys(entries).find((path) => path.endsWith('.jpg'));
  const backup = zipSync({ ...entries, [photoPath]: strToU8('not a JPEG') });
  await openPreview(page, { path: '/settings' });

  await pickFile(page, /^Import a file/, Buffer.from(backup));
  await press(page, 'Import');

  await expect(page.getByText('Import complete')).toBeVisible();
});
