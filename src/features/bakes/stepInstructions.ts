import type { Bake, StarterFeeding, Step } from '@/domain/bakes/bake';
import type { BakeEvent } from '@/domain/bakes/bakeEvents';
import type { Localization } from '@/i18n/localization';

import {
  describeAutolyse,
  describeBulk,
  describeFold,
  describeMix,
  describeMoveToFridge,
  describeProof,
  describeShaping,
  describeStarterAddition,
} from './doughInstructions';
import {
  createInstructionContext,
  joinSentences,
  type InstructionContext,
} from './instructionContext';
import { listQuotes } from './methodQuotes';
import {
  describeBaking,
  describeFinish,
  describeLoading,
  describePreheat,
} from './ovenInstructions';

// Each stage has up to three texts, in order of preference:
// 1. `withQuote`: this bake's figures, followed by the curated method's passages for the stage.
// 2. `withMethod`: the figures and a pointer to the method, whose unknown lines may contradict 3.
// 3. The generic instruction.

/** What to do when the step starts, with this bake's weights. Null for a step that only waits. */
function describeTask(context: InstructionContext, step: Step): string | null {
  switch (step.kind) {
    case 'mix':
      return describeMix(context);
    case 'bulk':
      return describeStarterAddition(context, step);
    case 'fold':
      return describeFold(context, step);
    case 'shape':
      return describeShaping(context);
    case 'retard':
      return describeMoveToFridge(context);
    case 'preheat':
      return describePreheat(context);
    case 'bake':
      return describeLoading(context);
    case 'autolyse':
    case 'proof':
      return null;
  }
}

/** What to look for while the step runs. Null for a step that is only a task. */
function describeWait(context: InstructionContext, step: Step): string | null {
  switch (step.kind) {
    case 'autolyse':
      return describeAutolyse(context);
    case 'bulk':
      return describeBulk(context);
    case 'proof':
      return describeProof(context, step);
    case 'retard':
      return context.t('bakes.instruction.retard');
    case 'bake':
      return describeBaking(context);
    default:
      return null;
  }
}

function describeStep(context: InstructionContext, step: Step): string {
  return joinSentences(context, [describeTask(context, step), describeWait(context, step)]);
}

/** The step's task, followed by what to look for. */
export function getStepInstruction(localization: Localization, bake: Bake, step: Step): string {
  return describeStep(createInstructionContext(localization, bake), step);
}

/** Like `getStepInstruction`, without an opening task that is already done. */
export function getRemainingInstruction(
  localization: Localization,
  bake: Bake,
  step: Step,
): string {
  const context = createInstructionContext(localization, bake);
  const wait = step.actualStartAt === null ? null : describeWait(context, step);
  return wait ?? describeStep(context, step);
}

export function getFeedingInstruction(
  { t, formatQuantity }: Localization,
  feeding: StarterFeeding,
): string {
  return t('bakes.instruction.feeding', {
    seed: formatQuantity('weight', feeding.seedG),
    flour: formatQuantity('weight', feeding.flourG),
    water: formatQuantity('weight', feeding.waterG),
  });
}

/** What to do at the event. It suits the body of a reminder. */
export function getEventInstruction(
  localization: Localization,
  bake: Bake,
  event: BakeEvent,
): string {
  if (event.type === 'feeding') return getFeedingInstruction(localization, event.feeding);
  const context = createInstructionContext(localization, bake);
  if (event.type === 'finish') return describeFinish(context);
  const { step } = event;
  // A quoted bake passage also says how the dough goes in: "Bake in a hot Dutch oven".
  if (step.kind === 'bake' && listQuotes(context.method, 'bake').length > 0) {
    return describeStep(context, step);
  }
  return describeTask(context, step) ?? describeStep(context, step);
}
