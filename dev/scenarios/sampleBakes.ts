import { saveBake } from '@/db/bakeRepository';
import type { Bake } from '@/domain/bakes/bake';
import { createBake, type BakePlan } from '@/domain/bakes/createBake';
import { MINUTE_MS } from '@/domain/time';
import type { Services } from '@/services/services';
import { startOfMinute } from 'date-fns/startOfMinute';

import { getCuratedRecipe } from './sampleRecipes';

interface SampleBakeOptions extends Partial<Pick<BakePlan, 'id' | 'starterFeeding'>> {
  recipeId?: string;
  /** Negative for a planned bake. */
  elapsedMin: number;
  /** How long the baker has been away. Steps that wait for the baker stay open during this time. */
  unattendedMin?: number;
}

/** Saves a bake of a curated recipe, by default the country loaf with the id `sample-bake`. */
export function addSampleBake(
  { clock, database }: Services,
  {
    id = 'sample-bake',
    recipeId = 'country-loaf',
    elapsedMin,
    unattendedMin = 0,
    starterFeeding,
  }: SampleBakeOptions,
): Bake {
  const recipe = getCuratedRecipe(recipeId);
  const now = startOfMinute(clock.getNow()).getTime();
  const startAt = now - elapsedMin * MINUTE_MS;
  const bake = createBake(
    {
      id,
      recipeId,
      starterId: null,
      recipe,
      roomTempC: 24,
      strength: 'normal',
      startAt,
      starterFeeding,
    },
    now - unattendedMin * MINUTE_MS,
  );
  saveBake(database, bake);
  return bake;
}

/** A loaf between its second and third fold, and a focaccia in its room proof. */
export function addSampleBakes(services: Services): void {
  addSampleBake(services, { elapsedMin: 131 });
  addSampleBake(services, {
    id: 'sample-focaccia',
    recipeId: 'same-day-focaccia',
    elapsedMin: 340,
  });
}
