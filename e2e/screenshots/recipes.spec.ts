import { navigate, press } from '../support/preview';
import { defineScreenshot } from '../support/screenshots';

const path = '/recipes';

const showUserRecipes = (page, t) =>
  page.getByRole('radio', { name: t('recipes.list.mine') }).click();
const search = (page, t, query) =>
  page.getByRole('textbox', { name: t('recipes.list.search') }).fill(query);

defineScreenshot('recipes-curated', { path, scenario: 'own-recipes' });
defineScreenshot('recipes-mine-empty', { path, arrange: showUserRecipes });
defineScreenshot('recipes-mine-limit', {
  path,
  scenario: 'recipe-limit',
  height: 1300,
  arrange: showUserRecipes,
});
defineScreenshot('recipes-no-match', { path, arrange: (page, t) => search(page, t, 'croissant') });

defineScreenshot('recipe-detail', { path: '/recipes/focaccia-barese' });
defineScreenshot('recipe-detail-whole', {
  path: '/recipes/sample-longan-walnut-loaf',
  scenario: 'own-recipes',
  height: 2300,
});
defineScreenshot('recipe-detail-long', {
  path: '/recipes/sample-long',
  scenario: 'long-recipe',
  height: 2000,
});
defineScreenshot('recipe-missing', { path: '/recipes/unknown' });

defineScreenshot('recipe-editor-new', {
  path,
  arrange: (page, t) => press(page, t('recipes.list.add')),
});
defineScreenshot('recipe-editor-whole', {
  path,
  scenario: 'own-recipes',
  height: 3400,
  arrange: (page) => navigate(page, '/edit-recipe?recipeId=sample-longan-walnut-loaf'),
});
defineScreenshot('recipe-editor-invalid', {
  path,
  height: 1400,
  arrange: async (page, t) => {
    await press(page, t('recipes.list.add'));
    await page.getByRole('textbox', { name: t('common.formula.hydration') }).fill('120');
    await press(page, t('recipes.editor.addFlour'));
    await page
      .getByRole('textbox', { name: t('recipes.editor.flourShare', { position: 2 }) })
      .fill('25');
    await press(page, t('recipes.editor.save'));
  },
});
defineScreenshot('recipe-editor-picture', {
  path,
  arrange: async (page, t) => {
    await press(page, t('recipes.list.add'));
    await page.getByRole('button', { name: t('recipes.editor.changePicture') }).click();
  },
});
