import { listBakes } from '@test/storedRecords';
import { screen } from 'expo-router/testing-library';

import { updateSettings } from '@/db/settingsRepository';

import { fillField, press, renderApp } from '../renderApp';
import { createTestServices } from '../testServices';

test('acceptance check 2: the schedule follows the formula', async () => {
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

describe('in imperial units and °F', () => {
  async function openImperialPlan() {
    const services = createTestServices();
    updateSettings(services.database, { units: 'imperial', tempScale: 'fahrenheit' });
    return renderApp(services, '/plan?recipeId=country-loaf');
  }

  test('acceptance check 4: Plan shows 500 g as 17.6 oz and 24 °C as 75 °F', async () => {
    await openImperialPlan();

    expect(screen.getByLabelText('Flour')).toHaveDisplayValue('17.6');
    expect(screen.getByText('17.6 oz')).toBeVisible();
    expect(screen.getByLabelText('Room')).toHaveDisplayValue('75');
    expect(screen.getByText('Use water at 75 °F')).toBeVisible();
  });

  test('stores unedited values exactly', async () => {
    const { database } = await openImperialPlan();
    await press('Start');

    expect(listBakes(database)).toMatchObject([{ roomTempC: 24, recipe: { flourG: 500 } }]);
  });

  test('gives the allowed range in °F', async () => {
    await openImperialPlan();
    await fillField('Room', '24');

    expect(screen.getByText('Enter 50 °F to 95 °F')).toBeVisible();
  });
});
