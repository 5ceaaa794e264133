import { isInRange } from '../math';
import { calculateBulkMinutes, type BulkConditions } from '../schedule/bulkDuration';
import { getStepEndAt } from '../schedule/schedule';
import { MINUTE_MS } from '../time';
import { advanceBake } from './advanceBake';
import { isBakeRunning, ROOM_TEMP_RANGE_C, type Bake, type Step } from './bake';
import { getBulkConditions } from './bakeTimes';
import {
  getEffectiveMinutes,
  getEffectiveStartAt,
  isPhase,
  isStepOpen,
  reopenStep,
  replacePhase,
} from './steps';

/** True until bulk ends. `bake` must be advanced. */
export function canUpdateRoomTemperature(bake: Bake): boolean {
  return isBakeRunning(bake) && bake.steps.some((step) => step.kind === 'bulk' && isStepOpen(step));
}

/** Scales the part of `totalMin` after `elapsedMin` by the change in fermentation time. */
function rescaleRemainder(
  totalMin: number,
  elapsedMin: number,
  conditions: BulkConditions,
  roomTempC: number,
): number {
  if (elapsedMin >= totalMin) return totalMin;
  const ratio =
    calculateBulkMinutes({ ...conditions, roomTempC }) / calculateBulkMinutes(conditions);
  return Math.round(elapsedMin + (totalMin - elapsedMin) * ratio);
}

/** Reopens the folds after the end of `bulk`. `advanceBake` skips those that still do not fit. */
function reopenDroppedFolds(steps: readonly Step[], bulk: Step): Step[] {
  return steps.map((step) =>
    !isPhase(step) && step.state === 'skipped' && step.startAt >= getStepEndAt(bulk)
      ? reopenStep(step)
      : step,
  );
}

/** Applies `roomTempC` to the fraction of bulk that remains. Later steps follow. */
export function updateRoomTemperature(storedBake: Bake, roomTempC: number, now: number): Bake {
  if (!isInRange(roomTempC, ROOM_TEMP_RANGE_C)) {
    const { min, max } = ROOM_TEMP_RANGE_C;
    throw new RangeError(`roomTempC must be between ${min} and ${max}, received ${roomTempC}`);
  }
  const bake = advanceBake(storedBake, now);
  const bulk = bake.steps.find(({ kind }) => kind === 'bulk');
  if (!bulk || !canUpdateRoomTemperature(bake) || roomTempC === bake.roomTempC) return storedBake;

  const startAt = getEffectiveStartAt(bulk);
  const elapsedMin = Math.max(0, now - startAt) / MINUTE_MS;
  const conditions = getBulkConditions(bake);
  const uncalibratedConditions = { ...conditions, bulkCalibrationFactor: 1 };
  const durationMin = rescaleRemainder(
    getEffectiveMinutes(bulk),
    elapsedMin,
    conditions,
    roomTempC,
  );
  const rescaledBulk = { ...bulk, startAt, durationMin };
  return advanceBake(
    {
      ...bake,
      roomTempC,
      predictedBulkMin: rescaleRemainder(
        bake.predictedBulkMin,
        elapsedMin,
        uncalibratedConditions,
        roomTempC,
      ),
      steps: replacePhase(
        reopenDroppedFolds(bake.steps, bulk),
        rescaledBulk,
        getStepEndAt(rescaledBulk),
      ),
    },
    now,
  );
}
