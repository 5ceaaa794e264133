import { grantPro } from '@test/fixtures/entitlement';
import { addRecipes } from '@test/fixtures/recipes';
import { advanceTimers, fillField, press, renderApp } from '@test/renderApp';
import { listBakes } from '@test/storedRecords';
import { createTestServices } from '@test/testServices';
import { fireEvent, screen } from '@testing-library/react-native';

import { countUserRecipes, listUserRecipes } from '@/db/recipeRepository';

const SEARCH_LABEL = 'Search recipes or ingredients';

function renderWithRecipes(recipeCount, url, services = createTestServices()) {
  addRecipes(services.database, recipeCount);
  return renderApp(services, url);
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

describe('list', () => {
  it('narrows to the recipes that match the query', async () => {
    await renderWithRecipes(0, '/recipes');
    await fillField(SEARCH_LABEL, 'jalapeno');
    expect(queryButton('Cheddar and jalapeño loaf')).toBeOnTheScreen();
    expect(queryButton('Country loaf')).toBeNull();
  });

  it('narrows to a category', async () => {
    await renderWithRecipes(0, '/recipes');
    await press('Rye', 'radio');
    expect(screen.getByText('12 recipes')).toBeOnTheScreen();
  });

  it('clears a filter that matches nothing', async () => {
    await renderWithRecipes(0, '/recipes');
    await fillField(SEARCH_LABEL, 'croissant');
    await press('Show all recipes');
    expect(screen.getByText('60 recipes')).toBeOnTheScreen();
  });

  it('offers the matches in the other collection', async () => {
    await renderWithRecipes(2, '/recipes');
    await fillField(SEARCH_LABEL, 'recipe 2');
    await press('Show 1 match in Mine');
    expect(queryButton('Recipe 2')).toBeOnTheScreen();
  });

  it('opens on Curated without parsing the rows of Mine', async () => {
    const services = createTestServices();
    addRecipes(services.database, 2);
    services.database.orm.run("UPDATE recipes SET category = 'invalid'");
    await renderApp(services, '/recipes');
    expect(screen.getByRole('radio', { name: 'Mine · 2 of 5' })).toBeOnTheScreen();
  });

  it('shows no limit with Pro', async () => {
    await renderWithRecipes(6, '/recipes', grantPro(createTestServices()));
    await press('Mine · 6', 'radio');
    expect(queryButton('See Pro')).toBeNull();
  });

  it('opens the file picker to import', async () => {
    const { files } = await renderWithRecipes(0, '/recipes');
    await press(/^Mine/, 'radio');
    await press('Import a recipe file');
    expect(files.pickFile).toHaveBeenCalledTimes(1);
  });

  it('suggests two first bakes on an empty Today', async () => {
    await renderWithRecipes(0, '/');
    expect(queryButton('Country loaf')).toBeOnTheScreen();
    expect(queryButton('Same-day focaccia')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it('scales the weights and the yield', async () => {
    await renderWithRecipes(1, '/recipes/recipe-1');
    await press('2×', 'radio');
    expect(screen.getByText('750 g')).toBeOnTheScreen();
    expect(screen.getByText('2 loaves')).toBeOnTheScreen();
  });

  it('starts a bake of the scaled recipe in two taps', async () => {
    const { database } = await renderWithRecipes(0, '/recipes/country-loaf');
    await fillField('Total flour', '800');
    await press('Start bake');
    await press('Start');
    expect(listBakes(database)).toMatchObject([
      { recipeId: 'country-loaf', status: 'active', recipe: { flourG: 800 } },
    ]);
  });

  it('does not open a plan for a flour weight out of range', async () => {
    await renderWithRecipes(1, '/recipes/recipe-1');
    await fillField('Total flour', '9');
    await press('Start bake');
    expect(screen.getByRole('alert', { name: 'Enter 50 g to 5,000 g' })).toBeOnTheScreen();
    expect(queryButton('Start')).toBeNull();
  });

  it('offers neither Edit nor Delete for a curated recipe', async () => {
    await renderWithRecipes(0, '/recipes/country-loaf');
    expect(queryButton('Edit')).toBeNull();
    expect(queryButton('More actions')).toBeNull();
  });

  it('shows the editable copy after saving a curated recipe', async () => {
    const { database } = await renderWithRecipes(0, '/recipes/country-loaf');
    await press('Save to Mine');
    expect(listUserRecipes(database)).toMatchObject([{ title: 'Country loaf', source: 'user' }]);
    expect(queryButton('Edit')).toBeOnTheScreen();
  });

  it('saves one copy on a double tap', async () => {
    const { database } = await renderWithRecipes(0, '/recipes/country-loaf');
    const button = queryButton('Save to Mine');
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTimers();
    expect(countUserRecipes(database)).toBe(1);
  });

  it('opens the paywall for a copy at the free limit', async () => {
    await renderWithRecipes(5, '/recipes/country-loaf');
    await press('Save to Mine');
    expect(screen.getByRole('heading', { name: 'Ovenward Pro' })).toBeOnTheScreen();
  });

  it('marks a duplicate in its title', async () => {
    await renderWithRecipes(1, '/recipes/recipe-1');
    await press('More actions');
    await press('Duplicate');
    expect(screen.getByRole('heading', { name: 'Recipe 1 (copy)' })).toBeOnTheScreen();
  });

  it('adds a recipe when a duplicate is duplicated', async () => {
    const { database } = await renderWithRecipes(1, '/recipes/recipe-1');
    await press('More actions');
    await press('Duplicate');
    await press('More actions');
    await press('Duplicate');
    expect(countUserRecipes(database)).toBe(3);
  });

  it('restores a deleted recipe on Undo', async () => {
    const { database } = await renderWithRecipes(1, '/recipes/recipe-1');
    const expectedRecipes = listUserRecipes(database);
    await press('More actions');
    await press('Delete');
    expect(countUserRecipes(database)).toBe(0);
    await press('Undo');
    expect(listUserRecipes(database)).toEqual(expectedRecipes);
  });

  it('shares the scaled weights as text', async () => {
    const { sharing } = await renderWithRecipes(1, '/recipes/recipe-1');
    await press('0.5×', 'radio');
    await press('Share');
    await press(/^Share as text/);
    expect(sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('Bread flour: 250 g'));
  });

  it('shares a JSON file', async () => {
    const { sharing } = await renderWithRecipes(1, '/recipes/recipe-1');
    await press('Share');
    await press(/^Share as a file/);
    expect(sharing.shareFile.mock.calls[0][0].name).toMatch(/\.json$/);
  });

  it('explains an unknown id', async () => {
    await renderWithRecipes(0, '/recipes/unknown');
    expect(screen.getByRole('heading', { name: 'This recipe is gone' })).toBeOnTheScreen();
  });
});
