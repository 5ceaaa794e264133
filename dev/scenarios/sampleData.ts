import type { Services } from '@/services/services';

import { addSampleBakeLogs } from './sampleBakeLogs';
import { addSampleBakes } from './sampleBakes';
import { addSampleRecipes } from './sampleRecipes';
import { addSampleStarter } from './sampleStarters';

export async function addSampleData(services: Services): Promise<void> {
  addSampleStarter(services);
  addSampleRecipes(services);
  await addSampleBakeLogs(services);
  addSampleBakes(services);
}
