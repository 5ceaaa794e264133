import { advanceBake } from './advanceBake';
import { isBakeRunning, type Bake, type Step } from './bake';
import {
  createFinishEvent,
  createStartEvent,
  findFeedingEvent,
  listUpcomingEvents,
  type BakeEvent,
} from './bakeEvents';
import { requiresUserAction } from './stepKinds';
import { findFirstOpenPhase, isPhase, isStepOpen } from './steps';
import { getStepEndAt } from '../schedule/schedule';

/** What a running bake shows at one instant. */
export interface BakeFocus {
  /** The bake, advanced to that instant. */
  bake: Bake;
  status: 'planned' | 'waiting' | 'due' | 'overdue';
  /** The current phase, or the first one of a planned bake. Never a fold. */
  step: Step;
  /**
   * When due or overdue: the task to do, late since `event.at`.
   * When planned or waiting: the next event, with `event.at` as the countdown's target.
   */
  event: BakeEvent;
  /** The upcoming events other than `event`, soonest first. */
  laterEvents: BakeEvent[];
  /** The step that Mark done applies to. Null while the bake is planned. */
  completableStep: Step | null;
}

type DueTask = Pick<BakeFocus, 'status' | 'event'>;

function findDueTask(bake: Bake, phase: Step, now: number): DueTask | null {
  if (bake.status === 'planned') {
    const event = findFeedingEvent(bake);
    return event && event.at <= now ? { status: 'due', event } : null;
  }
  const isPastEnd = now >= getStepEndAt(phase);
  if (phase.actualStartAt === null && phase.startAt <= now && requiresUserAction(phase.kind)) {
    return { status: isPastEnd ? 'overdue' : 'due', event: createStartEvent(phase) };
  }
  if (isPastEnd) return { status: 'overdue', event: createFinishEvent(phase) };
  const dueFold = bake.steps.find((step) => !isPhase(step) && step.state === 'current');
  return dueFold ? { status: 'due', event: createStartEvent(dueFold) } : null;
}

function findCompletableStep(bake: Bake, phase: Step): Step | null {
  if (bake.status === 'planned') return null;
  if (phase.kind !== 'bulk' || phase.actualStartAt === null) return phase;
  return bake.steps.find((step) => !isPhase(step) && isStepOpen(step)) ?? phase;
}

/** Returns null for a finished or cancelled bake. */
export function getBakeFocus(storedBake: Bake, now: number): BakeFocus | null {
  const bake = advanceBake(storedBake, now);
  const step = findFirstOpenPhase(bake.steps);
  if (!isBakeRunning(bake) || !step) return null;
  const upcomingEvents = listUpcomingEvents(bake, now);
  const completableStep = findCompletableStep(bake, step);
  const dueTask = findDueTask(bake, step, now);
  if (dueTask) return { ...dueTask, bake, step, completableStep, laterEvents: upcomingEvents };
  const [event = createFinishEvent(step), ...laterEvents] = upcomingEvents;
  const status = bake.status === 'planned' ? 'planned' : 'waiting';
  return { status, event, bake, step, completableStep, laterEvents };
}

/** The running bakes among `bakes`, starting with the one that needs the baker soonest. */
export function listFocusesByUrgency(bakes: readonly Bake[], now: number): BakeFocus[] {
  return bakes
    .map((bake) => getBakeFocus(bake, now))
    .filter((focus) => focus !== null)
    .sort((first, second) => first.event.at - second.event.at);
}

/** True from the start of bulk until shaping begins, and while the shaped dough proofs. */
export function canCheckDough({ bake, step }: BakeFocus): boolean {
  if (bake.status !== 'active') return false;
  if (step.kind === 'shape') return step.actualStartAt === null;
  return ['bulk', 'proof', 'retard', 'preheat'].includes(step.kind);
}
