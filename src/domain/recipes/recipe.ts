import { z } from 'zod';

import { flourTypeSchema } from '../flour';
import { calculateSum } from '../math';
import { createRangeSchema, createTextSchema, idSchema, timestampSchema } from '../schemas';

export const RECIPE_RANGES = {
  titleLength: { min: 1, max: 60 },
  descriptionLength: { min: 0, max: 200 },
  methodLength: { min: 0, max: 8000 },
  extraNameLength: { min: 1, max: 60 },
  extraGrams: { min: 0.1, max: 5000 },
  flourSharePct: { min: 1, max: 100 },
  flourG: { min: 50, max: 5000 },
  hydrationPct: { min: 50, max: 100 },
  starterPct: { min: 5, max: 50 },
  saltPct: { min: 0, max: 4 },
  yieldCount: { min: 1, max: 100 },
  autolyseMinutes: { min: 0, max: 120 },
  foldSets: { min: 0, max: 8 },
  proofMinutes: { min: 0, max: 360 },
  retardHours: { min: 0, max: 48 },
  bakeMinutes: { min: 10, max: 120 },
  ovenTempC: { min: 150, max: 300 },
} as const;

export const recipeCategorySchema = z.enum(['country', 'rye', 'baguette', 'focaccia', 'seasonal']);
export const difficultySchema = z.enum(['easy', 'medium', 'hard']);
export const yieldUnitSchema = z.enum(['loaf', 'baguette', 'pan', 'roll', 'piece']);

/** Selects the illustration. `shape` also selects the shaping and baking instructions. */
export const appearanceSchema = z.object({
  shape: z.enum([
    'boule',
    'batard',
    'tin',
    'baguette',
    'epi',
    'ciabatta',
    'slab',
    'roundFlat',
    'fougasse',
    'rolls',
    'ring',
    'braid',
    'pumpkin',
  ]),
  crust: z.enum(['pale', 'golden', 'amber', 'dark', 'cocoa', 'purple', 'orange', 'green']),
  topping: z.enum([
    'none',
    'flour',
    'cracks',
    'sesame',
    'blackSesame',
    'seeds',
    'oats',
    'nuts',
    'fruit',
    'herbs',
    'scallion',
    'tomato',
    'olive',
    'onion',
    'cheese',
    'salt',
  ]),
});

const flourShareSchema = z.object({
  type: flourTypeSchema,
  pct: createRangeSchema(RECIPE_RANGES.flourSharePct),
});

export function isBlendComplete(flours: readonly FlourShare[]): boolean {
  return Math.abs(calculateSum(flours.map(({ pct }) => pct)) - 100) < 0.01;
}

export const flourBlendSchema = z
  .array(flourShareSchema)
  .refine(isBlendComplete, { message: 'flours[].pct must sum to 100' });

export const extraSchema = z.object({
  name: createTextSchema(RECIPE_RANGES.extraNameLength),
  grams: createRangeSchema(RECIPE_RANGES.extraGrams),
  placement: z.enum(['dough', 'topping']),
});

/** What a recipe says about a bread. A bake stores a copy of it. */
export const recipeContentSchema = z.object({
  title: createTextSchema(RECIPE_RANGES.titleLength),
  description: createTextSchema(RECIPE_RANGES.descriptionLength),
  category: recipeCategorySchema,
  difficulty: difficultySchema,
  appearance: appearanceSchema,
  yieldCount: createRangeSchema(RECIPE_RANGES.yieldCount).int(),
  yieldUnit: yieldUnitSchema,
  flourG: createRangeSchema(RECIPE_RANGES.flourG),
  flours: flourBlendSchema,
  hydrationPct: createRangeSchema(RECIPE_RANGES.hydrationPct),
  starterPct: createRangeSchema(RECIPE_RANGES.starterPct),
  saltPct: createRangeSchema(RECIPE_RANGES.saltPct),
  extras: z.array(extraSchema),
  autolyseMinutes: createRangeSchema(RECIPE_RANGES.autolyseMinutes).int(),
  foldSets: createRangeSchema(RECIPE_RANGES.foldSets).int(),
  proofMinutes: createRangeSchema(RECIPE_RANGES.proofMinutes).int(),
  retardHours: createRangeSchema(RECIPE_RANGES.retardHours),
  bakeMinutes: createRangeSchema(RECIPE_RANGES.bakeMinutes).int(),
  ovenTempC: createRangeSchema(RECIPE_RANGES.ovenTempC),
  /** One instruction per line; the UI numbers the lines. */
  method: createTextSchema(RECIPE_RANGES.methodLength),
});

export const recipeSchema = recipeContentSchema.extend({
  id: idSchema,
  source: z.enum(['curated', 'user']),
  updatedAt: timestampSchema,
});

export type RecipeCategory = z.infer<typeof recipeCategorySchema>;
export type Appearance = z.infer<typeof appearanceSchema>;
export type FlourShare = z.infer<typeof flourShareSchema>;
export type Extra = z.infer<typeof extraSchema>;
export type RecipeContent = z.infer<typeof recipeContentSchema>;
export type Recipe = z.infer<typeof recipeSchema>;

/** The values of a plan without a recipe, and of a new recipe. The caller supplies the title. */
export const DEFAULT_RECIPE_CONTENT: Omit<RecipeContent, 'title'> = {
  description: '',
  category: 'country',
  difficulty: 'easy',
  appearance: { shape: 'boule', crust: 'amber', topping: 'none' },
  yieldCount: 1,
  yieldUnit: 'loaf',
  flourG: 500,
  flours: [{ type: 'bread', pct: 100 }],
  hydrationPct: 75,
  starterPct: 20,
  saltPct: 2,
  extras: [],
  autolyseMinutes: 45,
  foldSets: 4,
  proofMinutes: 0,
  retardHours: 12,
  bakeMinutes: 45,
  ovenTempC: 245,
  method: '',
};

export function splitMethod(method: string): string[] {
  return method
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
}
