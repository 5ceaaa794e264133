// Readiness is ln(fermentation so far / fermentation at the ideal moment), so 0 is ideal.
// docs/dough-check.md explains each constant.
import {
  type DoughCheckFields,
  type PokeResponse,
  type Verdict,
  verdictSchema,
} from '../../../src/domain/doughCheck/contract';
import { calculateSum, clamp, roundTo } from '../../../src/domain/math';
import { calculateTargetRisePct } from '../../../src/domain/schedule/targetRise';
import { calculateProbabilityBelow, type NormalDistribution } from '../statistics';
import { resolvePhase } from './phase';

const PERFECT_RANGE = { min: -0.2, max: 0.2 };
/** Bounds each estimate, so that one extreme input cannot dominate the weighted mean. */
const ESTIMATE_RANGE = { min: -1.2, max: 1.2 };
/** Bakers check early more often than late. */
const PRIOR: NormalDistribution = { mean: -0.1, standardDeviation: 0.4 };
const POKE_READINESS: Record<PokeResponse, number> = { fast: -0.5, slow: 0, none: 0.5 };
/** The weights of time, rise and poke are not fitted to outcomes, so no verdict is certain. */
const MAX_CONFIDENCE = 0.85;
/** About the held-out accuracy of a verdict from the photo alone. */
const MAX_PHOTO_ONLY_CONFIDENCE = 0.4;

export interface Assessment {
  verdict: Verdict;
  confidence: number;
}

function createEstimate(mean: number, standardDeviation: number): NormalDistribution {
  return { mean: clamp(mean, ESTIMATE_RANGE), standardDeviation };
}

/** One estimate for each optional field that applies to the phase. */
function listEstimates(fields: DoughCheckFields): NormalDistribution[] {
  const { progressRatio, risePct, pokeResponse, roomTempC } = fields;
  const phase = resolvePhase(fields);
  const isCold = phase === 'retard';
  const estimates: NormalDistribution[] = [];
  if (progressRatio !== undefined) {
    // Fermentation nearly stops once the dough is cold, so `progressRatio` is scaled down.
    estimates.push(createEstimate(Math.log(progressRatio) * (isCold ? 0.4 : 1), 0.3));
  }
  if (risePct !== undefined && phase === 'bulk') {
    // Rise accelerates: half of the target is about two thirds of the time.
    estimates.push(
      createEstimate(0.6 * Math.log(risePct / calculateTargetRisePct(roomTempC)), 0.13),
    );
  }
  if (pokeResponse !== undefined && phase !== 'bulk') {
    // Cold dough is stiff, so `slow` and `none` get a larger standard deviation.
    const isAmbiguous = isCold && pokeResponse !== 'fast';
    estimates.push(createEstimate(POKE_READINESS[pokeResponse], isAmbiguous ? 0.35 : 0.18));
  }
  return estimates;
}

export function isPhotoOnly(fields: DoughCheckFields): boolean {
  return listEstimates(fields).length === 0;
}

function combineByPrecision(estimates: readonly NormalDistribution[]): NormalDistribution {
  const precision = calculateSum(estimates.map(({ standardDeviation }) => standardDeviation ** -2));
  const weightedSum = calculateSum(
    estimates.map(({ mean, standardDeviation }) => mean / standardDeviation ** 2),
  );
  return { mean: weightedSum / precision, standardDeviation: precision ** -0.5 };
}

/** Estimates that disagree widen the result by their Birge ratio. */
export function estimateReadiness(fields: DoughCheckFields): NormalDistribution {
  const estimates = listEstimates(fields);
  const { mean, standardDeviation } = combineByPrecision([PRIOR, ...estimates]);
  if (estimates.length < 2) return { mean, standardDeviation };

  const evidenceMean = combineByPrecision(estimates).mean;
  const chiSquared = calculateSum(
    estimates.map((estimate) => ((estimate.mean - evidenceMean) / estimate.standardDeviation) ** 2),
  );
  const birgeRatio = Math.sqrt(chiSquared / (estimates.length - 1));
  return { mean, standardDeviation: standardDeviation * Math.max(1, birgeRatio) };
}

export function assessReadiness(
  fields: DoughCheckFields,
  photoLikelihoods: Record<Verdict, number>,
): Assessment {
  const readiness = estimateReadiness(fields);
  const underProbability = calculateProbabilityBelow(PERFECT_RANGE.min, readiness);
  const overProbability = 1 - calculateProbabilityBelow(PERFECT_RANGE.max, readiness);
  const weights: Record<Verdict, number> = {
    under: underProbability * photoLikelihoods.under,
    perfect: (1 - underProbability - overProbability) * photoLikelihoods.perfect,
    over: overProbability * photoLikelihoods.over,
  };
  const verdict = verdictSchema.options.reduce((best, next) =>
    weights[next] > weights[best] ? next : best,
  );
  const probability = weights[verdict] / calculateSum(Object.values(weights));
  const maxConfidence = isPhotoOnly(fields) ? MAX_PHOTO_ONLY_CONFIDENCE : MAX_CONFIDENCE;
  return { verdict, confidence: roundTo(Math.min(probability, maxConfidence), 2) };
}
