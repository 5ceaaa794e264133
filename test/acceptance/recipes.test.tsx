import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { countUserRecipes } from '@/db/recipeRepository';

import { addRecipes } from '../fixtures/recipes';
import { fillField, press, renderApp } from '../renderApp';
import { createTestServices } from '../testServices';

async function renderWithRecipes(recipeCount, url) {
  const services = createTestServices();
  addRecipes(services.database, recipeCount);
  return renderApp(services, url);
}

test('acceptance check 1: Curated lists 50 or more recipes on first launch', async () => {
  await renderApp(createTestServices(), '/recipes');

  expect(screen.getByText('60 recipes')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Country loaf' })).toBeOnTheScreen();
});

test('acceptance check 1: Mine has no recipes on first launch', async () => {
  await renderApp(createTestServices(), '/recipes');

  await press('Mine · 0 of 5', 'radio');

  expect(screen.getByRole('heading', { name: 'No recipes here yet' })).toBeOnTheScreen();
});

test('acceptance check 4: 500 g reads 17.6 oz and a 24 °C step reads 75 °F', async () => {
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

test('acceptance check 6: a sixth recipe opens the paywall and is not added', async () => {
  const { database } = await renderWithRecipes(5, '/recipes');

  await press('Add a recipe');
  await fillField('Title', 'Sixth loaf');
  await press('Save recipe');

  expect(screen.getByRole('heading', { name: 'Ovenward Pro' })).toBeOnTheScreen();
  expect(countUserRecipes(database)).toBe(5);
});

test('acceptance check 8: hydration 120 shows an inline error and saves nothing', async () => {
  const { database } = await renderApp(createTestServices(), '/edit-recipe');

  await fillField('Title', 'Very wet loaf');
  await fillField('Hydration', '120');
  await press('Save recipe');

  expect(screen.getByRole('alert', { name: 'Enter 50% to 100%' })).toBeOnTheScreen();
  expect(countUserRecipes(database)).toBe(0);
});
