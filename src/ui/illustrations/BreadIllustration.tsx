import { memo, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { G, Path, type PathProps } from 'react-native-svg';

import type { Appearance } from '@/domain/recipes/recipe';

import { CRUST_COLORS, getTileColor, type CrustColors } from './breadColors';
import type { BreadShape, LayerPaint } from './breadShape';
import { createToppingPath, FLOUR_COLOR, TOPPING_LAYERS } from './breadToppings';
import { fougasse, ring, roundFlat, slab } from './flatShapes';
import { Illustration, IllustrationTile, INK_LINE } from './Illustration';
import { batard, boule, ciabatta, pumpkin, rolls, tin } from './loafShapes';
import { baguette, braid, epi } from './longShapes';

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
    crust: { ...INK_LINE, fill: base },
    side: { ...INK_LINE, fill: shade },
    stem: { ...INK_LINE, fill: CRUST_COLORS.dark.shade },
    shade: { fill: shade },
    crumb: { fill: crumb },
    outline: INK_LINE,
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

/** Returns the paths of a bread, back to front. A path without `d` does not apply to it. */
function listBreadPaths({ shape: shapeName, crust, topping }: Appearance): PathProps[] {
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
    { d: scores, ...INK_LINE, strokeWidth: 2.4, fill: colors.crumb },
  ];
}

interface BreadIllustrationProps {
  appearance: Appearance;
  size: number;
}

export const BreadIllustration = memo(function BreadIllustration({
  appearance,
  size,
}: BreadIllustrationProps): ReactNode {
  return (
    <Illustration size={size}>
      <G
        transform={`rotate(${SHAPES[appearance.shape].rotation} 60 60)`}
        fillRule="evenodd"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {listBreadPaths(appearance)
          .filter(({ d }) => d !== undefined)
          .map((path, index) => (
            <Path key={index} fill="none" {...path} />
          ))}
      </G>
    </Illustration>
  );
});

/** The bread on a tinted tile. The tile is a square of `size` unless `style` sets its size. */
export function BreadTile({
  appearance,
  size,
  style,
}: BreadIllustrationProps & { style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <IllustrationTile
      color={getTileColor(appearance)}
      style={style ?? { width: size, height: size }}
    >
      <BreadIllustration appearance={appearance} size={size * 0.9} />
    </IllustrationTile>
  );
}
