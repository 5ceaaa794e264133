import type { BulkConditions } from '../schedule/bulkDuration';
import { MINUTE_MS } from '../time';
import type { Bake, Step } from './bake';
import { isTaskStep } from './stepKinds';
import { getEffectiveEndAt, getEffectiveMinutes, getEffectiveStartAt, isPhase } from './steps';

/** The instant at which the bread leaves, or left, the oven. */
export function getFinishAt({ steps, startAt }: Pick<Bake, 'steps' | 'startAt'>): number {
  const lastStep = steps.at(-1);
  return lastStep ? getEffectiveEndAt(lastStep) : startAt;
}

/** The length to display. A completed wait extends to the effective start of the next phase. */
export function calculatePhaseMinutes({ steps }: Pick<Bake, 'steps'>, phase: Step): number {
  const phases = steps.filter(isPhase);
  const nextPhase = phases[phases.findIndex(({ id }) => id === phase.id) + 1];
  const isEndedWait = phase.state === 'done' && !isTaskStep(phase.kind);
  if (!isEndedWait || !nextPhase || nextPhase.state === 'skipped')
    return getEffectiveMinutes(phase);
  return getEffectiveMinutes({ ...phase, actualEndAt: getEffectiveStartAt(nextPhase) });
}

/** From the actual start of bulk to that of shaping. Null until both are known. */
export function calculateRealBulkMinutes({ steps }: Bake): number | null {
  const bulk = steps.find(({ kind }) => kind === 'bulk');
  const shape = steps.find(({ kind }) => kind === 'shape');
  if (!bulk || !shape || bulk.actualStartAt === null) return null;
  const endAt = shape.actualStartAt ?? (shape.state === 'skipped' ? bulk.actualEndAt : null);
  return endAt === null ? null : Math.round((endAt - bulk.actualStartAt) / MINUTE_MS);
}

export function getBulkConditions(
  bake: Pick<Bake, 'recipe' | 'roomTempC' | 'strength' | 'bulkCalibrationFactor'>,
): BulkConditions {
  const { recipe, roomTempC, strength, bulkCalibrationFactor } = bake;
  return { roomTempC, starterPct: recipe.starterPct, strength, bulkCalibrationFactor };
}
