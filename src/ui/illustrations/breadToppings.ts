import type { PathProps } from 'react-native-svg';

import type { Appearance } from '@/domain/recipes/recipe';
import { INK } from '@/theme/colors';

import type { BreadShape, Ellipse, Point } from './breadShape';

export const FLOUR_COLOR = '#FFEFCF';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export interface ToppingLayer {
  /** Scatters one mark per this many square units. Without it, each anchor gets a mark. */
  areaPerMark?: number;
  /** Path data relative to a mark's centre. Consecutive marks take turns through these. */
  marks: readonly string[];
  paint: PathProps;
}

const PIECE_OUTLINE = { stroke: INK, strokeWidth: 2 };

/** `dx` and `dy` are the vector from the centre to one end of the long axis. */
function createOval(dx: number, dy: number, minorRadius: number): string {
  const angle = Math.round((Math.atan2(dy, dx) * 180) / Math.PI);
  const arc = `a${Math.hypot(dx, dy).toFixed(2)} ${minorRadius} ${angle} 0 0`;
  return `m${-dx} ${-dy}${arc} ${2 * dx} ${2 * dy}${arc} ${-2 * dx} ${-2 * dy}z`;
}

const DOT = ['h.1'];
const SMALL_SEEDS = ['m-1-.7l2 1.4', 'm-1 .8l2-1.6', 'm0-1.2v2.4', 'm-1.2 0h2.4'];
const SPRIGS = [
  'm-6 5l12-10m-8 6.5l-1-5m1 5l5 1m-1-4l-1-5m1 5l5 1',
  'm-6-4l12 8m-8-5.5l1 5m-1-5l4-2.5m0 5l1 5m-1-5l4-2.5',
];
const CRACKS = [
  'm-10-3l6 2 4 1 5-5 5-1m-10 6l1 5-3 4',
  'm-9 4l5-1 4-3-1-5 2-3m-1 8l5 3 5 0',
  'm-7-6l3 4 4 2 6-2 4 2m-10 0l-3 4 1 4',
];
const ONION_SLICES = [
  'm-6 3a6.5 6.5 0 0 1 12-4',
  'm-5-4a6.5 6.5 0 0 0 11 6',
  'm3-6a6.5 6.5 0 0 0-4 12',
];
const CHEESE_SHREDS = [
  'm-5 1q3-4 8-4m-4 7l5-2',
  'm-4-4q5 1 7 5m-8 1l3 2',
  'm-5-1q4 2 9 0m-6-4l4-1',
];
const SCALLION_RINGS = [createOval(3, 1, 2.4), createOval(2.5, -2, 2.4)];

export const TOPPING_LAYERS: Record<Appearance['topping'], readonly ToppingLayer[]> = {
  none: [],
  flour: [{ areaPerMark: 70, marks: DOT, paint: { stroke: FLOUR_COLOR, strokeWidth: 1.8 } }],
  cracks: [{ marks: CRACKS, paint: { stroke: '#7A4220', strokeWidth: 3 } }],
  sesame: [{ areaPerMark: 42, marks: SMALL_SEEDS, paint: { stroke: '#FFF8E4', strokeWidth: 2.3 } }],
  blackSesame: [{ areaPerMark: 42, marks: SMALL_SEEDS, paint: { stroke: INK, strokeWidth: 2.2 } }],
  seeds: [
    { areaPerMark: 60, marks: SMALL_SEEDS, paint: { stroke: '#FBE7BF', strokeWidth: 2.2 } },
    { areaPerMark: 130, marks: SMALL_SEEDS, paint: { stroke: '#43240F', strokeWidth: 2.2 } },
    {
      marks: [createOval(3.5, 2, 2.3), createOval(3, -3, 2.3), createOval(4, -0.5, 2.3)],
      paint: { fill: '#9CB05A', stroke: INK, strokeWidth: 1.4 },
    },
  ],
  oats: [
    {
      areaPerMark: 90,
      marks: [createOval(3, 1.5, 2.1), createOval(2.5, -2.3, 2.1), createOval(3.4, -0.4, 2.1)],
      paint: { fill: '#FCEFD2', stroke: '#8A5230', strokeWidth: 0.9 },
    },
  ],
  nuts: [
    {
      marks: [createOval(5, 3, 4), createOval(4.5, -3.5, 4)],
      paint: { fill: '#F0CB92', ...PIECE_OUTLINE, strokeWidth: 1.8 },
    },
    {
      marks: ['m-2.2-2.8l5.6 3.4m-6.8-1.2l5.6 3.4', 'm-3.4 1l5.2-4m-3.6 6l5.2-4'],
      paint: { stroke: '#B9793A', strokeWidth: 1.1 },
    },
  ],
  fruit: [
    {
      marks: [createOval(4, 2, 3.8), createOval(3.5, -3, 3.8)],
      paint: { fill: '#A5243D', ...PIECE_OUTLINE, strokeWidth: 1.8 },
    },
    { marks: ['m-1.6-.8l1-.7'], paint: { stroke: '#F7AEB0', strokeWidth: 1.6 } },
  ],
  herbs: [{ marks: SPRIGS, paint: { stroke: '#35693F', strokeWidth: 2.5 } }],
  scallion: [
    { areaPerMark: 200, marks: SMALL_SEEDS, paint: { stroke: '#4F9140', strokeWidth: 2.8 } },
    { marks: SCALLION_RINGS, paint: { fill: '#EAF5C8', stroke: '#3B7D3A', strokeWidth: 2.6 } },
  ],
  tomato: [
    { areaPerMark: 220, marks: SMALL_SEEDS, paint: { stroke: '#35693F', strokeWidth: 2.2 } },
    { marks: [createOval(6, 0, 5.6)], paint: { fill: '#DD3F26', ...PIECE_OUTLINE } },
    { marks: ['m-3-.5q.5-2 2.5-2.4'], paint: { stroke: '#FFC9A8', strokeWidth: 1.7 } },
  ],
  olive: [
    {
      marks: [createOval(5, 2.5, 4.2), createOval(4.5, -3, 4.2)],
      paint: { fill: '#8A9A36', ...PIECE_OUTLINE },
    },
    { marks: DOT, paint: { stroke: '#3D4415', strokeWidth: 3.4 } },
  ],
  onion: [
    { marks: ONION_SLICES, paint: { stroke: '#7A2A5C', strokeWidth: 5 } },
    { marks: ONION_SLICES, paint: { stroke: '#F0C6E0', strokeWidth: 1.6 } },
  ],
  cheese: [
    { marks: CHEESE_SHREDS, paint: { stroke: '#A85A1A', strokeWidth: 5 } },
    { marks: CHEESE_SHREDS, paint: { stroke: '#FFF0A8', strokeWidth: 3 } },
  ],
  salt: [
    {
      areaPerMark: 190,
      marks: ['m0-2.4l2.4 2.4-2.4 2.4-2.4-2.4z', 'm-1.4-1.4l3 .5-.5 2.6-3-.5z'],
      paint: { fill: '#FFFFFF', stroke: '#C9822F', strokeWidth: 0.6 },
    },
  ],
};

/** Places points on a golden-angle spiral, which covers the area evenly without forming rows. */
function scatterPoints([x, y, radiusX, radiusY]: Ellipse, areaPerMark: number): Point[] {
  const pointCount = Math.max(1, Math.round((Math.PI * radiusX * radiusY) / areaPerMark));
  return Array.from({ length: pointCount }, (_, index) => {
    const distance = Math.sqrt((index + 0.5) / pointCount);
    const angle = index * GOLDEN_ANGLE;
    return [x + Math.cos(angle) * distance * radiusX, y + Math.sin(angle) * distance * radiusY];
  });
}

/** Joins every mark of `layer` into one path, so that a topping costs one native view per colour. */
export function createToppingPath(shape: BreadShape, { areaPerMark, marks }: ToppingLayer): string {
  const points =
    areaPerMark === undefined
      ? shape.anchors
      : shape.scatterAreas.flatMap((area) => scatterPoints(area, areaPerMark));
  return points
    .map(([x, y], index) => `M${x.toFixed(1)} ${y.toFixed(1)}${marks[index % marks.length]}`)
    .join('');
}
