import { listCuratedRecipes } from '@/domain/recipes/curatedRecipes';
import { appearanceSchema } from '@/domain/recipes/recipe';

import { getTileColor } from './breadColors';
import { listBreadPaths } from './breadPaths';

const ARGUMENT_COUNTS = { m: 2, l: 2, t: 2, h: 1, v: 1, c: 6, s: 4, q: 4, a: 7 };

const { shape: shapeSchema, topping: toppingSchema } = appearanceSchema.shape;
const drawings = shapeSchema.options.flatMap((shape) =>
  toppingSchema.options.map((topping) => listBreadPaths({ shape, topping, crust: 'amber' })),
);

function isValidSegment(segment) {
  const command = segment[0].toLowerCase();
  const argumentCount = segment.match(/-?(\d*\.\d+|\d+)/g)?.length ?? 0;
  if (command === 'z') return argumentCount === 0;
  return argumentCount > 0 && argumentCount % ARGUMENT_COUNTS[command] === 0;
}

// A browser skips malformed path data, but the native parsers throw.
it('produces well-formed path data for every shape and topping', () => {
  const segments = drawings.flat().flatMap(({ d }) => d.split(/(?=[a-z])/i));
  expect(segments.filter((segment) => !isValidSegment(segment))).toEqual([]);
});

it('draws every bread with at most 10 paths', () => {
  expect(Math.max(...drawings.map((paths) => paths.length))).toBeLessThanOrEqual(10);
});

it('draws every shape and topping differently', () => {
  expect(new Set(drawings.map((paths) => JSON.stringify(paths))).size).toBe(13 * 16);
});

it('gives at least 90% of adjacent curated recipes different tile colours', () => {
  const colors = listCuratedRecipes('en').map(({ appearance }) => getTileColor(appearance));
  const repeatCount = colors.filter((color, index) => color === colors[index - 1]).length;
  expect(repeatCount / (colors.length - 1)).toBeLessThanOrEqual(0.1);
});
