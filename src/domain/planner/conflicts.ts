import type { StepKind } from '../bakes/bake';
import { isTaskStep, requiresUserAction } from '../bakes/stepKinds';
import { getStepEndAt, type ScheduledStep } from '../schedule/schedule';
import { MINUTE_MS } from '../time';
import { areRangesOverlapping, type TimeRange, type UnavailablePeriod } from './availability';

/** Time in which the baker has to be in the kitchen. `finish` takes the bread out of the oven. */
export interface Task extends TimeRange {
  kind: StepKind | 'finish';
  stepIndex: number;
}

export interface Conflict {
  task: Task;
  period: UnavailablePeriod;
}

/** Mix, shape and preheat take their whole step. Any other task takes one minute. */
export function listTasks(steps: readonly ScheduledStep[]): Task[] {
  const tasks: Task[] = [];
  steps.forEach((step, stepIndex) => {
    const { kind, startAt } = step;
    const endAt = getStepEndAt(step);
    if (requiresUserAction(kind)) {
      const taskEndAt = isTaskStep(kind) ? endAt : startAt + MINUTE_MS;
      tasks.push({ kind, stepIndex, startAt, endAt: taskEndAt });
    }
    if (kind === 'bake') {
      tasks.push({ kind: 'finish', stepIndex, startAt: endAt, endAt: endAt + MINUTE_MS });
    }
  });
  return tasks;
}

/** The tasks that overlap one of `periods`. A task that has ended by `fromAt` is not a conflict. */
export function listConflicts(
  steps: readonly ScheduledStep[],
  periods: readonly UnavailablePeriod[],
  fromAt: number,
): Conflict[] {
  return listTasks(steps).flatMap((task) => {
    const period = periods.find((candidate) => areRangesOverlapping(task, candidate));
    return period && task.endAt > fromAt ? [{ task, period }] : [];
  });
}
