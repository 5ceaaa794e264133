import { buildBake, getSaturdayAt, getStep, getSundayAt } from '@test/fixtures/bakes';

import { MINUTE_MS } from '../time';
import type { Bake, StepKind } from './bake';
import { calculateRealBulkMinutes, getFinishAt } from './bakeTimes';
import { delayRemainingSteps } from './delayBake';
import { findCompletionQuestion, markStepDone, skipStep, type CompletionTiming } from './endStep';

function markKindDone(bake: Bake, kind: StepKind, now: number, timing?: CompletionTiming) {
  return markStepDone(bake, getStep(bake, kind).id, now, timing);
}

function findQuestion(bake: Bake, kind: StepKind, now: number) {
  return findCompletionQuestion(bake, getStep(bake, kind).id, now);
}

describe('markStepDone', () => {
  it('ends a task now and pulls later steps forward', () => {
    const bake = markKindDone(buildBake(), 'mix', getSaturdayAt('13:15'));
    expect(getStep(bake, 'autolyse').actualStartAt).toBe(getSaturdayAt('13:15'));
    expect(getFinishAt(bake)).toBe(getSundayAt('08:50'));
  });

  it('moves nothing when an overdue task was done on time', () => {
    const bake = markKindDone(buildBake(), 'shape', getSaturdayAt('21:00'), 'onTime');
    expect(getStep(bake, 'retard').state).toBe('current');
    expect(getFinishAt(bake)).toBe(getSundayAt('09:00'));
  });

  it('moves later steps when an overdue task was done just now', () => {
    const bake = markKindDone(buildBake(), 'shape', getSaturdayAt('21:00'), 'justNow');
    expect(getStep(bake, 'retard').startAt).toBe(getSaturdayAt('21:00'));
    expect(calculateRealBulkMinutes(bake)).toBe(390);
  });

  it('confirms a due opening task and leaves the wait running', () => {
    const bake = markKindDone(buildBake(), 'bulk', getSaturdayAt('14:14'));
    expect(getStep(bake, 'bulk')).toMatchObject({
      state: 'current',
      actualStartAt: getSaturdayAt('14:14'),
    });
    expect(getFinishAt(bake)).toBe(getSundayAt('09:00'));
  });

  it('starts a delayed opening task when it is marked done early', () => {
    const delayed = delayRemainingSteps(buildBake(), getSaturdayAt('14:12'));
    const bake = markKindDone(delayed, 'bulk', getSaturdayAt('14:20'));
    expect(getStep(bake, 'shape').startAt).toBe(getSaturdayAt('19:20'));
  });

  it.each([
    ['an upcoming', '14:30'],
    ['a due', '14:45'],
  ])('completes %s fold and moves nothing', (_description, time) => {
    const bake = markKindDone(buildBake(), 'fold', getSaturdayAt(time));
    expect(getStep(bake, 'fold').state).toBe('done');
    expect(getStep(bake, 'fold', 1).startAt).toBe(getSaturdayAt('15:10'));
  });

  it('ends a wait that has no fold left', () => {
    const bake = markKindDone(buildBake(), 'bulk', getSaturdayAt('18:50'));
    expect(getStep(bake, 'shape')).toMatchObject({
      state: 'current',
      startAt: getSaturdayAt('18:50'),
    });
  });

  it('finishes the bake at the end of the bake step', () => {
    const bake = markKindDone(buildBake({}, getSundayAt('08:40')), 'bake', getSundayAt('09:20'));
    expect(bake.status).toBe('done');
    expect(getFinishAt(bake)).toBe(getSundayAt('09:00'));
  });

  it('ignores a stale step id', () => {
    const bake = buildBake();
    expect(markKindDone(bake, 'mix', getSaturdayAt('13:40'))).toBe(bake);
  });

  it('ignores a second tap on the same fold', () => {
    const bake = markKindDone(buildBake(), 'fold', getSaturdayAt('14:45'));
    expect(markKindDone(bake, 'fold', getSaturdayAt('14:45'))).toBe(bake);
  });
});

describe('findCompletionQuestion', () => {
  it('asks nothing about a task before its end', () => {
    expect(findQuestion(buildBake(), 'shape', getSaturdayAt('19:29'))).toBeNull();
  });

  it('asks when a task past its end was done', () => {
    expect(findQuestion(buildBake(), 'shape', getSaturdayAt('19:31'))).toEqual({ type: 'timing' });
  });

  it('asks nothing about a wait that ends 30 minutes early', () => {
    expect(findQuestion(buildBake(), 'bulk', getSaturdayAt('18:40'))).toBeNull();
  });

  it('names the new finish time of a wait that ends more than 30 minutes early', () => {
    expect(findQuestion(buildBake(), 'bulk', getSaturdayAt('18:10'))).toEqual({
      type: 'endEarly',
      remainingMs: 60 * MINUTE_MS,
      finishAt: getSundayAt('08:00'),
    });
  });
});

describe('skipStep', () => {
  function skipKind(kind: StepKind, time: string) {
    const bake = buildBake();
    return skipStep(bake, getStep(bake, kind).id, getSaturdayAt(time));
  }

  it('takes out the remaining time of the current step', () => {
    const bake = skipKind('autolyse', '13:50');
    expect(getStep(bake, 'autolyse').state).toBe('skipped');
    expect(getStep(bake, 'fold').startAt).toBe(getSaturdayAt('14:20'));
  });

  it('takes out the whole of a pending step', () => {
    expect(getFinishAt(skipKind('retard', '15:00'))).toBe(getSaturdayAt('21:00'));
  });

  it('moves nothing for a fold', () => {
    const bake = skipKind('fold', '14:30');
    expect(getStep(bake, 'fold').state).toBe('skipped');
    expect(getFinishAt(bake)).toBe(getSundayAt('09:00'));
  });

  it('skips the remaining folds with bulk', () => {
    expect(getStep(skipKind('bulk', '15:00'), 'fold', 3).state).toBe('skipped');
  });

  it('starts the next step now after an overdue one', () => {
    expect(getStep(skipKind('shape', '21:00'), 'retard').startAt).toBe(getSaturdayAt('21:00'));
  });

  it('does not skip the bake step', () => {
    expect(getStep(skipKind('bake', '15:00'), 'bake').state).toBe('pending');
  });
});
