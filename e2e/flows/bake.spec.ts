import { expect, test } from '@playwright/test';

import { openPreview, press, setClock } from '../support/preview';

test.use({ locale: 'en-GB' });

test('a baker plans a loaf, delays it, follows each step and finishes it', async ({ page }) => {
  const expectText = (text: string | RegExp) => expect(page.getByText(text).last()).toBeVisible();

  await openPreview(page, { now: '2027-01-09T13:10' });
  await press(page, 'Plan a bake');
  await press(page, 'Start');
  await expectText(/^Mix 500\sg flour and 375\sg water/);

  await setClock(page, '2027-01-09T14:12');
  await expectText(/^Add 100\sg starter and 10\sg salt/);
  await press(page, 'Mark done');
  await expectText('until fold 1 of 4');

  await setClock(page, '2027-01-09T19:12');
  await expectText('Mark done completes: Shape');
  await press(page, 'Delay 30 min');
  await expectText('Delayed 30 min. Ready Sun 09:30.');

  await setClock(page, '2027-01-09T20:05');
  await expect(page.getByRole('timer', { name: /overdue$/ })).toBeVisible();
  await press(page, 'Mark done');
  await press(page, 'On time');
  await expectText('Mark done completes: Into the fridge');

  await setClock(page, '2027-01-10T10:01');
  await expect(page.getByRole('timer', { name: /^2 h.* overdue$/ })).toBeVisible();
  await press(page, 'Start now');
  await expectText('until baking');

  await setClock(page, '2027-01-10T11:32');
  await expectText('Mark done finishes this bake');
  await press(page, 'Mark done');
  await expect(page).toHaveURL(/\/log-bake\?bakeId=/);
});
