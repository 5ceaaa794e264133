import { exportBackup, exportJson, readAllData, storeSnapshot } from '@test/fixtures/backup';
import { buildBake } from '@test/fixtures/bakes';
import { addRecipes, buildRecipe } from '@test/fixtures/recipes';
import { buildStarter } from '@test/fixtures/starters';
import { press, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';
import { screen } from 'expo-router/testing-library';

import { saveBake } from '@/db/bakeRepository';
import { listUserRecipes, saveRecipe } from '@/db/recipeRepository';
import { listStarters, saveStarter } from '@/db/starterRepository';
import { serializeRecipeFile } from '@/domain/backup/recipeFile';
import { findCuratedRecipe } from '@/domain/recipes/curatedRecipes';

import { shareRecipeFile } from './shareRecipeFile';

const createSource = () => storeSnapshot(createTestServices());
const openSettings = (services = createTestServices()) => renderApp(services, '/settings');

async function importFile(services, content) {
  services.files.selectFile(content);
  await press(/^Import a file/);
}

describe('importing', () => {
  it('restores a backup after its preview', async () => {
    const source = createSource();
    const services = await openSettings();

    await importFile(services, await exportBackup(source));
    expect(screen.getByText(/^Saved Jan 9, 2027/)).toBeOnTheScreen();
    await press('Import');

    expect(screen.getByText('Import complete')).toBeOnTheScreen();
    expect(await readAllData(services)).toEqual(await readAllData(source));
  });

  it('writes nothing when the preview is closed', async () => {
    const services = await openSettings();

    await importFile(services, await exportBackup(createSource()));
    await press('Close');

    expect(listStarters(services.database)).toEqual([]);
  });

  it.each([
    ['Add only what’s new', 'Renamed'],
    ['Add and update', '老面'],
  ])('warns about a differing record, and after "%s" it is named %s', async (label, name) => {
    const services = createTestServices();
    saveStarter(services.database, buildStarter({ name: 'Renamed' }));
    await openSettings(services);

    await importFile(services, await exportJson(createSource()));
    expect(screen.getByText('1 item is different on this phone')).toBeOnTheScreen();
    await press(label);

    expect(listStarters(services.database)[0].name).toBe(name);
  });

  it('says when the file has nothing new', async () => {
    const services = await openSettings(createSource());

    await importFile(services, await exportJson(services));

    expect(screen.getByRole('heading', { name: 'Nothing new to import' })).toBeOnTheScreen();
  });

  it('rejects an invalid file with the reason and changes nothing', async () => {
    const json = await exportJson(createSource());
    const services = await openSettings();

    await importFile(services, json.replace('"crumbRating":4', '"crumbRating":9'));

    expect(
      screen.getByText(/Journal entry 1 \(“Country loaf”\): Crumb can be at most 5/),
    ).toBeOnTheScreen();
    expect(listStarters(services.database)).toEqual([]);
  });

  it('schedules the reminders of a restored bake', async () => {
    const source = createTestServices();
    saveBake(source.database, buildBake());
    const services = await openSettings();

    await importFile(services, await exportJson(source));
    await press('Import');

    expect(services.reminders.listPending().length).toBeGreaterThan(0);
  });
});

describe('a shared recipe', () => {
  it('imports back equal and opens', async () => {
    const sender = createTestServices();
    await shareRecipeFile(sender, buildRecipe());
    const services = await openSettings();

    await importFile(services, sender.files.output);
    await press('Add to Mine');

    expect(listUserRecipes(services.database)).toEqual([buildRecipe()]);
    expect(screen).toHavePathname('/recipes/recipe-1');
  });

  it('that is curated becomes the baker’s own, under a new id', async () => {
    const curated = findCuratedRecipe('en', 'country-loaf');
    const services = await openSettings();

    await importFile(services, serializeRecipeFile(curated));
    await press('Add to Mine');

    const [recipe] = listUserRecipes(services.database);
    expect(recipe).toMatchObject({ title: curated.title, method: curated.method, source: 'user' });
    expect(recipe.id).not.toBe('country-loaf');
  });

  it('is not added twice', async () => {
    const services = createTestServices();
    saveRecipe(services.database, buildRecipe({ id: 'own-copy' }));
    await openSettings(services);

    await importFile(services, serializeRecipeFile(buildRecipe()));

    expect(screen.getByText('You already have this recipe')).toBeOnTheScreen();
    expect(listUserRecipes(services.database)).toHaveLength(1);
  });

  it.each([
    ['Keep both', [70, 80]],
    ['Replace mine', [70]],
  ])('that is older than the baker’s says so, and "%s" leaves %j', async (label, hydrations) => {
    const services = createTestServices();
    saveRecipe(services.database, buildRecipe({ hydrationPct: 80 }));
    await openSettings(services);

    await importFile(
      services,
      serializeRecipeFile(buildRecipe({ hydrationPct: 70, updatedAt: 0 })),
    );
    expect(screen.getByText('Your version is newer')).toBeOnTheScreen();
    await press(label);

    expect(listUserRecipes(services.database).map((recipe) => recipe.hydrationPct)).toEqual(
      hydrations,
    );
  });

  it('opens the paywall at the free limit, and is saved after a purchase', async () => {
    const services = createTestServices();
    addRecipes(services.database, 5);
    await openSettings(services);

    await importFile(services, serializeRecipeFile(buildRecipe({ id: 'shared' })));
    await press('Add to Mine');
    expect(listUserRecipes(services.database)).toHaveLength(5);
    await press('Subscribe');

    expect(listUserRecipes(services.database)).toHaveLength(6);
  });
});
