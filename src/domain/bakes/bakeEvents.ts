import { advanceBake } from './advanceBake';
import { isBakeRunning, type Bake, type StarterFeeding, type Step } from './bake';
import { completeStep, isPhase, isStepOpen } from './steps';
import { getStepEndAt } from '../schedule/schedule';

/** An instant that the baker is reminded of. `id` is unique across bakes and survives a delay. */
export type BakeEvent = { id: string; at: number } & (
  | { type: 'feeding'; feeding: StarterFeeding }
  | { type: 'stepStart'; step: Step }
  | { type: 'finish'; step: Step }
);

export function getFeedingEventId(bakeId: string): string {
  return `${bakeId}-feeding`;
}

export function createStartEvent(step: Step): BakeEvent {
  return { type: 'stepStart', id: step.id, at: step.startAt, step };
}

export function createFinishEvent(bakeStep: Step): BakeEvent {
  return { type: 'finish', id: `${bakeStep.id}-end`, at: getStepEndAt(bakeStep), step: bakeStep };
}

/** Null when the bake has no feeding, or the starter has been fed. */
export function findFeedingEvent({ id, starterFeeding: feeding }: Bake): BakeEvent | null {
  if (!feeding || feeding.isDone) return null;
  return { type: 'feeding', id: getFeedingEventId(id), at: feeding.feedAt, feeding };
}

/** The instants that need a reminder, soonest first. A step that has begun has none. */
export function listUpcomingEvents(storedBake: Bake, now: number): BakeEvent[] {
  const bake = advanceBake(storedBake, now);
  if (!isBakeRunning(bake)) return [];
  const openSteps = bake.steps.filter(isStepOpen);
  const feedingEvent = findFeedingEvent(bake);
  return [
    ...(feedingEvent ? [feedingEvent] : []),
    ...openSteps.filter((step) => step.actualStartAt === null).map(createStartEvent),
    ...openSteps.filter((step) => step.kind === 'bake').map(createFinishEvent),
  ]
    .filter((event) => event.at > now)
    .sort((first, second) => first.at - second.at);
}

export function markFeedingDone(bake: Bake): Bake {
  if (!isBakeRunning(bake) || !bake.starterFeeding || bake.starterFeeding.isDone) return bake;
  return { ...bake, starterFeeding: { ...bake.starterFeeding, isDone: true } };
}

function confirmStep(step: Step, now: number): Step {
  // A step that a delay moved into the future is not confirmed: that would end the wait before it.
  if (!isStepOpen(step) || step.actualStartAt !== null || step.startAt > now) return step;
  return isPhase(step)
    ? { ...step, actualStartAt: step.startAt }
    : completeStep(step, step.startAt);
}

/** Done on a reminder: confirms that task and all earlier ones as on time, and moves nothing. */
export function confirmEvent(storedBake: Bake, eventId: string, now: number): Bake {
  if (eventId === getFeedingEventId(storedBake.id)) return markFeedingDone(storedBake);
  const bake = advanceBake(storedBake, now);
  const eventIndex = bake.steps.findIndex(
    (step) => step.id === eventId || createFinishEvent(step).id === eventId,
  );
  if (!isBakeRunning(bake) || eventIndex === -1) return storedBake;
  const steps = bake.steps.map((step, index) => {
    if (index > eventIndex) return step;
    const finishEvent = createFinishEvent(step);
    const isFinished = finishEvent.id === eventId && finishEvent.at <= now;
    return isFinished ? completeStep(step, finishEvent.at) : confirmStep(step, now);
  });
  return advanceBake({ ...bake, steps }, now);
}
