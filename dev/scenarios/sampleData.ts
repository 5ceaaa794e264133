import type { Services } from '@/services/services';

import { addSampleBakeLogs } from './sampleBakeLogs';
import { addSampleBakes } from './sampleBakes';
import { addSampleRecipes } from './sampleRecipes';
import { addSampleStarters } from './sampleStarters';

export function addSampleData(services: Services): void {
  addSampleStarters(services);
  addSampleRecipes(services);
  addSampleBakeLogs(services);
  addSampleBakes(services);
}
