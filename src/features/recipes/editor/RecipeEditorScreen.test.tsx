import { addRecipes, buildRecipe } from '@test/fixtures/recipes';
import { advanceTimers, fillField, press, renderApp } from '@test/renderApp';
import { createTestServices, TEST_NOW } from '@test/testServices';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { countUserRecipes, findUserRecipe, saveRecipe } from '@/db/recipeRepository';
import { updateSettings } from '@/db/settingsRepository';

/** Opens the editor above the detail screen of a recipe with the id `recipe-1`. */
async function renderEditor(overrides = {}, settings = {}) {
  const services = createTestServices();
  saveRecipe(services.database, buildRecipe(overrides));
  await renderApp(services, '/recipes/recipe-1');
  act(() => updateSettings(services.database, settings));
  await press('Edit');
  return services;
}

async function saveAndRead({ database }) {
  await press('Save recipe');
  return findUserRecipe(database, 'recipe-1');
}

async function renderNewRecipe(recipeCount = 0) {
  const services = createTestServices();
  addRecipes(services.database, recipeCount);
  await renderApp(services, '/recipes');
  await press('Add a recipe');
  await fillField('Title', 'Sunday loaf');
  return services;
}

it('shows a new recipe in Mine after saving', async () => {
  await renderNewRecipe();
  await press('Save recipe');
  expect(screen.getByRole('button', { name: 'Sunday loaf' })).toBeOnTheScreen();
});

it('saves once and closes only the editor on a double tap', async () => {
  const { database } = await renderNewRecipe();
  const button = screen.getByRole('button', { name: 'Save recipe' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTimers();
  expect(countUserRecipes(database)).toBe(1);
  expect(screen.getByRole('heading', { name: 'Recipes' })).toBeOnTheScreen();
});

it('saves every text, number and choice field', async () => {
  const services = await renderEditor();
  const textByLabel = {
    Title: ' Tray bake ',
    Description: 'For lunch',
    Flour: '600',
    Hydration: '80',
    Starter: '15',
    Salt: '2,2',
    Autolyse: '30',
    Folds: '2',
    'Room proof': '120',
    'Cold retard': '0',
    'Bake time': '25',
    Oven: '230',
    Makes: '2',
    'One step per line': 'Mix.\nBake.',
  };
  for (const [label, text] of Object.entries(textByLabel)) await fillField(label, text);
  await press('Focaccia', 'radio');
  await press('Medium', 'radio');
  await press(/^Shaped as/);
  await press('Pans', 'radio');

  expect(await saveAndRead(services)).toEqual(
    buildRecipe({
      title: 'Tray bake',
      description: 'For lunch',
      category: 'focaccia',
      difficulty: 'medium',
      appearance: { shape: 'slab', crust: 'golden', topping: 'herbs' },
      flourG: 600,
      hydrationPct: 80,
      starterPct: 15,
      saltPct: 2.2,
      autolyseMinutes: 30,
      foldSets: 2,
      proofMinutes: 120,
      retardHours: 0,
      bakeMinutes: 25,
      ovenTempC: 230,
      yieldCount: 2,
      yieldUnit: 'pan',
      method: 'Mix.\nBake.',
      updatedAt: TEST_NOW,
    }),
  );
});

it('changes no stored value when saving in ounces and Fahrenheit', async () => {
  const extras = [{ name: 'Seeds', grams: 33, placement: 'dough' }];
  const services = await renderEditor({ extras }, { units: 'imperial', tempScale: 'fahrenheit' });
  expect(await saveAndRead(services)).toEqual(buildRecipe({ extras, updatedAt: TEST_NOW }));
});

it('updates the weights while typing', async () => {
  await renderNewRecipe();
  await fillField('Hydration', '80');
  expect(screen.getByText('400 g')).toBeOnTheScreen();
});

it('requires a title', async () => {
  const services = await renderEditor();
  await fillField('Title', '  ');
  expect((await saveAndRead(services)).title).toBe('Weekend loaf');
  expect(screen.getByRole('alert', { name: 'Please fill this in' })).toBeOnTheScreen();
});

describe('flour blend', () => {
  const flours = [
    { type: 'bread', pct: 70 },
    { type: 'rye', pct: 20 },
    { type: 'spelt', pct: 10 },
  ];

  it('saves an added flour', async () => {
    const services = await renderEditor();
    await press('Add a flour');
    await press(/^Flour 2/);
    await press('Rye flour', 'radio');
    expect((await saveAndRead(services)).flours).toEqual([
      { type: 'bread', pct: 90 },
      { type: 'rye', pct: 10 },
    ]);
  });

  it('keeps the total at 100% when a flour is removed', async () => {
    const services = await renderEditor({ flours });
    await press('Remove flour 2');
    expect((await saveAndRead(services)).flours).toEqual([
      { type: 'bread', pct: 90 },
      { type: 'spelt', pct: 10 },
    ]);
  });

  it('saves a single flour after the others are removed', async () => {
    const services = await renderEditor({ flours });
    await press('Remove flour 1');
    await press('Remove flour 2');
    expect((await saveAndRead(services)).flours).toEqual([{ type: 'rye', pct: 100 }]);
  });

  it('rejects shares that do not sum to 100%', async () => {
    const services = await renderEditor({ flours });
    await fillField('Share 2', '35');
    expect((await saveAndRead(services)).flours).toEqual(flours);
    expect(screen.getByRole('alert', { name: /^These add up to 115%/ })).toBeOnTheScreen();
  });
});

describe('extras', () => {
  it('saves an added topping', async () => {
    const services = await renderEditor();
    await press('Add an extra');
    await fillField('Extra 1', 'Sesame');
    await fillField('Weight 1', '20');
    await press('On top', 'radio');
    expect((await saveAndRead(services)).extras).toEqual([
      { name: 'Sesame', grams: 20, placement: 'topping' },
    ]);
  });

  it('rejects an extra without a weight', async () => {
    const services = await renderEditor();
    await press('Add an extra');
    await fillField('Extra 1', 'Sesame');
    expect((await saveAndRead(services)).extras).toEqual([]);
    expect(screen.getByRole('alert', { name: 'Enter 0.1 g to 5,000 g' })).toBeOnTheScreen();
  });

  it('removes only the chosen extra', async () => {
    const honey = { name: 'Honey', grams: 25, placement: 'dough' };
    const oats = { name: 'Oats', grams: 15, placement: 'topping' };
    const services = await renderEditor({ extras: [honey, oats] });
    await press('Remove extra 1');
    expect((await saveAndRead(services)).extras).toEqual([oats]);
  });
});

it('saves the chosen illustration', async () => {
  const services = await renderEditor();
  await press(/^Change picture/);
  await press('Plait', 'radio');
  await press('Topping', 'radio');
  await press('Oats', 'radio');
  await press('Done');
  expect((await saveAndRead(services)).appearance).toEqual({
    shape: 'braid',
    crust: 'amber',
    topping: 'oats',
  });
});

it('asks before discarding changes', async () => {
  await renderNewRecipe();
  await press('Close');
  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

it('keeps the typed recipe when the paywall is declined', async () => {
  await renderNewRecipe(5);
  await press('Save recipe');
  await press('Close');
  expect(screen.getByDisplayValue('Sunday loaf')).toBeOnTheScreen();
});

it('completes the save after a purchase', async () => {
  const { database } = await renderNewRecipe(5);
  await press('Save recipe');
  await press('Subscribe');
  expect(countUserRecipes(database)).toBe(6);
  expect(screen.getByRole('button', { name: 'Sunday loaf' })).toBeOnTheScreen();
});

it('keeps the typed recipe and reports a failed write', async () => {
  const { database } = await renderNewRecipe();
  const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  database.orm.run('PRAGMA query_only = ON');
  await press('Save recipe');
  expect(logError).toHaveBeenCalledTimes(1);
  expect(screen.getByText(/^That didn’t work/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Sunday loaf')).toBeOnTheScreen();
});

it('does not edit a curated recipe', async () => {
  await renderApp(createTestServices(), '/edit-recipe?recipeId=country-loaf');
  expect(screen.queryByRole('button', { name: 'Save recipe' })).toBeNull();
});
