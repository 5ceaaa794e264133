import type { StepKind } from './bake';

/** The baker works from the start of the step to its end. */
export function isTaskStep(kind: StepKind): boolean {
  return kind === 'mix' || kind === 'shape' || kind === 'preheat';
}

/** The baker has something to do when the step starts. */
export function requiresUserAction(kind: StepKind): boolean {
  return kind !== 'autolyse' && kind !== 'proof';
}

/** The step ends a fermentation, so the clock never begins it. */
export function requiresConfirmation(kind: StepKind): boolean {
  return kind === 'shape' || kind === 'preheat';
}
