import { findBakeLog } from '@/db/bakeLogRepository';
import { findBake, findLastAddedBake } from '@/db/bakeRepository';
import { listRecentFeedings } from '@/db/feedingRepository';
import { findRecipe } from '@/db/recipeRepository';
import type { Bake } from '@/domain/bakes/bake';
import type { BakeLog } from '@/domain/journal/bakeLog';
import {
  copyRecipeValues,
  createRecipeValues,
  type PlanValues,
  type RecipeValues,
} from '@/domain/planner/planValues';
import type { StarterOption } from '@/domain/planner/resolvePlan';
import { DEFAULT_RECIPE_CONTENT } from '@/domain/recipes/recipe';
import { REFERENCE_CONDITIONS } from '@/domain/recipes/recipeDuration';
import { listStarterEntries } from '@/features/starters/starterAccess';
import { getLocalization } from '@/i18n/localization';
import type { Database } from '@/services/database';

import type { PlanParams } from './planParams';

export interface PlanDefaults {
  values: PlanValues;
  /** The entry that the plan repeats. */
  bakeLog: BakeLog | null;
  /** True when the `recipeId` parameter names no recipe. */
  isRecipeMissing: boolean;
}

export function listStarterOptions(database: Database): StarterOption[] {
  return listStarterEntries(database)
    .filter(({ access }) => access !== 'archived')
    .map(({ starter, access }) => ({
      starter,
      recentFeedings: listRecentFeedings(database, starter.id),
      isWritable: access === 'writable',
    }));
}

/** The values of a plan without a recipe. */
export function createPlainLoafValues(): RecipeValues {
  const title = getLocalization().t('planner.recipe.defaultTitle');
  return createRecipeValues({ ...DEFAULT_RECIPE_CONTENT, title }, null);
}

/** The entry's hydration can be edited, so it takes precedence over that of the bake. */
function createRepeatValues(bakeLog: BakeLog, bake: Bake | null): RecipeValues {
  const { title, appearance } = bakeLog;
  const recipe = bake?.recipe ?? { ...DEFAULT_RECIPE_CONTENT, title, appearance };
  const hydrationPct = bakeLog.hydrationPct ?? recipe.hydrationPct;
  return copyRecipeValues({ ...recipe, hydrationPct }, bake?.recipeId ?? null);
}

/** The first of `preferredIds` that is not archived or deleted, or else the oldest starter. */
function chooseStarterId(
  database: Database,
  preferredIds: (string | null | undefined)[],
): string | null {
  const starterIds = listStarterOptions(database).map(({ starter }) => starter.id);
  return preferredIds.find((id) => id && starterIds.includes(id)) ?? starterIds[0] ?? null;
}

/** The kitchen's values come from the repeated bake, or else from the one planned last. */
export function loadPlanDefaults(database: Database, params: PlanParams): PlanDefaults {
  const { language } = getLocalization();
  const recipe = params.recipeId ? findRecipe(database, language, params.recipeId) : null;
  const bakeLog = params.bakeLogId ? findBakeLog(database, params.bakeLogId) : null;
  const repeatedBake = bakeLog?.bakeId ? findBake(database, bakeLog.bakeId) : null;
  const previousBake = repeatedBake ?? findLastAddedBake(database);

  const chosenValues = recipe ? createRecipeValues(recipe, recipe.id) : createPlainLoafValues();
  const recipeValues = bakeLog ? createRepeatValues(bakeLog, repeatedBake) : chosenValues;
  const starterId = chooseStarterId(database, [params.starterId, previousBake?.starterId]);
  return {
    values: {
      ...recipeValues,
      flourG: params.flourG ?? recipeValues.flourG,
      roomTempC: bakeLog?.roomTempC ?? previousBake?.roomTempC ?? REFERENCE_CONDITIONS.roomTempC,
      starterId,
      strengthOverride: starterId === null ? (previousBake?.strength ?? null) : null,
      scheduleAnchor: 'start',
      anchorAt: null,
      isFeedingRequested: false,
      doughTempC: null,
    },
    bakeLog,
    isRecipeMissing: params.recipeId !== null && recipe === null,
  };
}
