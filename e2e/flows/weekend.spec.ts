import { expect, test, type Page } from '@playwright/test';

import { openPreview, press, setClock } from '../support/preview';

test.use({ locale: 'en-GB', reducedMotion: 'reduce' });

// The assertions read lasting state and no toast, so they do not depend on the machine's speed.
function expectText(page: Page, text: string | RegExp) {
  return expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
}

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

async function markDoneOnTime(page: Page) {
  await press(page, 'Mark done');
  await press(page, 'On time');
}

test('a baker runs two doughs through a weekend', async ({ page }) => {
  test.slow();
  // With the browser's date frozen, the app's clock moves only through `setClock`.
  await page.clock.setFixedTime('2027-01-08T20:00+01:00');
  await openPreview(page, { scenario: 'starter-past-peak', now: '2027-01-08T20:00' });

  await test.step('feed the starter on Friday', async () => {
    await press(page, 'Feed Juniper');
    await expectText(page, /^Rising · fed/);
  });

  await test.step('plan a loaf for Sunday at 09:00', async () => {
    await press(page, 'Plan a bake');
    await press(page, 'Normal', 'radio');
    await press(page, 'Finish at', 'radio');
    await press(page, /^Out of the oven/);
    await page.getByLabel('Date and time').fill('2027-01-10T09:00');
    await press(page, 'Done');
    await expectText(page, 'Start Sat 13:10');
    await press(page, 'Feed for this bake', 'switch');
    await expectText(page, /^Feed Juniper Sat/);
    await press(page, 'Start');
    await expectText(page, /^Ready Sun 09:00$/);
    await press(page, 'Back');
  });

  await test.step('feed it for the loaf on Saturday', async () => {
    await setClock(page, '2027-01-09T10:00');
    await press(page, 'Mark fed');
    await expect(page.getByRole('timer', { name: '3 h 10 min until mixing' })).toBeVisible();
  });

  await test.step('start a focaccia beside the loaf', async () => {
    await press(page, 'Plan a bake');
    await press(page, /^Recipe: Sourdough loaf/);
    await getField(page, 'Search recipes or ingredients').fill('same-day foc');
    await press(page, /^Same-day focaccia/);
    await press(page, 'Normal', 'radio');
    await expectText(page, 'Out of the oven Sat 17:50');
    await press(page, 'Start');
    await expectText(page, /^Ready Sat 17:50$/);
    await setClock(page, '2027-01-09T14:45');
    await markDoneOnTime(page);
    await press(page, 'Back');
    await expect(page.getByRole('button', { name: 'Delay 30 min' })).toHaveCount(2);
  });

  await test.step('warm the kitchen two hours into the loaf’s bulk', async () => {
    await setClock(page, '2027-01-09T16:10');
    await press(page, /^Sourdough loaf,/);
    await press(page, 'More actions');
    await press(page, /^The kitchen changed/);
    await getField(page, 'Room').fill('27');
    await press(page, 'Retime the bake');
    await expectText(page, /^Ready Sun 08:19$/);
    await press(page, 'Back');
  });

  await test.step('finish and log the focaccia', async () => {
    await setClock(page, '2027-01-09T17:30');
    await press(page, /^Same-day focaccia,/);
    await markDoneOnTime(page);
    await expectText(page, 'Mark done completes: Load the oven');
    await setClock(page, '2027-01-09T17:50');
    await press(page, 'Mark done');
    await press(page, 'Save to journal');
    await expectText(page, 'See journal entry');
    await press(page, 'Back');
  });

  await test.step('shape the loaf and oversleep', async () => {
    await setClock(page, '2027-01-09T19:00');
    await markDoneOnTime(page);
    await expectText(page, 'Mark done completes: Into the fridge');
    await setClock(page, '2027-01-10T08:49');
    await expect(page.getByRole('timer', { name: '2 h overdue' })).toBeVisible();
    await press(page, 'Start now');
    await expect(page.getByRole('timer', { name: '45 min 0 s until baking' })).toBeVisible();
  });

  await test.step('finish and log the loaf', async () => {
    await setClock(page, '2027-01-10T10:19');
    await press(page, 'Mark done');
    await getField(page, 'Tasting notes').fill('Set two alarms.');
    await press(page, 'Save to journal');
    await expectText(page, 'No bake running');
  });

  await test.step('bake it again', async () => {
    await press(page, 'Journal', 'tab');
    await expectText(page, 'Same-day focaccia');
    await press(page, /^Sourdough loaf,/);
    await press(page, 'Bake again');
    await expect(getField(page, 'Room')).toHaveValue('27');
    await expectText(page, 'Set two alarms.');
    await press(page, 'Start');
    await expectText(page, 'Mark done completes: Mix');
  });
});
