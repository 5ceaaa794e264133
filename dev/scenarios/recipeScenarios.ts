import { addSampleRecipe, addSampleRecipes } from './sampleRecipes';
import type { Scenario } from './scenario';

export const recipeScenarios: Record<string, Scenario> = {
  'own-recipes': addSampleRecipes,
  'recipe-limit': (services) => {
    addSampleRecipes(services);
    for (const id of ['rugbrod', 'bacon-epi', 'ciabatta']) addSampleRecipe(services, id);
  },
  'long-recipe': (services) =>
    addSampleRecipe(services, 'three-seed-loaf', {
      id: 'sample-long',
      title: 'The enormous seeded Sunday loaf for when everyone comes over',
      description:
        'Enough for a long lunch and a week of toast. Soak the seeds the night before, and clear a whole shelf of the fridge for the retard.',
      method: '',
    }),
};
