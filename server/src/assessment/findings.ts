import { isSurfaceTorn } from './photoModel';
import type { DoughCheckResponse } from '../../../src/domain/doughCheck/contract';
import type { Messages } from '../messages/en';
import type { AerationMeasurements } from '../photo/measureAeration';
import type { PhotoMeasurements } from '../photo/measurePhoto';
import type { ShapeMeasurements } from '../photo/measureShape';
import type { SurfaceMeasurements } from '../photo/measureSurface';

const MIN_DOMED_SHADING = 0.12;
const MIN_ROUNDED_SHADING = 0.05;
const MIN_VISIBLE_EDGE_SHARE = 0.6;
const MIN_UNEVEN_EDGE_IRREGULARITY = 0.025;
const MIN_WET_HYDRATION_PCT = 80;
const MIN_WRINKLED_SHARE = 0.18;
const MIN_TEXTURED_ROUGHNESS = 0.014;
const MIN_BUBBLE_COUNTS = { few: 3, some: 15, many: 40 };

function describeProfile(domeShading: number, hydrationPct: number, messages: Messages): string {
  if (domeShading >= MIN_DOMED_SHADING) return messages.profile.domed;
  if (domeShading >= MIN_ROUNDED_SHADING) return messages.profile.rounded;
  return hydrationPct >= MIN_WET_HYDRATION_PCT
    ? messages.profile.flatAndWet
    : messages.profile.flat;
}

function describeEdge(shape: ShapeMeasurements, { edge }: Messages): string {
  if (shape.visibleEdgeShare < MIN_VISIBLE_EDGE_SHARE) return edge.indistinct;
  return shape.edgeIrregularity >= MIN_UNEVEN_EDGE_IRREGULARITY ? edge.uneven : edge.even;
}

function describeSurface(surface: SurfaceMeasurements, messages: Messages): string {
  if (isSurfaceTorn(surface)) return messages.surface.torn;
  if (surface.creaseShare >= MIN_WRINKLED_SHARE) return messages.surface.wrinkled;
  if (surface.roughness >= MIN_TEXTURED_ROUGHNESS) return messages.surface.textured;
  return messages.surface.smooth;
}

function describeAeration(aeration: AerationMeasurements, messages: Messages): string {
  const { bubbleCount, largeBubbleCount } = aeration;
  if (bubbleCount < MIN_BUBBLE_COUNTS.few) return messages.bubbles.none;
  const sizes =
    largeBubbleCount === 0
      ? messages.bubbleSizes.allSmall
      : messages.bubbleSizes.someLarge(largeBubbleCount);
  if (bubbleCount < MIN_BUBBLE_COUNTS.some) return messages.bubbles.few(bubbleCount, sizes);
  // The detector is not exact enough to justify a last digit.
  const roundedCount = Math.round(bubbleCount / 5) * 5;
  return bubbleCount < MIN_BUBBLE_COUNTS.many
    ? messages.bubbles.some(roundedCount, sizes)
    : messages.bubbles.many(roundedCount, sizes);
}

/** Findings describe the photo only. They do not depend on the verdict. */
export function describeFindings(
  { shape, surface, aeration }: PhotoMeasurements,
  hydrationPct: number,
  messages: Messages,
): DoughCheckResponse['findings'] {
  return {
    shape: [
      describeProfile(shape.domeShading, hydrationPct, messages),
      describeEdge(shape, messages),
    ].join(messages.sentenceSeparator),
    surface: describeSurface(surface, messages),
    aeration: describeAeration(aeration, messages),
  };
}
