import type { PathProps } from 'react-native-svg';

import type { Appearance } from '@/domain/recipes/recipe';
import { INK } from '@/theme/colors';

import { CRUST_COLORS, type CrustColors } from './breadColors';
import type { BreadShape, LayerPaint } from './breadShape';
import { createToppingPath, FLOUR_COLOR, TOPPING_LAYERS } from './breadToppings';
import { fougasse, ring, roundFlat, slab } from './flatShapes';
import { batard, boule, ciabatta, pumpkin, rolls, tin } from './loafShapes';
import { baguette, braid, epi } from './longShapes';

const OUTLINE = { stroke: INK, strokeWidth: 3 };

const SHAPES: Record<Appearance['shape'], BreadShape> = {
  boule,
  batard,
  tin,
  baguette,
  epi,
  ciabatta,
  slab,
  roundFlat,
  fougasse,
  rolls,
  ring,
  braid,
  pumpkin,
};

function getLayerPaints({ base, shade, crumb }: CrustColors): Record<LayerPaint, PathProps> {
  return {
    crust: { ...OUTLINE, fill: base },
    side: { ...OUTLINE, fill: shade },
    stem: { ...OUTLINE, fill: CRUST_COLORS.dark.shade },
    shade: { fill: shade },
    crumb: { fill: crumb },
    outline: OUTLINE,
    dimple: { stroke: shade, strokeWidth: 3 },
  };
}

function selectCuts(
  shape: BreadShape,
  topping: Appearance['topping'],
): Pick<BreadShape, 'scores' | 'decoration'> {
  // A cracked crust opens by itself and is not scored.
  if (topping === 'cracks') return {};
  if (topping === 'none' || topping === 'flour') return shape;
  return { scores: shape.toppedScores, decoration: shape.toppedDecoration };
}

/** Degrees clockwise about the centre of the drawing. */
export function getBreadRotation({ shape }: Appearance): number {
  return SHAPES[shape].rotation;
}

/** Back to front. The paths expect round caps and joins, the even-odd rule and no default fill. */
export function listBreadPaths({ shape: shapeName, crust, topping }: Appearance): PathProps[] {
  const shape = SHAPES[shapeName];
  const colors = CRUST_COLORS[crust];
  const layerPaints = getLayerPaints(colors);
  const isFloured = topping === 'flour' || topping === 'cracks';
  const { scores, decoration } = selectCuts(shape, topping);
  return [
    ...shape.layers.map(([paint, d]) => ({ d, ...layerPaints[paint] })),
    {
      d: shape.top,
      ...(isFloured ? { fill: FLOUR_COLOR, fillOpacity: 0.7 } : { fill: colors.highlight }),
    },
    { d: shape.dimples, stroke: colors.shade, strokeWidth: 5 },
    {
      d: decoration,
      stroke: isFloured ? colors.shade : colors.crumb,
      strokeWidth: 3.2,
    },
    ...TOPPING_LAYERS[topping].map((layer) => ({
      d: createToppingPath(shape, layer),
      ...layer.paint,
    })),
    { d: scores, ...OUTLINE, strokeWidth: 2.4, fill: colors.crumb },
  ].filter(({ d }) => d !== undefined);
}
