import { resolvePhase } from './phase';
import { estimateReadiness, isPhotoOnly } from './readiness';
import type { DoughCheckFields, Verdict } from '../../../src/domain/doughCheck/contract';
import { clamp } from '../../../src/domain/math';
import { DEFAULT_RECIPE_CONTENT } from '../../../src/domain/recipes/recipe';
import { calculateBulkMinutes } from '../../../src/domain/schedule/bulkDuration';
import { calculateTargetRisePct } from '../../../src/domain/schedule/targetRise';
import type { Messages } from '../messages/en';

/** A proof at room temperature takes about 2 h where bulk takes 5 h. */
const PROOF_TO_BULK_RATIO = 0.4;
/** The share of a stage for which ready dough can safely be left. */
const READY_WINDOW_RATIO = 0.1;
/** Dough from the fridge hardly ferments until it has warmed for this long. */
const WARM_UP_MINUTES = 30;
/** A rise of at least this share of the target agrees with a `perfect` verdict. */
const MIN_READY_RISE_RATIO = 0.8;
const MINUTES_RANGE = { min: 15, max: 120 };
const MAX_COOL_ROOM_TEMP_C = 20;
const MIN_WARM_ROOM_TEMP_C = 27;
const MIN_LARGE_BATCH_FLOUR_G = 1500;
/** Earlier in the retard than this, `under` is expected and needs only more time in the fridge. */
const MIN_LATE_RETARD_PROGRESS = 0.75;

interface Timing {
  /** Until the next check of dough that is not ready. */
  waitMinutes: number;
  /** For which ready dough stays ready. */
  windowMinutes: number;
}

function roundMinutes(minutes: number): number {
  return clamp(Math.round(minutes / 15) * 15, MINUTES_RANGE);
}

/** `stageToBulkRatio` is the length of the stage over the length of bulk. */
function calculateTiming(fields: DoughCheckFields, stageToBulkRatio: number): Timing {
  const bulkMinutes = calculateBulkMinutes({
    roomTempC: fields.roomTempC,
    starterPct: DEFAULT_RECIPE_CONTENT.starterPct,
    strength: 'normal',
  });
  const stageMinutes = bulkMinutes * stageToBulkRatio;
  const remainingRatio = 1 - Math.exp(estimateReadiness(fields).mean);
  return {
    waitMinutes: roundMinutes(stageMinutes * Math.max(remainingRatio, READY_WINDOW_RATIO)),
    windowMinutes: roundMinutes(stageMinutes * READY_WINDOW_RATIO),
  };
}

function listBulkSteps(verdict: Verdict, fields: DoughCheckFields, { bulk }: Messages): string[] {
  const { waitMinutes, windowMinutes } = calculateTiming(fields, 1);
  const { risePct, roomTempC } = fields;
  const targetRisePct = calculateTargetRisePct(roomTempC);
  // Elapsed time can outweigh the reported rise, and the advice must then explain the conflict.
  const hasReachedRise = risePct !== undefined && risePct >= targetRisePct;
  const isRiseBehind = risePct !== undefined && risePct < targetRisePct * MIN_READY_RISE_RATIO;
  const signs = bulk.signs(targetRisePct);
  const batchSteps = fields.flourG >= MIN_LARGE_BATCH_FLOUR_G ? [bulk.divideBatch] : [];
  return {
    under: [bulk.wait(waitMinutes), hasReachedRise ? bulk.risenEarly : signs],
    perfect: [
      bulk.shapeSoon(windowMinutes),
      isRiseBehind ? bulk.riseBehind(targetRisePct) : signs,
      ...batchSteps,
    ],
    over: [bulk.shapeNow, bulk.shortenProof, bulk.rescue, ...batchSteps],
  }[verdict];
}

function listProofSteps(verdict: Verdict, fields: DoughCheckFields, { proof }: Messages): string[] {
  const { waitMinutes, windowMinutes } = calculateTiming(fields, PROOF_TO_BULK_RATIO);
  return {
    under: [
      proof.wait(waitMinutes),
      fields.pokeResponse === 'slow' ? proof.slowPokeEarly : proof.signs,
    ],
    perfect: [proof.bakeSoon(windowMinutes), proof.chillDuringPreheat, proof.chillIfPlanned],
    over: [proof.bakeNow, proof.chillDuringPreheat, proof.scoreShallow],
  }[verdict];
}

function listRetardSteps(verdict: Verdict, fields: DoughCheckFields, messages: Messages): string[] {
  const { retard, proof } = messages;
  const { waitMinutes } = calculateTiming(fields, PROOF_TO_BULK_RATIO);
  const counterMinutes = waitMinutes + WARM_UP_MINUTES;
  const isEarly = (fields.progressRatio ?? 1) < MIN_LATE_RETARD_PROGRESS;
  return {
    under: isEarly
      ? [retard.keepChilling, retard.warmUpLater(counterMinutes), retard.signs]
      : [retard.warmUpNow(counterMinutes), retard.signs],
    perfect: [retard.bakeFromCold, retard.canWait],
    over: [retard.bakeNow, proof.scoreShallow, retard.checkFridge],
  }[verdict];
}

function listUnknownPhaseSteps(
  verdict: Verdict,
  fields: DoughCheckFields,
  { unknownPhase }: Messages,
): string[] {
  const { waitMinutes, windowMinutes } = calculateTiming(fields, PROOF_TO_BULK_RATIO);
  const action = {
    under: unknownPhase.wait(waitMinutes),
    perfect: unknownPhase.continueSoon(windowMinutes),
    over: unknownPhase.continueNow,
  }[verdict];
  return [action, unknownPhase.signs(calculateTargetRisePct(fields.roomTempC))];
}

function listRoomSteps(roomTempC: number, { room }: Messages): string[] {
  if (roomTempC <= MAX_COOL_ROOM_TEMP_C) return [room.cool];
  return roomTempC >= MIN_WARM_ROOM_TEMP_C ? [room.warm] : [];
}

const STEP_BUILDERS = {
  bulk: listBulkSteps,
  roomProof: listProofSteps,
  retard: listRetardSteps,
  unknown: listUnknownPhaseSteps,
};

export function listNextSteps(
  verdict: Verdict,
  fields: DoughCheckFields,
  messages: Messages,
): string[] {
  const phase = resolvePhase(fields);
  const isWaitingInRoom = verdict === 'under' && phase !== 'retard';
  return [
    ...STEP_BUILDERS[phase](verdict, fields, messages),
    ...(isWaitingInRoom ? listRoomSteps(fields.roomTempC, messages) : []),
    ...(isPhotoOnly(fields) ? [messages.photoOnlyCaution] : []),
  ];
}
