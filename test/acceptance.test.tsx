import { router } from 'expo-router';
import { act, getDefaultNormalizer, screen } from 'expo-router/testing-library';

import { saveBakeLog } from '@/db/bakeLogRepository';
import { countUserRecipes } from '@/db/recipeRepository';
import { updateSettings } from '@/db/settingsRepository';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { waitForReconciliation } from '@/root/reconciliation';
import { getIsPro } from '@/state/entitlementStore';

import { buildBakeLog } from './fixtures/bakeLogs';
import { buildBake, getSaturdayAt } from './fixtures/bakes';
import { addRecipes } from './fixtures/recipes';
import { insertStarter } from './fixtures/starters';
import { listChecks, openDoughCheck, submitPhoto } from './openDoughCheck';
import { fillField, press, renderApp } from './renderApp';
import { renderWithBakes } from './renderWithBakes';
import { listBakes } from './storedRecords';
import { createTestServices } from './testServices';

async function renderWithRecipes(recipeCount, url) {
  const services = createTestServices();
  addRecipes(services.database, recipeCount);
  return renderApp(services, url);
}

describe('acceptance check 1: first launch', () => {
  it('shows the empty state on Today', async () => {
    await renderApp();

    expect(screen.getByRole('heading', { name: 'No bake running' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Plan a bake' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Browse recipes' })).toBeOnTheScreen();
  });

  it('shows the empty state on Starters', async () => {
    await renderApp(createTestServices(), '/starters');

    expect(screen.getByText('No starters yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add a starter' })).toBeOnTheScreen();
  });

  it('lists no recipe in Mine', async () => {
    await renderApp(createTestServices(), '/recipes');

    await press('Mine · 0 of 5', 'radio');

    expect(screen.getByRole('heading', { name: 'No recipes here yet' })).toBeOnTheScreen();
  });

  it('lists 50 or more recipes in Curated', async () => {
    await renderApp(createTestServices(), '/recipes');

    expect(screen.getByText('60 recipes')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Country loaf' })).toBeOnTheScreen();
  });
});

it('acceptance check 2: the schedule follows the formula', async () => {
  await renderApp();
  await press('Plan a bake');
  await fillField('Room', '24');
  await fillField('Starter', '20');
  await press('Normal', 'radio');

  expect(screen.getByText('5 h 0 min')).toBeVisible();
  expect(screen.getByLabelText('Bulk fermentation, 14:10, 5 h')).toBeVisible();
  expect(screen.getAllByLabelText(/^Fold \d of/).map(({ props }) => props['aria-label'])).toEqual([
    'Fold 1 of 4, 14:40',
    'Fold 2 of 4, 15:10',
    'Fold 3 of 4, 15:40',
    'Fold 4 of 4, 16:10',
  ]);
});

describe('acceptance check 3: Delay at step 3', () => {
  const delayMs = 30 * MINUTE_MS;
  const now = getSaturdayAt('14:30');
  const bake = buildBake({}, now);
  const selectSteps = ({ steps }, state) => steps.filter((step) => step.state === state);

  it('moves all pending steps 30 minutes later', async () => {
    const { getStoredBake } = await renderWithBakes([bake], now);

    await press('Delay 30 min');

    expect(selectSteps(getStoredBake(), 'pending').map(({ startAt }) => startAt)).toEqual(
      selectSteps(bake, 'pending').map(({ startAt }) => startAt + delayMs),
    );
  });

  it('moves their notifications 30 minutes later', async () => {
    const { services } = await renderWithBakes([bake], now);
    const listReminderTimes = async () => {
      await waitForReconciliation();
      return services.reminders
        .listPending()
        .map(({ at }) => at)
        .sort((first, second) => first - second);
    };
    const originalTimes = await listReminderTimes();

    await press('Delay 30 min');

    expect(originalTimes).toHaveLength(9);
    expect(await listReminderTimes()).toEqual(originalTimes.map((at) => at + delayMs));
  });

  it('leaves the done steps unchanged', async () => {
    const { getStoredBake } = await renderWithBakes([bake], now);

    await press('Delay 30 min');

    expect(selectSteps(getStoredBake(), 'done')).toEqual(bake.steps.slice(0, 2));
  });
});

describe('acceptance check 4: imperial units and °F', () => {
  it('shows 500 g of a recipe as 17.6 oz, and a 24 °C step as 75 °F', async () => {
    await renderWithRecipes(1, '/recipes/recipe-1');
    expect(screen.getByText('500 g')).toBeOnTheScreen();
    expect(screen.getByText('24 °C · 4 sets of folds')).toBeOnTheScreen();

    act(() => router.navigate('/settings'));
    await press('Ounces', 'radio');
    await press('°F', 'radio');
    await press('Back');

    expect(screen.getByText('17.6 oz')).toBeOnTheScreen();
    expect(screen.getByText('75 °F · 4 sets of folds')).toBeOnTheScreen();
  });

  describe('on Plan', () => {
    async function openImperialPlan() {
      const services = createTestServices();
      updateSettings(services.database, { units: 'imperial', tempScale: 'fahrenheit' });
      return renderApp(services, '/plan?recipeId=country-loaf');
    }

    it('shows 500 g as 17.6 oz and 24 °C as 75 °F', async () => {
      await openImperialPlan();

      expect(screen.getByLabelText('Flour')).toHaveDisplayValue('17.6');
      expect(screen.getByText('17.6 oz')).toBeVisible();
      expect(screen.getByLabelText('Room')).toHaveDisplayValue('75');
      expect(screen.getByText('Use water at 75 °F')).toBeVisible();
    });

    it('stores unedited values exactly', async () => {
      const { database } = await openImperialPlan();
      await press('Start');

      expect(listBakes(database)).toMatchObject([{ roomTempC: 24, recipe: { flourG: 500 } }]);
    });

    it('gives the allowed range in °F', async () => {
      await openImperialPlan();
      await fillField('Room', '24');

      expect(screen.getByText('Enter 50 °F to 95 °F')).toBeVisible();
    });
  });
});

it('acceptance check 5: deleting a feeding updates the starter', async () => {
  const services = createTestServices();
  insertStarter(services.database, {}, [
    { fedAt: getSaturdayAt('08:10'), riseRatio: 2 },
    { fedAt: getSaturdayAt('08:10') - DAY_MS, riseRatio: 1.2 },
  ]);
  await renderApp(services, '/starters/starter-1');
  expect(screen.getByRole('img', { name: /^Health score 80 / })).toBeOnTheScreen();

  await press(/^Yesterday 08:10/);
  await press('Delete feeding');
  await press('Delete');

  expect(screen.getAllByRole('button', { name: /1:2:2/ })).toHaveLength(1);
  expect(screen.getByRole('img', { name: /^Health score 100 / })).toBeOnTheScreen();
});

it('acceptance check 6: a sixth recipe opens the paywall and is not added', async () => {
  const { database } = await renderWithRecipes(5, '/recipes');

  await press('Add a recipe');
  await fillField('Title', 'Sixth loaf');
  await press('Save recipe');

  expect(screen.getByRole('heading', { name: 'Ovenward Pro' })).toBeOnTheScreen();
  expect(countUserRecipes(database)).toBe(5);
});

it('acceptance check 7: the starter limit opens the paywall', async () => {
  const services = createTestServices();
  insertStarter(services.database);
  await renderApp(services, '/starters');

  await press('Add');

  expect(screen.getByRole('heading', { name: 'Ovenward Pro' })).toBeOnTheScreen();
});

it('acceptance check 8: hydration 120 shows an inline error and saves nothing', async () => {
  const { database } = await renderApp(createTestServices(), '/edit-recipe');

  await fillField('Title', 'Very wet loaf');
  await fillField('Hydration', '120');
  await press('Save recipe');

  expect(screen.getByRole('alert', { name: 'Enter 50% to 100%' })).toBeOnTheScreen();
  expect(countUserRecipes(database)).toBe(0);
});

it('acceptance check 9: a dough check shows a verdict and stores it on the bake', async () => {
  const services = await openDoughCheck();

  await submitPhoto();

  expect(screen.getByRole('heading', { name: 'Perfect' })).toBeOnTheScreen();
  expect(listChecks(services)).toMatchObject([{ result: { verdict: 'perfect' } }]);
});

it('acceptance check 10: an offline dough check keeps the photo and sends no request', async () => {
  const services = await openDoughCheck();
  services.network.isConnected = false;

  await submitPhoto();

  expect(screen.getByText('Needs connection; photo kept, retry later')).toBeOnTheScreen();
  expect(services.photoStorage.listFileNames()).toEqual([listChecks(services)[0].photoFileName]);
  expect(services.doughCheckClient.analyzePhoto).not.toHaveBeenCalled();
});

it('acceptance check 11: Compare shows the hydration and temperature differences', async () => {
  const december = buildBakeLog({
    id: 'december',
    title: 'December loaf',
    bakedAt: Date.parse('2026-12-12T09:00'),
    hydrationPct: 70,
    roomTempC: 21,
    crumbRating: 3,
  });
  const services = createTestServices();
  saveBakeLog(services.database, december);
  saveBakeLog(services.database, buildBakeLog({ crumbRating: 5 }));
  await renderApp(services, '/journal');

  await press('Compare');
  await press(/^Country loaf/, 'checkbox');
  await press(/^December loaf/, 'checkbox');
  await press('Compare');

  const normalizeText = getDefaultNormalizer();
  const values = screen
    .getAllByText(/^\+?\d+(%| °C)$/)
    .map(({ props }) => normalizeText(props.children));
  expect(values).toEqual(['+5%', '70%', '75%', '+3 °C', '21 °C', '24 °C']);
  expect(
    screen.getByText('A warmer kitchen and more water. Crumb went from 3 to 5.'),
  ).toBeVisible();
});

describe('acceptance check 12: Restore after a reinstall', () => {
  async function launchReinstall() {
    const services = createTestServices();
    services.billing.hasPriorPurchase = true;
    await renderApp(services, '/settings');
    expect(getIsPro()).toBe(false);
  }

  it('unlocks Pro from Settings', async () => {
    await launchReinstall();

    await press('Restore purchase');

    expect(getIsPro()).toBe(true);
    expect(screen.getByRole('button', { name: /^Priority support/ })).toBeOnTheScreen();
  });

  it('unlocks Pro from the paywall', async () => {
    await launchReinstall();
    await press('See Ovenward Pro');

    await press('Restore');

    expect(getIsPro()).toBe(true);
    expect(screen.getByRole('heading', { name: 'Welcome to Pro' })).toBeOnTheScreen();
  });
});
