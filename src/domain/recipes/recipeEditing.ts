import { flourTypeSchema } from '../flour';
import { calculateSum, roundTo } from '../math';
import {
  DEFAULT_RECIPE_CONTENT,
  RECIPE_RANGES,
  type Appearance,
  type FlourShare,
  type RecipeCategory,
} from './recipe';

const ADDED_FLOUR_PCT = 10;

const CATEGORY_APPEARANCES: Record<RecipeCategory, Appearance> = {
  country: DEFAULT_RECIPE_CONTENT.appearance,
  rye: { shape: 'boule', crust: 'dark', topping: 'cracks' },
  baguette: { shape: 'baguette', crust: 'golden', topping: 'none' },
  focaccia: { shape: 'slab', crust: 'golden', topping: 'herbs' },
  seasonal: { shape: 'braid', crust: 'amber', topping: 'sesame' },
};

/** An appearance that is still the default of `previousCategory` follows the category. */
export function getAppearanceForCategory(
  appearance: Appearance,
  previousCategory: RecipeCategory,
  category: RecipeCategory,
): Appearance {
  const { shape, crust, topping } = CATEGORY_APPEARANCES[previousCategory];
  const isDefault =
    appearance.shape === shape && appearance.crust === crust && appearance.topping === topping;
  return isDefault ? CATEGORY_APPEARANCES[category] : appearance;
}

/** A share that is empty or not a number, as it can be in a form, counts as 0. */
function getSharePct({ pct }: FlourShare): number {
  return Number.isFinite(pct) ? pct : 0;
}

export function calculateBlendTotalPct(flours: readonly FlourShare[]): number {
  return roundTo(calculateSum(flours.map(getSharePct)), 2);
}

/** Changes the largest share so that the blend sums to 100, unless that takes it out of range. */
function balanceBlend(flours: FlourShare[]): FlourShare[] {
  const shares = flours.map(getSharePct);
  const largestPct = Math.max(...shares);
  const pct = roundTo(largestPct + 100 - calculateSum(shares), 2);
  if (pct < RECIPE_RANGES.flourSharePct.min) return flours;
  const largestIndex = shares.indexOf(largestPct);
  return flours.map((flour, index) => (index === largestIndex ? { ...flour, pct } : flour));
}

/** Appends an unused flour. It gets what the blend lacks, or else 10% from the largest share. */
export function addFlourShare(flours: readonly FlourShare[]): FlourShare[] {
  const unusedType = flourTypeSchema.options.find((type) =>
    flours.every((flour) => flour.type !== type),
  );
  const missingPct = roundTo(100 - calculateBlendTotalPct(flours), 2);
  const pct = missingPct >= RECIPE_RANGES.flourSharePct.min ? missingPct : ADDED_FLOUR_PCT;
  return balanceBlend([...flours, { type: unusedType ?? 'other', pct }]);
}

/** The removed share goes to the largest remaining one. */
export function removeFlourShare(
  flours: readonly FlourShare[],
  removedIndex: number,
): FlourShare[] {
  return balanceBlend(flours.filter((_, index) => index !== removedIndex));
}

/** Shortens `title` as far as needed for the result of `formatTitle` to be a valid title. */
export function createCopyTitle(title: string, formatTitle: (title: string) => string): string {
  const maxLength = RECIPE_RANGES.titleLength.max - [...formatTitle('')].length;
  return formatTitle([...title].slice(0, maxLength).join('').trimEnd());
}
