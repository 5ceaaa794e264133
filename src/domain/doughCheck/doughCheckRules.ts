import type { Bake, Step } from '../bakes/bake';
import { canCheckDough, getBakeFocus } from '../bakes/bakeFocus';
import { findUnskippedStep, getEffectiveStartAt } from '../bakes/steps';
import { clamp, roundTo } from '../math';
import { PREHEAT_MINUTES } from '../schedule/schedule';
import { MINUTE_MS } from '../time';
import { PROGRESS_RATIO_RANGE, type DoughCheckFields } from './contract';
import type { DoughCheck } from './doughCheck';

/** A result describes the dough for this long; an older one offers no action. */
const RESULT_VALIDITY_MS = 60 * MINUTE_MS;

/** Before this share of a stage has passed, dough is expected to be underproofed. */
const EARLY_PROGRESS_RATIO = 0.8;

/** The baker's answer to the optional question. */
export type DoughObservation = Pick<DoughCheckFields, 'risePct' | 'pokeResponse'>;

export type DoughCheckAction = { type: 'delay' } | { type: 'startStep'; step: Step };

/** The fermentation that the dough is in during `currentStep`, and its length without delays. */
function findFermentation(bake: Bake, currentStep: Step): { step: Step; expectedMin: number } {
  const { proofMinutes, retardHours } = bake.recipe;
  if (currentStep.kind === 'bulk' || currentStep.kind === 'shape') {
    const expectedMin = bake.predictedBulkMin * bake.bulkCalibrationFactor;
    return { step: findUnskippedStep(bake, 'bulk') ?? currentStep, expectedMin };
  }
  // Dough stays where it is during the preheat: in the fridge, or else proofing in the room.
  const retard = findUnskippedStep(bake, 'retard');
  if (retard && currentStep.kind !== 'proof')
    return { step: retard, expectedMin: retardHours * 60 };
  const expectedMin = retard ? proofMinutes : proofMinutes + PREHEAT_MINUTES;
  return { step: findUnskippedStep(bake, 'proof') ?? currentStep, expectedMin };
}

/** What the bake says about its dough at `now`, or null when the dough is not fermenting. */
export function findDoughCheckFields(storedBake: Bake, now: number): DoughCheckFields | null {
  const focus = getBakeFocus(storedBake, now);
  if (!focus || !canCheckDough(focus)) return null;
  const { step, expectedMin } = findFermentation(focus.bake, focus.step);
  const elapsedMin = (now - getEffectiveStartAt(step)) / MINUTE_MS;
  return {
    flourG: storedBake.recipe.flourG,
    hydrationPct: storedBake.recipe.hydrationPct,
    roomTempC: storedBake.roomTempC,
    stage: step.kind === 'bulk' || step.kind === 'shape' ? 'bulk' : 'proof',
    isRefrigerated: step.kind === 'retard',
    progressRatio: roundTo(clamp(elapsedMin / Math.max(expectedMin, 1), PROGRESS_RATIO_RANGE), 2),
  };
}

/** Ignores an answer about another stage, which the bake can leave while the sheet is open. */
export function addObservation(
  fields: DoughCheckFields,
  observation: DoughObservation,
): DoughCheckFields {
  const observedStage = observation.risePct === undefined ? 'proof' : 'bulk';
  return observedStage === fields.stage ? { ...fields, ...observation } : fields;
}

/** True for an `under` verdict that comes early enough to be expected. */
export function isUnderAsExpected({ fields, result }: DoughCheck): boolean {
  return result?.verdict === 'under' && (fields.progressRatio ?? 1) < EARLY_PROGRESS_RATIO;
}

/** The change to the schedule that a result calls for, while the dough is still in that stage. */
export function findDoughCheckAction(
  { createdAt, fields, result }: DoughCheck,
  storedBake: Bake,
  now: number,
): DoughCheckAction | null {
  const currentFields = findDoughCheckFields(storedBake, now);
  const isSameStage =
    currentFields?.stage === fields.stage &&
    currentFields?.isRefrigerated === fields.isRefrigerated;
  if (!result || !isSameStage || now - createdAt > RESULT_VALIDITY_MS) return null;
  if (result.verdict === 'under') return { type: 'delay' };
  // Ready dough keeps in the fridge, so only an `over` verdict ends a retard.
  if (fields.isRefrigerated && result.verdict === 'perfect') return null;

  const bake = getBakeFocus(storedBake, now)?.bake ?? storedBake;
  const isBeforeRetard = !fields.isRefrigerated && findUnskippedStep(bake, 'retard') !== undefined;
  const kindAfterProof = isBeforeRetard ? 'retard' : 'preheat';
  const step = findUnskippedStep(bake, fields.stage === 'bulk' ? 'shape' : kindAfterProof);
  return step?.actualStartAt === null ? { type: 'startStep', step } : null;
}
