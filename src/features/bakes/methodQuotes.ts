import type { Bake, Step } from '@/domain/bakes/bake';
import { getFoldPosition, isPhase } from '@/domain/bakes/steps';
import type { MethodMatch, MethodStage } from '@/domain/recipes/methodPassages';

const NUMBERED_FOLD_STAGES: MethodStage[] = ['firstFold', 'secondFold', 'thirdFold'];

/** The passages of any of `stages`, in the order of the method. */
export function listQuotes({ passages }: MethodMatch, ...stages: MethodStage[]): string[] {
  return passages.filter(({ stage }) => stages.includes(stage)).map(({ text }) => text);
}

/** The passages that apply to `fold` and to no other fold. */
export function listSingleFoldQuotes(method: MethodMatch, { steps }: Bake, fold: Step): string[] {
  const { number, total } = getFoldPosition(steps, fold.id);
  const stages = NUMBERED_FOLD_STAGES.slice(number - 1, number);
  if (number === total) stages.push('lastFold');
  return listQuotes(method, ...stages);
}

/**
 * The passages for folds that the bake lacks. They add ingredients, so they move to the last fold,
 * or to bulk in a bake without folds. Empty for every other `step`.
 */
export function listMissingFoldQuotes(method: MethodMatch, { steps }: Bake, step: Step): string[] {
  const folds = steps.filter((candidate) => !isPhase(candidate));
  const lastFold = folds.at(-1);
  if (lastFold ? step.id !== lastFold.id : step.kind !== 'bulk') return [];
  const stages = NUMBERED_FOLD_STAGES.slice(folds.length);
  if (!lastFold) stages.push('lastFold');
  return listQuotes(method, ...stages);
}
