import { expect, test } from '@playwright/test';

import { openPreview } from '../support/preview';

test('a stepper stays in position when its change brings up alternatives', async ({ page }) => {
  // The shape falls into sleep hours once the room is a few degrees cooler.
  await openPreview(page, { path: '/plan', now: '2027-01-09T16:00' });
  const decreaseRoom = page.getByRole('button', { name: 'Decrease Room' });
  // A trial click waits for the sheet to stop moving.
  await decreaseRoom.click({ trial: true });
  const { y: expectedY } = await decreaseRoom.boundingBox();

  await decreaseRoom.click({ clickCount: 4 });
  await page.getByText('Use', { exact: true }).first().waitFor();

  await expect
    .poll(async () => Math.abs((await decreaseRoom.boundingBox()).y - expectedY))
    .toBeLessThan(1);
});
