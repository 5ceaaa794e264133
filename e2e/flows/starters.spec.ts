import { expect, test, type Locator, type Page } from '@playwright/test';

import { openPreview, press } from '../support/preview';

const DETAIL = { path: '/starters/sample-juniper', scenario: 'starter-at-peak' };

test.use({ viewport: { width: 390, height: 1100 }, locale: 'en-GB' });

async function dragLeft(page: Page, target: Locator, distance: number) {
  const { x, y, width, height } = await target.boundingBox();
  const startX = x + width - 20;
  await page.mouse.move(startX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(startX - distance, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

test('a swipe deletes a feeding after confirmation', async ({ page }) => {
  await openPreview(page, DETAIL);
  const row = page.getByRole('button', { name: /^Yesterday/ });

  await dragLeft(page, row, 140);
  await press(page, 'Delete');

  await expect(page.getByText('Feeding deleted')).toBeVisible();
  await expect(row).toHaveCount(0);
});

test('a tap edits a feeding after its deletion was cancelled', async ({ page }) => {
  await openPreview(page, DETAIL);
  const row = page.getByRole('button', { name: /^Yesterday/ });
  await dragLeft(page, row, 140);
  await press(page, 'Cancel');

  await row.click();

  await expect(page.getByRole('heading', { name: 'Edit feeding' })).toBeVisible();
});

test('a drag on the chart reads out an earlier peak', async ({ page }) => {
  await openPreview(page, DETAIL);
  const chart = page.getByRole('slider');

  await dragLeft(page, chart, 290);

  await expect(chart).toHaveAttribute('aria-valuetext', /^11 Dec/);
});

test('the list loads older feedings as it scrolls', async ({ page }) => {
  await openPreview(page, DETAIL);
  await page.mouse.move(195, 800);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('button', { name: /^12 Oct/ })).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('the bubbles in the jar rise', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openPreview(page, DETAIL);
  const bubble = page.locator('circle[cx="77"]').filter({ visible: true }).last();
  const initialY = await bubble.getAttribute('cy');

  await expect(bubble).not.toHaveAttribute('cy', initialY);
});
