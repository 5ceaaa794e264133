import type { RecipeContent } from './recipe';
import { calculateTotalMinutes } from '../schedule/schedule';

/** The conditions that a recipe's times assume. A plan uses the baker's own. */
export const REFERENCE_CONDITIONS = { roomTempC: 24, strength: 'normal' } as const;

export function estimateTotalMinutes(recipe: RecipeContent): number {
  return calculateTotalMinutes({ ...recipe, ...REFERENCE_CONDITIONS });
}
