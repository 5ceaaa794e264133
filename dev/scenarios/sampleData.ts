import type { Services } from '@/services/services';

import { addSampleBakeLogs } from './sampleBakeLogs';
import { addSampleBakes } from './sampleBakes';
import { addSampleRecipes } from './sampleRecipes';
import { addSampleStarters } from './sampleStarters';

export async function addSampleData(services: Services): Promise<void> {
  addSampleStarters(services);
  addSampleRecipes(services);
  await addSampleBakeLogs(services);
  addSampleBakes(services);
}
