import {
  buildBake,
  getSaturdayAt,
  getStep,
  getSundayAt,
  STARTER_FEEDING,
} from '@test/fixtures/bakes';

import { advanceBake } from './advanceBake';
import type { Bake, StepKind } from './bake';
import { calculateRealBulkMinutes, getFinishAt } from './bakeTimes';
import { markStepDone, skipStep } from './endStep';
import { startStepNow } from './startStepNow';
import { getEffectiveMinutes } from './steps';

function startKindNow(bake: Bake, kind: StepKind, now: number) {
  return startStepNow(bake, getStep(bake, kind).id, now);
}

describe('startStepNow', () => {
  it('starts a planned bake', () => {
    const now = getSaturdayAt('12:10');
    expect(startKindNow(buildBake({}, now), 'mix', now)).toMatchObject({
      status: 'active',
      startAt: now,
      targetFinishAt: getSundayAt('08:00'),
    });
  });

  it('starts an overdue preheat, with the later steps following', () => {
    const bake = startKindNow(
      buildBake({}, getSaturdayAt('22:00')),
      'preheat',
      getSundayAt('09:30'),
    );
    expect(getFinishAt(bake)).toBe(getSundayAt('11:00'));
  });

  it('counts the overdue time toward the wait before the step', () => {
    const bake = startKindNow(
      buildBake({}, getSaturdayAt('22:00')),
      'preheat',
      getSundayAt('09:30'),
    );
    expect(getEffectiveMinutes(getStep(bake, 'retard'))).toBe(14 * 60);
  });

  it('lets the clock end a shape step that the baker started', () => {
    const bake = startKindNow(buildBake(), 'shape', getSaturdayAt('20:00'));
    expect(getStep(advanceBake(bake, getSaturdayAt('20:20')), 'retard').state).toBe('current');
  });

  it('ends bulk for a baker who is ahead', () => {
    const bake = startKindNow(buildBake(), 'shape', getSaturdayAt('18:10'));
    expect(calculateRealBulkMinutes(bake)).toBe(240);
  });

  it('skips the pending steps before the started one', () => {
    const bake = startKindNow(buildBake(), 'preheat', getSaturdayAt('19:20'));
    expect(getStep(bake, 'retard').state).toBe('skipped');
  });

  it('reopens a done step and those after it, for a baker who is behind', () => {
    const bake = startKindNow(buildBake(), 'autolyse', getSaturdayAt('15:30'));
    expect(getStep(bake, 'autolyse').state).toBe('current');
    expect(getStep(bake, 'fold')).toMatchObject({
      state: 'pending',
      startAt: getSaturdayAt('16:45'),
    });
  });

  it('gives a reopened step its planned length', () => {
    const now = getSaturdayAt('13:12');
    const mixed = markStepDone(buildBake(), getStep(buildBake(), 'mix').id, now);
    expect(getEffectiveMinutes(getStep(startKindNow(mixed, 'mix', now), 'mix'))).toBe(15);
  });

  it('leaves a later skipped step skipped', () => {
    const now = getSaturdayAt('18:00');
    const bake = skipStep(buildBake(), getStep(buildBake(), 'retard').id, now);
    expect(getStep(startKindNow(bake, 'shape', now), 'retard').state).toBe('skipped');
  });

  it('moves the later folds with a fold, and not the end of bulk', () => {
    const bake = startKindNow(buildBake(), 'fold', getSaturdayAt('14:55'));
    expect(getStep(bake, 'fold', 1).startAt).toBe(getSaturdayAt('15:25'));
    expect(getStep(bake, 'shape').startAt).toBe(getSaturdayAt('19:10'));
  });

  it('ignores a fold outside bulk', () => {
    const bake = buildBake();
    expect(startKindNow(bake, 'fold', getSaturdayAt('13:30'))).toBe(bake);
  });
});

it.each([
  ['drops a feeding that has yet to come', false, null],
  ['keeps a feeding that is done', true, expect.objectContaining({ isDone: true })],
])('%s when a planned bake starts early', (_title, isDone, expectedFeeding) => {
  const now = getSaturdayAt('07:00');
  const starterFeeding = { ...STARTER_FEEDING, isDone };
  const bake = buildBake({ starterFeeding }, now);
  expect(startStepNow(bake, getStep(bake, 'mix').id, now).starterFeeding).toEqual(expectedFeeding);
});
