import { expect, test, type Page } from '@playwright/test';

import { openPreview, press } from '../support/preview';

async function createPng(page: Page, width: number, height: number) {
  const dataUri = await page.evaluate(
    (size) => Object.assign(document.createElement('canvas'), size).toDataURL(),
    { width, height },
  );
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

test('a logged photo is resized and survives a reload', async ({ page }) => {
  await openPreview(page, { path: '/journal' });
  await press(page, 'Log your first bake');
  await page.getByLabel('Title').fill('Miche');
  const buffer = await createPng(page, 3000, 1500);
  page.once('filechooser', (chooser) =>
    chooser.setFiles({ name: 'loaf.png', mimeType: 'image/png', buffer }),
  );
  await press(page, 'From library');
  await page.getByLabel('Caption 1').fill('The ear');
  await press(page, 'Save to journal');
  await press(page, /^Miche, Jan 9/);
  // The preview writes its database to IndexedDB shortly after a change.
  await page.waitForTimeout(500);

  await page.reload();
  await press(page, 'View photo 1 The ear');

  await expect(page.getByRole('img', { name: 'The ear' })).toHaveJSProperty('naturalWidth', 2048);
});

test('a double tap zooms a photo', async ({ page }) => {
  await openPreview(page, { path: '/journal/sample-log-1', scenario: 'journal' });
  await press(page, /^View photo 1/);
  const photo = page.getByRole('img', { name: 'Cut after two hours' });
  const getWidth = async () => (await photo.boundingBox()).width;
  const initialWidth = await getWidth();

  await photo.dblclick({ delay: 30 });

  await expect.poll(getWidth).toBeCloseTo(initialWidth * 2.5, 0);
});

test('scrolling loads older entries', async ({ page }) => {
  await openPreview(page, { path: '/journal', scenario: 'journal-1000' });
  await page.getByRole('button', { name: /^Loaf 1000,/ }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(page.getByRole('heading', { name: 'June 2026' })).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [50] });
});
