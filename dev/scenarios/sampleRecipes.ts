import type { Services } from '@/services/services';

export function addSampleRecipes(_services: Services): void {}
